import { getTextDirection } from '../textDirection';

test.each([
  ['Hebrew', 'הללו יה'],
  ['Arabic', 'سبحوا الرب'],
  ['Persian', 'پدر ما'],
  ['Syriac', 'ܐܒܘܢ'],
  ['an Arabic presentation form', '\uFEFB'],
  ['Hebrew after digits, punctuation and emoji', '1. “🙏 הללו'],
  ['Arabic before a Latin word', 'آمين Amen'],
  ['Adlam, which is outside the Basic Multilingual Plane', '\u{1E900}\u{1E922}'],
])('%s runs right to left', (_description, text) => {
  expect(getTextDirection(text)).toBe('rtl');
});

test.each([
  ['Latin', 'Amazing grace'],
  ['Cyrillic', 'Коль славен'],
  ['Chinese', '奇异恩典'],
  ['a Latin word before Hebrew', 'Hallelujah הללו יה'],
  ['Latin after Arabic-Indic digits', '١٢ Grace'],
  ['text without a letter', '12 – 🙏'],
  ['empty text', ''],
])('%s runs left to right', (_description, text) => {
  expect(getTextDirection(text)).toBe('ltr');
});
