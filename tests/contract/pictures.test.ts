import { buildPictureFolder } from '../../dev/fixtures/builders';
import { readFileSync } from 'node:fs';
import { PROTOCOLS, connect, getOutcome } from './support';

const folders = [
  buildPictureFolder({
    name: 'Harvest',
    fileNames: ['barn.jpg', 'field.jpg', 'wheat #1 & 100%.jpg'],
  }),
  buildPictureFolder({ name: 'Camp', fileNames: ['fire.jpg', 'tent.jpg'] }),
];

async function downloadImage(client, thumbUrl) {
  const { uri, headers } = client.getImageRequest(thumbUrl);
  return Buffer.from(await (await fetch(uri, { headers })).arrayBuffer());
}

describe.each(PROTOCOLS)('pictures over the %s API', (protocol) => {
  test('lists each picture once, grouped by folder', async () => {
    const { client } = await connect(protocol, { folders });
    const pictures = await client.fetchPictures();
    expect(pictures.map(({ folder }) => folder)).toEqual([
      'Harvest',
      'Harvest',
      'Harvest',
      'Camp',
      'Camp',
    ]);
  });

  test('lists nothing when no folder is reachable', async () => {
    const { client } = await connect(protocol, { folders: [] });
    expect(await client.fetchPictures()).toEqual([]);
  });

  test('loads an image with the access key', async () => {
    const { client } = await connect(protocol, { folders, apiKey: 'secret' });
    const image = await downloadImage(client, (await client.fetchPictures())[2].thumbUrl);
    expect(image.equals(readFileSync(folders[0].pictures[2].imagePath))).toBe(true);
  });

  test.each([
    'http://127.0.0.9/a.jpg',
    '//127.0.0.9/a.jpg',
    '@127.0.0.9/a.jpg',
    '/\\127.0.0.9',
    '',
  ])('makes no image request for the thumbUrl %j', async (thumbUrl) => {
    const { client } = await connect(protocol, { folders });
    expect(client.getImageRequest(thumbUrl)).toBeNull();
  });

  test('shows a picture of a folder that is not open', async () => {
    const { desktop, findPicture, project, getLiveItem } = await connect(protocol, { folders });
    const picture = await findPicture('tent.jpg');
    await project(picture);
    expect(desktop.getScreenHistory()).toMatchObject([{ fileName: 'tent.jpg' }]);
    expect(getLiveItem().refId).toBe(picture.refId);
  });

  test('keeps the order of the list when a picture of another folder is shown', async () => {
    const { client, findPicture, project } = await connect(protocol, { folders });
    const listIds = async () => (await client.fetchPictures()).map(({ id }) => id);
    const pictureIds = await listIds();
    await project(await findPicture('tent.jpg'));
    expect(await listIds()).toEqual(pictureIds);
  });

  test("reports the operator's picture by its id", async () => {
    const { desktop, findPicture, waitForLiveItem, getLiveItem } = await connect(protocol, {
      folders,
    });
    desktop.operator.showPicture('Camp', 'fire.jpg');
    await waitForLiveItem({ kind: 'picture' });
    expect(getLiveItem().refId).toBe((await findPicture('fire.jpg')).refId);
  });

  test.each([
    ['Harvest', 'barn.jpg'],
    ['Camp', 'fire.jpg'],
  ])(
    'reports the deleted %s/%s as notFound and shows no other picture',
    async (folder, fileName) => {
      const { desktop, findPicture, project } = await connect(protocol, { folders });
      const picture = await findPicture(fileName);
      desktop.operator.deletePicture(folder, fileName);
      expect(await getOutcome(project(picture))).toBe('notFound');
      expect(desktop.getScreenHistory()).toEqual([]);
    },
  );

  test('shows the tapped picture after the folder is reordered', async () => {
    const { desktop, findPicture, project } = await connect(protocol, { folders });
    const picture = await findPicture('barn.jpg');
    desktop.operator.reorderPictures('Harvest', ['field.jpg']);
    await project(picture);
    expect(desktop.getScreenHistory()).toMatchObject([{ fileName: 'barn.jpg' }]);
  });

  test('never reuses a thumbUrl for another file after a reorder', async () => {
    const { desktop, client } = await connect(protocol, { folders });
    const [barn] = await client.fetchPictures();
    desktop.operator.reorderPictures('Harvest', ['field.jpg']);
    const [field] = await client.fetchPictures();
    expect(field.fileName).toBe('field.jpg');
    expect(field.thumbUrl).not.toBe(barn.thumbUrl);
  });

  test('adds one picture of a Windows folder, not the folder', async () => {
    const { desktop, findPicture, addToSchedule } = await connect(protocol, { folders });
    const picture = await findPicture('field.jpg');
    const { items } = await addToSchedule(picture);
    expect(items.at(-1)).toMatchObject({ kind: 'picture', refId: picture.refId });
    expect(desktop.getSchedule().at(-1).fields.imagePath).toBe('D:\\Media\\Harvest\\field.jpg');
  });
});
