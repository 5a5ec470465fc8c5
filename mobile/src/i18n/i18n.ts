import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/types';

import * as af from './af';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language is named in that language. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'af', label: 'Afrikaans' },
];

// Each language is checked against the other's type, so a key that either lacks fails the type check.
const resources = {
  en: { translation: { ...en } satisfies typeof af },
  af: { translation: { ...af } satisfies typeof en },
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getLocales()[0].languageCode === 'af' ? 'af' : 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
