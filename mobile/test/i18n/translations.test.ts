import { RequestError } from '@/api/request-error';
import * as af from '@/i18n/af';
import { describeError } from '@/i18n/describe-error';
import * as en from '@/i18n/en';
import { createFormatters } from '@/i18n/formatters';
import { synchronizeClock } from '@/lib/clock';

function extractPlaceholders(value) {
  if (typeof value === 'string') return [...new Set(value.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, extractPlaceholders(child)]));
}

beforeEach(() => synchronizeClock(new Date('2027-03-02T08:00:00+02:00')));

it('has the same placeholders in both languages', () => {
  expect(extractPlaceholders(af)).toEqual(extractPlaceholders(en));
});

it('describes an unknown error code without showing the code', () => {
  expect(describeError(new RequestError('A_FUTURE_CODE', 409))).toBe(en.errors.unexpected);
});

it.each([
  ['en', '2026-09-02', '6 months'],
  ['en', '2026-03-02', '1 year'],
  ['af', '2023-02-01', '4 jaar 1 maand'],
])('formats in %s the age for dateOfBirth=%s as %s', (language, dateOfBirth, expectedText) => {
  expect(createFormatters(language).formatAge(dateOfBirth)).toBe(expectedText);
});

it.each([
  ['2027-03-02T05:48:00Z', '12 min ago'],
  ['2027-03-01T22:30:00Z', '7 h ago'],
  ['2027-03-01T21:30:00Z', 'yesterday'],
  ['2027-02-20T10:00:00Z', '20 Feb 2027'],
])('formats the time since %s as %s', (instant, expectedText) => {
  expect(createFormatters('en').formatElapsedTime(instant)).toBe(expectedText);
});
