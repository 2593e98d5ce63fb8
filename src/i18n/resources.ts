import german from './locales/de.json';
import english from './locales/en.json';
import spanish from './locales/es.json';
import french from './locales/fr.json';
import portuguese from './locales/pt.json';
import russian from './locales/ru.json';
import ukrainian from './locales/uk.json';

/** The keys of `Source`, with each plural key repeated for every `Category`. */
type Translation<Source, Category extends Intl.LDMLPluralRule> = {
  [
    Key in keyof Source as Key extends `${infer Stem}_${Intl.LDMLPluralRule}`
      ? `${Stem}_${Category}`
      : Key
  ]: Source[Key] extends string ? string : Translation<Source[Key], Category>;
};

type Locale<Category extends Intl.LDMLPluralRule> = Translation<typeof english, Category>;

// Each language needs all of its CLDR plural categories: for a missing one, i18next falls back to
// English, not to `other`. In Spanish, Portuguese and French, `many` is for whole millions.
export const resources = {
  en: { translation: english satisfies Locale<'one' | 'other'> },
  es: { translation: spanish satisfies Locale<'one' | 'many' | 'other'> },
  pt: { translation: portuguese satisfies Locale<'one' | 'many' | 'other'> },
  fr: { translation: french satisfies Locale<'one' | 'many' | 'other'> },
  de: { translation: german satisfies Locale<'one' | 'other'> },
  ru: { translation: russian satisfies Locale<'one' | 'few' | 'many' | 'other'> },
  uk: { translation: ukrainian satisfies Locale<'one' | 'few' | 'many' | 'other'> },
};
