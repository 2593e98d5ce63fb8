import { i18n } from '..';

it.each([
  ['settings.title', 'Settings'],
  ['settings.test', 'Test connection'],
  ['settings.save', 'Save'],
  ['connection.reconnect', 'Reconnect'],
  ['songs.title', 'Songs'],
  ['bible.title', 'Bible'],
  ['pictures.title', 'Pictures'],
  ['presentations.title', 'Presentations'],
  ['common.project', 'Project'],
  ['common.addToSchedule', 'Add to schedule'],
  ['projection.clearScreen', 'Clear screen'],
  ['projection.nothingOnScreen', 'Nothing on screen.'],
  ['songs.allSongbooks', 'All'],
  ['songs.noMatch', 'No songs match'],
  ['schedule.empty', 'Schedule is empty — add items from Songs, Bible, Pictures or Presentations.'],
  ['failure.conflict', 'Schedule changed on the computer — refreshed.'],
  ['failure.notFound', 'Item no longer exists on the computer'],
  ['failure.serverError', 'The computer reported an error.'],
] as const)('keeps the specified English text of %s', (key, expected) => {
  expect(i18n.t(key, { lng: 'en' })).toBe(expected);
});
