import { dateSchema } from '../../http/schemas.ts';
import { formatDate } from '../../i18n/translator.ts';
import { LANGUAGES } from '../../lib/enums.ts';
import { addDaysToDate, addMonthsToMonth } from '../../lib/school-time.ts';
import type { IssueCode } from './schemas.ts';
import { splitIntoTokens } from './text.ts';

export type DateOrder = 'day_first' | 'month_first' | 'mixed';

/** The valid dates that a cell can mean. `explicit` is for a form that has only one order. */
type DateCandidates = Partial<Record<'explicit' | 'dayFirst' | 'monthFirst' | 'yearFirst', string>>;

interface DateResult {
  date?: string;
  error?: IssueCode;
  warning?: IssueCode;
}

const EXCEL_EPOCH = '1899-12-30';

/** A time with a zone is matched only at midnight, as any other can fall on another South African date. */
const TIME_PATTERN = /[T ](00:00:00(\.0+)?(Z|\+0[02]:?00)|\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?)$/i;

/** Weekdays, ordinal suffixes and the "of" in "3rd of April". */
const FILLER_TOKEN_PATTERN = /^([a-z]+da[yg]|mon|tue|wed|thu|fri|sat|sun|st|nd|rd|th|ste|de|of)$/;

const MONTH_FIRST_HEADER_PATTERN = /mm\W?dd\W?(yy|jj)/i;

const MONTH_NAMES = Array.from({ length: 12 }, (_month, index) =>
  LANGUAGES.flatMap((language) =>
    ['MMMM', 'MMM'].map((pattern) => formatDate(addMonthsToMonth('2000-01', index), pattern, language).toLowerCase()),
  ),
);

/** Returns 1 to 12 for a month's English or Afrikaans name or its abbreviation, and otherwise 0. */
function getMonthNumber(token: string): number {
  return MONTH_NAMES.findIndex((names) => token.length >= 3 && names.some((name) => name.startsWith(token))) + 1;
}

function buildDate(year: string, month: string | number, day: string): string | undefined {
  const date = [year.padStart(4, '20'), String(month).padStart(2, '0'), day.padStart(2, '0')].join('-');
  return dateSchema.safeParse(date).data;
}

/** Returns undefined if `text` does not have the form of a date. */
function listDateCandidates(text: string): DateCandidates | undefined {
  if (/^\d{5}$/.test(text)) return { explicit: dateSchema.safeParse(addDaysToDate(EXCEL_EPOCH, Number(text))).data };
  const dateText = text.replace(TIME_PATTERN, '').replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  const tokens = splitIntoTokens(dateText).filter((token) => !FILLER_TOKEN_PATTERN.test(token));
  const [first = '', second = '', third = ''] = tokens;
  const form = tokens.map((token) => (getMonthNumber(token) ? 'MONTH' : token)).join(' ');

  if (/^\d{4} (\d\d?|MONTH) \d\d?$/.test(form)) {
    return { explicit: buildDate(first, getMonthNumber(second) || second, third) };
  }
  if (/^\d\d? MONTH (\d\d){1,2}$/.test(form)) return { explicit: buildDate(third, getMonthNumber(second), first) };
  if (/^MONTH \d\d? (\d\d){1,2}$/.test(form)) return { explicit: buildDate(third, getMonthNumber(first), second) };
  if (!/^\d\d? \d\d? (\d\d){1,2}$/.test(form)) return undefined;
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: /^[23]\d \d\d \d\d$/.test(form) ? buildDate(first, second, third) : undefined,
  };
}

export function hasDateForm(text: string): boolean {
  return listDateCandidates(text) !== undefined;
}

/** Infers a column's order from its header, and from the dates that are valid in one order only. */
export function inferDateOrder(header: string, texts: string[]): DateOrder {
  const candidates = texts.flatMap((text) => listDateCandidates(text) ?? []);
  const hasMonthFirst = candidates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (!hasMonthFirst && !MONTH_FIRST_HEADER_PATTERN.test(header)) return 'day_first';
  return candidates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst) ? 'mixed' : 'month_first';
}

/** A numeric date is never read month first. In a column that has such dates, `03/04/2023` is ambiguous too. */
export function parseDateCell(text: string, columnOrder: DateOrder, today: string): DateResult {
  const candidates = listDateCandidates(text);
  if (!candidates) return { error: 'date_unreadable' };
  const { explicit, dayFirst, monthFirst, yearFirst } = candidates;
  if (explicit) return { date: explicit };
  if (!dayFirst) return { error: monthFirst ? 'date_month_first' : 'date_impossible' };

  const mayBeMonthFirst = columnOrder !== 'day_first' && monthFirst !== undefined && monthFirst !== dayFirst;
  if (mayBeMonthFirst && columnOrder === 'month_first') return { error: 'date_ambiguous' };
  const mayBeYearFirst = yearFirst !== undefined && yearFirst !== dayFirst && yearFirst <= today;
  return { date: dayFirst, warning: mayBeMonthFirst || mayBeYearFirst ? 'date_assumed_day_first' : undefined };
}
