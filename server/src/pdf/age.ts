import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import { getTranslator } from '../i18n/translator.ts';
import type { Language } from '../lib/enums.ts';

export function formatAge(dateOfBirth: string, date: string, language: Language): string {
  const t = getTranslator(language);
  const monthCount = Math.max(0, differenceInMonths(parseISO(date), parseISO(dateOfBirth)));
  const years = t('pdf.years', { count: Math.floor(monthCount / 12) });
  const months = t('pdf.months', { count: monthCount % 12 });
  if (monthCount < 12) return months;
  return monthCount % 12 === 0 ? years : `${years} ${months}`;
}
