// Hermes has no Intl.PluralRules, and Russian and Ukrainian have more than two plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { resources } from './resources';

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders text as text, so escaping would show entities to the user.
  interpolation: { escapeValue: false },
});

/** The first of the phone's preferred languages that the app has. */
export function selectLanguage(languageCodes: (string | null)[]): string {
  return languageCodes.find((code) => code !== null && code in resources) ?? 'en';
}
