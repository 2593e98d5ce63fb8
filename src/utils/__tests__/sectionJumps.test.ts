import { getSectionJumps } from '../sectionJumps';

function getJumps(labels: string[], liveIndex: number | null = null) {
  return getSectionJumps(
    labels.map((label, index) => ({ index, label, text: '' })),
    liveIndex,
  );
}

function getShortLabels(labels: string[]) {
  return getJumps(labels).map(({ shortLabel }) => shortLabel);
}

test('each label has one jump, in order of first appearance, and unlabelled lines have none', () => {
  expect(getShortLabels(['', 'Verse 1', 'Chorus', 'Verse 2', 'Chorus', 'Bridge'])).toEqual([
    'V1',
    'C',
    'V2',
    'B',
  ]);
});

test.each([
  ['Verse 12', 'V12'],
  ['Pre-Chorus', 'PC'],
  ['verse2', 'V2'],
  ['Куплет 1', 'К1'],
  ['***', '*'],
])('the label %s is shortened to %s', (label, expected) => {
  expect(getShortLabels([label])).toEqual([expected]);
});

test('labels with the same abbreviation stay in full', () => {
  expect(getShortLabels(['Chorus', 'Coda', 'Bridge'])).toEqual(['Chorus', 'Coda', 'B']);
});

test.each([
  ['the first one when the song is not live', null, 1],
  ['the next one from a verse', 3, 4],
  ['the start of the live one from its second slide', 2, 1],
  ['the live one, not an earlier one', 4, 4],
  ['the last one when none follows', 6, 4],
])('the chorus jump goes to %s', (_description, liveIndex, expectedIndex) => {
  const labels = ['Verse 1', 'Chorus', 'Chorus', 'Verse 2', 'Chorus', 'Chorus', 'Bridge'];
  const jump = getJumps(labels, liveIndex).find(({ label }) => label === 'Chorus');
  expect(jump?.sectionIndex).toBe(expectedIndex);
});
