import { resources } from '../resources';
import { flattenTranslation } from './flattenTranslation';

const englishEntries = flattenTranslation(resources.en.translation);

function getVariables(text: string) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

/** The English entries, with each plural key repeated for the CLDR categories of `language`. */
function getExpectedEntries(language: string) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return englishEntries
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      key.endsWith('_other')
        ? pluralCategories.map((category) => [key.replace(/other$/, category), text])
        : [[key, text]],
    );
}

function getVariablesByKey(entries: string[][]) {
  return Object.fromEntries(entries.map(([key, text]) => [key, getVariables(text)]));
}

describe.each(Object.entries(resources))('the %s locale', (language, { translation }) => {
  const entries = flattenTranslation(translation);
  const expectedEntries = getExpectedEntries(language);

  it('has the English keys in its own plural categories, and no others', () => {
    expect(entries.map(([key]) => key).sort()).toEqual(expectedEntries.map(([key]) => key).sort());
  });

  it('has the same interpolation variables and formats as English', () => {
    expect(getVariablesByKey(entries)).toEqual(getVariablesByKey(expectedEntries));
  });

  it('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it.each([
    ['help.addressHint', 'scan.title'],
    ['help.addressHint', 'find.title'],
    ['localNetwork.openStep', 'localNetwork.openSettings'],
  ])('quotes in %s the button label %s', (hintKey, labelKey) => {
    const texts = Object.fromEntries(entries);

    expect(texts[hintKey]).toContain(texts[labelKey]);
  });
});
