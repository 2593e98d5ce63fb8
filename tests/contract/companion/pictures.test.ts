import { buildPictureFolder } from '../../../dev/fixtures/builders';
import { connect, getOutcome, waitUntil } from '../support';

const folders = [
  buildPictureFolder({ name: 'Harvest', fileNames: ['barn.jpg', 'field.jpg'] }),
  buildPictureFolder({
    name: 'Camp',
    path: '/home/media/Camp',
    fileNames: ['fire.jpg', 'tent.jpg'],
  }),
];

test('reports a folder that a restart made the desktop forget as notFound', async () => {
  const { desktop, client, findPicture, project } = await connect('companion', {
    folders,
    schedule: [],
  });
  const picture = await findPicture('barn.jpg');
  await desktop.restart();
  desktop.operator.openFolder('Camp');
  await waitUntil(() => client.refreshStatus());
  expect(await getOutcome(project(picture))).toBe('notFound');
  expect(desktop.getScreenHistory()).toEqual([]);
});

test('shows a picture of a folder that was open earlier', async () => {
  const { desktop, findPicture, project } = await connect('companion', { folders, schedule: [] });
  const picture = await findPicture('field.jpg');
  desktop.operator.openFolder('Camp');
  await project(picture);
  expect(desktop.getScreen().fileName).toBe('field.jpg');
});

test('confirms that a picture exists without waiting for its bytes', async () => {
  const { desktop, findPicture, project } = await connect('companion', { folders });
  desktop.faults.add({ type: 'stallBody', path: /\/images\// });
  expect(await getOutcome(project(await findPicture('barn.jpg')))).toBe('succeeded');
});

test('keeps the live picture when its folder is reordered', async () => {
  const { desktop, client, findPicture, project, getLiveItem } = await connect('companion', {
    folders,
    schedule: [],
  });
  await project(await findPicture('barn.jpg'));
  desktop.operator.reorderPictures('Harvest', ['field.jpg']);
  await client.refreshStatus();
  expect(getLiveItem().title).toBe('barn.jpg');
});

test("confirms a picture that has taken over the live one's index", async () => {
  const { desktop, findPicture, project, getLiveItem } = await connect('companion', {
    folders,
    schedule: [],
  });
  await project(await findPicture('barn.jpg'));
  desktop.operator.reorderPictures('Harvest', ['field.jpg']);
  await project(await findPicture('field.jpg'));
  expect(getLiveItem().title).toBe('field.jpg');
});

test("projects a folder row's first picture through the select", async () => {
  const { desktop, client, projectRow, getLiveItem, getCommands } = await connect('companion', {
    folders,
    schedule: [{ type: 'picture', folder: 'Camp' }],
  });
  await projectRow(0);
  expect(desktop.getScreen().fileName).toBe('fire.jpg');
  expect(getCommands()).toMatchObject([{ path: '/api/pictures/select' }]);
  expect(getLiveItem().folderId).toBe((await client.fetchSchedule()).items[0].refId);
});

test('adds a picture of a POSIX folder with its separator', async () => {
  const { findPicture, addToSchedule, getCommands } = await connect('companion', { folders });
  await addToSchedule(await findPicture('tent.jpg'));
  expect(getCommands()[0].body.item.imagePath).toBe('/home/media/Camp/tent.jpg');
});

test('announces the list again while a new row is not scanned', async () => {
  const { desktop, client, events } = await connect('companion', {
    folders,
    schedule: [],
    delays: { rowScanMs: 60_000 },
  });
  desktop.operator.addScheduleRow({ type: 'picture', folder: 'Camp' });
  await client.refreshStatus();
  expect(await client.fetchPictures()).toHaveLength(2);
  events.length = 0;
  await waitUntil(() => expect(events).toEqual([{ type: 'listChanged', listName: 'pictures' }]));
});
