import { selectLanguage } from '..';

it.each(['en', 'es', 'pt', 'fr', 'de', 'ru', 'uk'])('selects %s when it is first', (language) => {
  expect(selectLanguage([language, 'de', 'en'])).toBe(language);
});

it('skips preferred languages that the app does not have', () => {
  expect(selectLanguage(['pl', 'uk', 'ru'])).toBe('uk');
});

it('skips a locale without a language code', () => {
  expect(selectLanguage([null, 'fr'])).toBe('fr');
});

it('falls back to English when no preferred language is supported', () => {
  expect(selectLanguage(['pl', 'ja'])).toBe('en');
});
