import { buildSong } from '../../../dev/fixtures/builders';
import { connect, getOutcome } from '../support';

const song = buildSong({ title: 'Alpha', number: '5', songbook: 'Hymnal' });

async function connectWithEditedSongs(editedSongs) {
  const phone = await connect('companion', {
    songs: [song],
    schedule: [{ type: 'song', song: 'Alpha' }],
  });
  phone.desktop.operator.setSongs(editedSongs);
  return phone;
}

test.each([
  ['renamed', { title: 'Alpha and Omega' }],
  ['renumbered', { number: '6' }],
  ['moved', { songbook: 'Gospel' }],
])('projects the row of a %s song, and lists it as that song', async (_, edit) => {
  const editedSong = { ...song, ...edit };
  const { desktop, client, projectRow, getLiveItem } = await connectWithEditedSongs([editedSong]);
  await projectRow(0);
  expect(desktop.getScreen().refId).toBe(song.id);
  expect((await client.fetchSchedule()).items).toMatchObject([
    { refId: getLiveItem().refId, title: editedSong.title },
  ]);
});

test.each([
  ['two songs have its number', [{ title: 'Beta' }, { title: 'Gamma' }]],
  ['two songs have its title', [{ songbook: 'Gospel' }, { songbook: 'Youth' }]],
  ['another song has taken its number', [{ number: '6' }, { title: 'Beta' }]],
])('reports a row as notFound when %s', async (_, edits) => {
  const { projectRow, getCommands } = await connectWithEditedSongs(
    edits.map((edit, index) => ({ ...song, id: `edited${index}`, ...edit })),
  );
  expect(await getOutcome(projectRow(0))).toBe('notFound');
  expect(getCommands()).toEqual([]);
});
