import type { i18n as I18n } from 'i18next';

let i18n: I18n;
const nativePluralRules = Intl.PluralRules;

// Hermes has no Intl.PluralRules, so these tests load the app's module without Node's.
beforeAll(() => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  ({ i18n } = jest.requireActual('..'));
});

afterAll(() => {
  Object.assign(Intl, { PluralRules: nativePluralRules });
});

it.each([
  ['ru', 1, '1 песня'],
  ['ru', 2, '2 песни'],
  ['ru', 5, '5 песен'],
  ['ru', 11, '11 песен'],
  ['ru', 21, '21 песня'],
  ['ru', 1001, '1\u00a0001 песня'],
  ['uk', 1, '1 пісня'],
  ['uk', 2, '2 пісні'],
  ['uk', 5, '5 пісень'],
  ['uk', 11, '11 пісень'],
  ['uk', 21, '21 пісня'],
  ['uk', 1001, '1\u00a0001 пісня'],
])('selects the %s plural form for %i', (language, count, expected) => {
  expect(i18n.t('songs.count', { lng: language, count })).toBe(expected);
});

it.each([
  ['en', '12,345 songs'],
  ['de', '12.345 Lieder'],
  ['ru', '12\u00a0345 песен'],
])('groups the digits of a count in the %s format', (language, expected) => {
  expect(i18n.t('songs.count', { lng: language, count: 12_345 })).toBe(expected);
});
