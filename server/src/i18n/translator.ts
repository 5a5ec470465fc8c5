import { format } from 'date-fns/format';
import { af as afrikaansLocale } from 'date-fns/locale/af';
import { enZA as englishLocale } from 'date-fns/locale/en-ZA';
import { parseISO } from 'date-fns/parseISO';
import { createInstance, type TFunction } from 'i18next';

import type { Language } from '../lib/enums.ts';
import * as af from './af/index.ts';
import * as en from './en/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const DATE_LOCALES = { en: englishLocale, af: afrikaansLocale };

const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: { ...en } },
  af: { translation: { ...af } },
};

const i18n = createInstance();
// Output is plain text. The HTML templates escape it.
void i18n.init({ resources, initAsync: false, interpolation: { escapeValue: false } });

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

/** `pattern` is a date-fns format string. */
export function formatDate(date: string, pattern: string, language: Language): string {
  return format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });
}

export function formatLongDate(date: string, language: Language): string {
  return formatDate(date, 'd MMMM yyyy', language);
}

/** `month` is `YYYY-MM`. */
export function formatMonth(month: string, language: Language): string {
  return format(parseISO(month), 'MMMM yyyy', { locale: DATE_LOCALES[language] });
}

/** Reads the `En` or `Af` variant of a bilingual field, such as `textEn` or `textAf`. */
export function getLocalizedField<Field extends string>(
  record: Record<`${NoInfer<Field>}${'En' | 'Af'}`, string>,
  field: Field,
  language: Language,
): string {
  return record[language === 'en' ? (`${field}En` as const) : (`${field}Af` as const)];
}
