import * as fc from 'fast-check';

import { foldText } from '../foldText';

test.each([
  ['punctuation', '¡Alas! — And, Did…', 'alas and did'],
  ['ASCII punctuation', ' Alas!  And-Did\nMy ', 'alas and did my'],
  ['apostrophe style', "S’la S'la S´la Sʼla S`la", 'sla sla sla sla sla'],
  ['undecomposed letters', 'Đức cœur Łódź Søn Ærø Nyɛ Ɔdɔ', 'duc coeur lodz son aero nye odo'],
  ['sharp s', 'Großer GROẞER', 'grosser grosser'],
  ['Turkish i', 'İSA ışık IŞIK', 'isa isik isik'],
  ['Greek accents and final sigma', 'Χριστός', 'ΧΡΙΣΤΟΣ'],
  ['Cyrillic accents', 'Всё Її', 'все іі'],
  ['Arabic vowels, hamza and tatweel', 'أَبَانَا الـرَّب', 'ابانا الرب'],
  ['Persian letter forms', 'عیسی', 'عيسى'],
  ['Hebrew points and final forms', 'שָׁלוֹם', 'שלומ'],
  ['full-width forms', 'Ａｍｅｎ　１２', 'amen 12'],
  ['kana style', 'ﾊﾚﾙﾔ', 'はれるや'],
  ['digit script', '١٢ ۱۲ १२ ๑๒ 𝟙𝟚', '12 12 12 12 12'],
  ['leading zeros', '0012 A007 100 000', '12 a7 100 0'],
  ['directional marks and soft hyphens', '\u200fev\u00ader\u200e', 'ever'],
  ['emoji', 'Joy ❤️ 🎵', 'joy'],
])('folding ignores %s', (_, text, typedText) => {
  expect(foldText(text)).toBe(foldText(typedText));
});

test.each([
  ['Devanagari vowel signs', 'दिल', 'दल'],
  ['Thai vowel signs', 'ดี', 'ดู'],
  ['kana voicing', 'かみ', 'がみ'],
  ['trailing zeros', '100', '1'],
])('folding keeps %s', (_, text, otherText) => {
  expect(foldText(text)).not.toBe(foldText(otherText));
});

test('folded text is lower-case words between single spaces', () => {
  expect(foldText(' Ça, c’est  #007! ')).toBe('ca cest 7');
});

test('any text folds to letters, digits and single inner spaces', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      expect(foldText(text)).toMatch(/^(?:[\p{L}\p{M}\d]+(?: [\p{L}\p{M}\d]+)*)?$/u);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('composed and decomposed text fold alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aéțứйΐ한がأ ’') }), (text) => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text));
    }),
    { seed: 1 },
  );
});
