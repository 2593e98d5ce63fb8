import * as fc from 'fast-check';

import { buildSongSlides, formatSlideText } from '../songSlides';

function createSection(key, lines) {
  return { key, label: key.replace(/#\d+$/, '').slice(1, -1), lines };
}

function getTexts(lines) {
  return buildSongSlides([createSection('[Verse]', lines)], null).map(({ text }) => text);
}

test('repeats sections in play order and numbers the slides', () => {
  const sections = [
    createSection('[Verse]', ['One', '[---]', 'Two']),
    createSection('{Chorus}', ['All']),
  ];
  expect(buildSongSlides(sections, ['{Chorus}', '[Verse]', '{Chorus}'])).toEqual([
    { index: 0, label: 'Chorus', text: 'All' },
    { index: 1, label: 'Verse', text: 'One' },
    { index: 2, label: 'Verse', text: 'Two' },
    { index: 3, label: 'Chorus', text: 'All' },
  ]);
});

test.each(['[-]', '{--}', ' [ - - - ] '])('splits at the slide break %j', (slideBreak) => {
  expect(getTexts(['One', slideBreak, 'Two'])).toEqual(['One', 'Two']);
});

test.each(['---', '[--- Tag ---]', '[x2]', '[H7]', '[Amen]'])('keeps %j as lyrics', (line) => {
  expect(getTexts(['One', line])).toEqual([`One\n${line}`]);
});

test.each(['G', ' Bb ', 'F#m7b5', 'Cmaj7', 'Dsus4', 'Aadd9', 'D/F#'])(
  'removes the chord %j',
  (chord) => {
    expect(getTexts([`Gra[${chord}]ce`])).toEqual(['Grace']);
  },
);

test('makes no slide of chords alone or of doubled breaks', () => {
  expect(getTexts(['[---]', '[G] [C]', '[---]', '[---]', 'One', '[---]'])).toEqual(['One']);
});

test('makes one blank slide of a header without a body', () => {
  expect(buildSongSlides([], ['[Interlude]#2'])).toEqual([
    { index: 0, label: 'Interlude', text: '' },
  ]);
});

test('finds repeated headers after a chord-only section with the same header', () => {
  const sections = [
    createSection('[Verse]', ['[G] [C]']),
    createSection('[Verse]#2', ['One']),
    createSection('[Verse]#3', ['Two']),
  ];
  const slides = buildSongSlides(sections, ['[Verse]', '[Verse]#2']);
  expect(slides.map(({ text }) => text)).toEqual(['One', 'Two']);
});

test('recovers any slides from lines with chords and breaks', () => {
  const word = fc.stringMatching(/^[a-zA-Zа-я,']{1,8}$/);
  const chord = fc.constantFrom('', '[G]', '[Am7]', '[D/F#]');
  const line = fc.array(fc.tuple(chord, word), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(fc.array(line, { minLength: 1 }), { minLength: 1 }), (slides) => {
      const writtenLines = slides.flatMap((lines) => [
        ...lines.map((pairs) => pairs.map((pair) => pair.join('')).join(' ')),
        '[---]',
      ]);
      const expectedTexts = slides.map((lines) =>
        lines.map((pairs) => pairs.map(([, text]) => text).join(' ')).join('\n'),
      );
      expect(getTexts(writtenLines)).toEqual(expectedTexts);
    }),
  );
});

test('gives every played key a slide, with consecutive indexes and formatted text', () => {
  const key = fc.oneof(fc.constantFrom('[A]', '[A]#2', '#1'), fc.string());
  const section = fc.record({
    key,
    label: fc.string(),
    lines: fc.array(fc.string({ unit: 'binary' })),
  });
  fc.assert(
    fc.property(fc.array(section), fc.array(key), (sections, playOrder) => {
      const slides = buildSongSlides(sections, playOrder);
      expect(slides.length).toBeGreaterThanOrEqual(playOrder.length);
      slides.forEach((slide, index) => {
        expect(slide).toMatchObject({ index, text: formatSlideText(slide.text.split('\n')) });
      });
    }),
  );
});
