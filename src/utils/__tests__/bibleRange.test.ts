import { formatBibleRefId, formatBibleTitle, parseBibleRefId } from '../bibleRange';

const range = { translationId: 'kjv', book: '43', chapter: 3, fromVerse: 16, toVerse: 18 };

test('a refId has the form that the Revision API defines', () => {
  expect(formatBibleRefId(range)).toBe('kjv:43:3:16-18');
});

test('a translation id that contains a colon survives a round trip', () => {
  const original = { ...range, translationId: 'web:2020.spb' };
  expect(parseBibleRefId(formatBibleRefId(original))).toEqual(original);
});

test('text that is not a Bible refId parses to null', () => {
  expect(parseBibleRefId('s123')).toBeNull();
});

test('the title of one verse has no range', () => {
  expect(formatBibleTitle('John', { ...range, toVerse: 16 })).toBe('John 3:16');
});
