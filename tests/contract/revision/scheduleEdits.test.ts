import { connect, getOutcome } from '../support';

async function connectWithThreeRows() {
  const schedule = [1, 2, 3].map((verse) => ({
    type: 'bible' as const,
    reference: `John 1:${verse}`,
  }));
  const phone = await connect('revision', { schedule });
  const { items, revision } = await phone.client.fetchSchedule();
  const getTitles = () => phone.desktop.getSchedule().map(({ title }) => title);
  return { ...phone, revision, rowIds: items.map(({ id }) => id), getTitles };
}

test('reorders the rows', async () => {
  const { client, rowIds, revision } = await connectWithThreeRows();
  const { items } = await client.reorderSchedule([...rowIds].reverse(), revision);
  expect(items.map(({ title }) => title)).toEqual(['John 1:3', 'John 1:2', 'John 1:1']);
});

test('keeps a queued reorder valid after an own add and removal', async () => {
  const { client, findSong, rowIds, revision, getTitles } = await connectWithThreeRows();
  const song = await findSong('Amazing Grace');
  await Promise.all([
    client.addScheduleItem(song, revision),
    client.removeScheduleItem(rowIds[1], revision),
    client.reorderSchedule([...rowIds].reverse(), revision),
  ]);
  expect(getTitles()).toEqual(['John 1:3', 'John 1:1', 'Amazing Grace']);
});

test('reports a foreign change after an own edit as a conflict and applies nothing', async () => {
  const { desktop, client, rowIds, revision, getTitles } = await connectWithThreeRows();
  await client.removeScheduleItem(rowIds[0], revision);
  desktop.operator.bumpRevision();
  expect(await getOutcome(client.reorderSchedule([...rowIds].reverse(), revision))).toBe(
    'conflict',
  );
  expect(getTitles()).toEqual(['John 1:2', 'John 1:3']);
});

test('does not return a schedule that an own edit has overtaken', async () => {
  const { desktop, client, rowIds, revision } = await connectWithThreeRows();
  const hold = desktop.faults.add({ type: 'holdResponse', path: '/api/schedule' });
  const fetched = client.fetchSchedule();
  await hold.matched;
  const edited = await client.removeScheduleItem(rowIds[0], revision);
  hold.release();
  expect(await fetched).toEqual(edited);
});

test('lists a row of an unknown kind as inert', async () => {
  const { desktop, client } = await connectWithThreeRows();
  const items = [{ id: 'r1', kind: 'video', title: 'Trailer', refId: 'v1', position: 0 }];
  desktop.faults.add({
    type: 'respond',
    status: 200,
    body: JSON.stringify({ revision: 9, items }),
  });
  expect((await client.fetchSchedule()).items).toMatchObject([
    { id: 'r1', kind: 'unsupported', title: 'Trailer', isProjectable: false },
  ]);
});
