import { buildPictureFolder } from '../../../dev/fixtures/builders';
import { connect, getOutcome, SHORT_TIMEOUT_MS } from '../support';

function connectWithFolderRow(fileNames: string[], options = {}) {
  return connect('companion', {
    folders: [buildPictureFolder({ name: 'Camp', fileNames })],
    schedule: [{ type: 'picture', folder: 'Camp' }],
    openFolder: null,
    isPicturesTabInFront: true,
    ...options,
  });
}

const WITH_SYSTEM_FILES = ['._fire.jpg', 'fire.jpg', 'lake.jpg', 'tent.jpg', '~$tent.jpg'];

test('omits the system files of a scheduled folder', async () => {
  const { client } = await connectWithFolderRow(WITH_SYSTEM_FILES);
  const pictures = await client.fetchPictures();
  expect(pictures.map(({ fileName }) => fileName)).toEqual(['fire.jpg', 'lake.jpg', 'tent.jpg']);
});

test("projects a folder row's first picture that is no system file", async () => {
  const { desktop, projectRow } = await connectWithFolderRow(WITH_SYSTEM_FILES);
  await projectRow(0);
  expect(desktop.getScreen().fileName).toBe('fire.jpg');
});

test('ends on the tapped picture when the opened folder gives it another index', async () => {
  const { desktop, findPicture, project, getLiveItem } = await connectWithFolderRow([
    'fire.jpg',
    'lake.jpg',
    'tent.jpg',
  ]);
  desktop.operator.deletePicture('Camp', 'fire.jpg');
  await project(await findPicture('lake.jpg'));
  expect(desktop.getScreen().fileName).toBe('lake.jpg');
  expect(getLiveItem().title).toBe('lake.jpg');
});

test('selects once when the opened folder gives the picture the same index', async () => {
  const { findPicture, project, getCommands } = await connectWithFolderRow(['a.jpg', 'b.jpg']);
  await project(await findPicture('b.jpg'));
  expect(getCommands()).toHaveLength(1);
});

test('shows no other picture once the folder is open', async () => {
  const { desktop, findPicture, project } = await connectWithFolderRow(WITH_SYSTEM_FILES);
  const picture = await findPicture('lake.jpg');
  desktop.operator.openFolder('Camp');
  await project(picture);
  expect(desktop.getScreenHistory()).toMatchObject([{ fileName: 'lake.jpg' }]);
});

test('waits for a HEIC conversion that outlasts the request timeout', async () => {
  const { findPicture, project } = await connectWithFolderRow(['IMG_1.HEIC'], {
    delays: { heicConversionMs: 2 * SHORT_TIMEOUT_MS },
    timing: { requestTimeoutMs: SHORT_TIMEOUT_MS },
  });
  expect(await getOutcome(project(await findPicture('IMG_1.HEIC')))).toBe('succeeded');
});
