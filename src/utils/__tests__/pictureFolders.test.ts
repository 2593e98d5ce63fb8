import { findPicture, getPictureFolders } from '../pictureFolders';

function createPicture(id: string, folderId: string, folder = folderId) {
  return { id, folderId, folder, fileName: id, width: null, height: null, thumbUrl: `/${id}` };
}

const pictures = [
  createPicture('z', 'Youth'),
  createPicture('b', 'Camp'),
  createPicture('a', 'Youth'),
];

test('folders and their pictures keep the order of the list', () => {
  expect(getPictureFolders(pictures)).toMatchObject([
    { name: 'Youth', pictures: [{ id: 'z' }, { id: 'a' }] },
    { name: 'Camp', pictures: [{ id: 'b' }] },
  ]);
});

test('two folders with the same name stay apart', () => {
  const namesakes = [
    createPicture('a', 'D:\\Camp', 'Camp'),
    createPicture('b', 'E:\\Camp', 'Camp'),
  ];
  expect(getPictureFolders(namesakes)).toHaveLength(2);
});

test('the same list gives the same array of folders', () => {
  expect(getPictureFolders(pictures)).toBe(getPictureFolders(pictures));
});

test('a picture is found with its index in its own folder', () => {
  expect(findPicture(pictures, 'a')).toMatchObject({
    picture: { id: 'a' },
    folder: { id: 'Youth' },
    index: 1,
  });
});

test('an unknown id finds no picture', () => {
  expect(findPicture(pictures, 'missing')).toBeUndefined();
});
