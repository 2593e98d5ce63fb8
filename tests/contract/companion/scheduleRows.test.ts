import { connect, getOutcome, waitUntil } from '../support';

test.each([
  ['label', { kind: 'heading', isProjectable: false }],
  ['media', { unsupportedType: 'media', isProjectable: true }],
  ['announcement', { unsupportedType: 'announcement', isProjectable: true }],
  ['website', { unsupportedType: 'website', isProjectable: true }],
  ['dictionary', { unsupportedType: 'dictionary', title: 'Row (G26)', isProjectable: true }],
  ['lower_third', { unsupportedType: 'lowerThird', isProjectable: false }],
  ['scene', { unsupportedType: 'scene', title: 'Scene: Row', isProjectable: false }],
  ['cue', { unsupportedType: 'cue', isProjectable: false }],
  ['ministry', { unsupportedType: 'ministry', isProjectable: false }],
  ['unknown', { unsupportedType: 'other', isProjectable: false }],
] as const)('lists a %s row as %j', async (type, expected) => {
  const { client } = await connect('companion', { schedule: [{ type, title: 'Row' }] });
  expect((await client.fetchSchedule()).items).toMatchObject([{ title: 'Row', ...expected }]);
});

test.each(['media', 'announcement', 'website', 'dictionary'] as const)(
  'projects a %s row twice and reports it as live',
  async (type) => {
    const { desktop, client, projectRow, getLiveItem } = await connect('companion', {
      schedule: [{ type, title: 'Row' }],
    });
    await projectRow(0);
    await projectRow(0);
    const { items } = await client.fetchSchedule();
    expect(desktop.getScreen()).toMatchObject({ kind: type, title: 'Row' });
    expect(items).toMatchObject([{ refId: getLiveItem().refId, title: getLiveItem().title }]);
  },
);

test("sends a dictionary row's word and number apart", async () => {
  const { projectRow, getCommands } = await connect('companion', {
    schedule: [{ type: 'dictionary', title: 'agape' }],
  });
  await projectRow(0);
  expect(getCommands()).toMatchObject([
    { body: { item: { title: 'agape', strongsNumber: 'G26' } } },
  ]);
});

test('confirms an announcement that is shown over a song', async () => {
  const { desktop, projectRow } = await connect('companion', {
    schedule: [{ type: 'announcement', title: 'Row' }],
  });
  desktop.operator.showSong('Amazing Grace');
  await projectRow(0);
  expect(desktop.getScreen()).toMatchObject({ kind: 'song', overlayText: 'Row' });
});

test('sends nothing for an inert row', async () => {
  const { projectRow, getCommands } = await connect('companion', {
    schedule: [{ type: 'scene', title: 'Row' }],
  });
  expect(await getOutcome(projectRow(0))).toBe('notPermitted');
  expect(getCommands()).toEqual([]);
});

test('sends the id of the tapped one of two equal rows', async () => {
  const row = { type: 'song', song: 'Amazing Grace' } as const;
  const { desktop, projectRow, getCommands } = await connect('companion', { schedule: [row, row] });
  await projectRow(1);
  expect(getCommands()).toMatchObject([{ body: { item: { id: desktop.getSchedule()[1].id } } }]);
});

test('refuses to reorder', async () => {
  const { client, getCommands } = await connect('companion');
  expect(await getOutcome(client.reorderSchedule([], 0))).toBe('notPermitted');
  expect(getCommands()).toEqual([]);
});

test('omits a row without an id and keeps the rest', async () => {
  const { desktop, client } = await connect('companion');
  const body = JSON.stringify({
    items: [{ type: 'label' }, { id: 'r1', type: 'label', displayText: 'Kept' }],
  });
  desktop.faults.add({ type: 'respond', status: 200, path: '/api/schedule', body });
  expect((await client.fetchSchedule()).items).toMatchObject([{ title: 'Kept', position: 0 }]);
});

test('lists the schedule when the song catalog fails', async () => {
  const { desktop, client } = await connect('companion');
  desktop.faults.add({ type: 'respond', status: 500, path: '/api/songs' });
  expect((await client.fetchSchedule()).items).toHaveLength(desktop.getSchedule().length);
});

test('follows a schedule that is too large for a broadcast', async () => {
  const { desktop, getStatus } = await connect('companion', { schedule: [] });
  const { scheduleRevision } = getStatus();
  desktop.operator.addScheduleRow({ type: 'label', title: 'x'.repeat(600_000) });
  await waitUntil(() => expect(getStatus().scheduleRevision).not.toBe(scheduleRevision));
});
