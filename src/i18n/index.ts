// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './de';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'de',
  resources: { de: { translation: de } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
