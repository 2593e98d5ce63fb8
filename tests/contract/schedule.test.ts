import { buildSong } from '../../dev/fixtures/builders';
import { PROTOCOLS, connect, createPhone, getOutcome, waitUntil } from './support';

const FOUR_KINDS = [
  { type: 'song', song: 'Amazing Grace' },
  { type: 'bible', reference: 'John 3:16-18' },
  { type: 'picture', folder: 'Harvest', fileName: 'Harvest morning.jpg' },
  { type: 'presentation', deck: 'The Good Shepherd' },
] as const;

const schedule = [...FOUR_KINDS];

describe.each(PROTOCOLS)('the schedule over the %s API', (protocol) => {
  test('adds each kind at the end, under the refId of its list', async () => {
    const phone = await connect(protocol);
    const newItems = [
      await phone.findSong('Amazing Grace'),
      await phone.findVerses('43', 3, 16, 18),
      await phone.findVerses('43', 3, 16, 17, 1),
      await phone.findPicture('Harvest morning.jpg'),
      await phone.findSlide('The Good Shepherd'),
    ];
    for (const item of newItems) {
      const rowCount = phone.desktop.getSchedule(protocol).length;
      const { items } = await phone.addToSchedule(item);
      const { kind, refId, bibleRange } = item;
      expect(items.slice(rowCount)).toMatchObject([
        { kind, refId, bibleRange, position: rowCount },
      ]);
    }
    expect(phone.desktop.getScreenHistory()).toEqual([]);
  });

  test.each([0, 1, 2, 3])('projects row %i twice without adding a row', async (position) => {
    const { desktop, client, projectRow, getLiveItem } = await connect(protocol, { schedule });
    await projectRow(position);
    await projectRow(position);
    const { items } = await client.fetchSchedule();
    expect(items).toHaveLength(4);
    expect(desktop.getScreen().title).toBe(desktop.getSchedule()[position].title);
    expect(getLiveItem().refId).toBe(items[position].refId);
  });

  test('reports the row of a removed song as notFound and shows no namesake', async () => {
    const songs = [
      buildSong({ title: 'Alpha', number: '5' }),
      buildSong({ title: 'Beta', number: '5' }),
    ];
    const { desktop, projectRow } = await connect(protocol, {
      songs,
      schedule: [{ type: 'song', song: 'Beta' }],
    });
    desktop.operator.removeSong('Beta');
    expect(await getOutcome(projectRow(0))).toBe('notFound');
    expect(desktop.getScreenHistory()).toEqual([]);
  });

  test('removes only the named one of two equal rows', async () => {
    const { client } = await connect(protocol, { schedule: [FOUR_KINDS[0], FOUR_KINDS[0]] });
    const { items, revision } = await client.fetchSchedule();
    expect((await client.removeScheduleItem(items[1].id, revision)).items).toEqual([items[0]]);
  });

  test('reports a new revision when the operator changes the schedule', async () => {
    const { desktop, client, getStatus } = await connect(protocol, { schedule });
    const { revision } = await client.fetchSchedule();
    desktop.operator.removeScheduleRow(0);
    await client.refreshStatus();
    const changed = await client.fetchSchedule();
    expect(changed.items).toHaveLength(3);
    expect(changed.revision).not.toBe(revision);
    expect(getStatus().scheduleRevision).toBe(changed.revision);
  });

  test('reports the removal of a row that is already gone as a conflict', async () => {
    const { desktop, client } = await connect(protocol, { schedule });
    const { items, revision } = await client.fetchSchedule();
    desktop.operator.removeScheduleRow(0);
    await client.refreshStatus();
    expect(await getOutcome(client.removeScheduleItem(items[0].id, revision))).toBe('conflict');
  });

  test('applies fast edits with one revision in order', async () => {
    const { desktop, client, findSong, findVerses } = await connect(protocol, { schedule });
    const [song, verse] = [await findSong('Amazing Grace'), await findVerses('1', 1, 1)];
    const { items, revision } = await client.fetchSchedule();
    await Promise.all([
      client.addScheduleItem(song, revision),
      client.removeScheduleItem(items[0].id, revision),
      client.removeScheduleItem(items[2].id, revision),
      client.addScheduleItem(verse, revision),
    ]);
    expect(desktop.getSchedule().map(({ type }) => type)).toEqual([
      'bible',
      'presentation',
      'song',
      'bible',
    ]);
  });

  test('loses and doubles no row when two phones add at once', async () => {
    const first = await connect(protocol, { schedule: [] });
    const second = await createPhone(first.desktop, protocol);
    await second.client.refreshStatus();
    const song = await first.findSong('Amazing Grace');
    const outcomes = await Promise.all(
      [first, second].map((phone) => getOutcome(phone.addToSchedule(song))),
    );
    const rowIds = first.desktop.getSchedule().map(({ id }) => id);
    expect(rowIds).toHaveLength(outcomes.filter((outcome) => outcome === 'succeeded').length);
    for (const { client } of [first, second]) {
      expect((await client.fetchSchedule()).items.map(({ id }) => id)).toEqual(rowIds);
    }
  });

  test('shows and edits the new schedule after the desktop restarts', async () => {
    const { desktop, client, findSong, addToSchedule } = await connect(protocol, { schedule: [] });
    const song = await findSong('Amazing Grace');
    await addToSchedule(song);
    await addToSchedule(song);
    await desktop.restart();
    desktop.operator.removeScheduleRow(0);
    await waitUntil(() => client.refreshStatus());
    expect((await client.fetchSchedule()).items).toHaveLength(1);
    expect((await addToSchedule(song)).items).toHaveLength(2);
  });
});
