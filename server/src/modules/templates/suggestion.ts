import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import type { AgeBand } from '../../lib/enums.ts';

const BRACKET_LIMITS: { ageBand: AgeBand; endMonthCount: number }[] = [
  { ageBand: '0-18m', endMonthCount: 18 },
  { ageBand: '18-36m', endMonthCount: 36 },
  { ageBand: '3-4y', endMonthCount: 48 },
  { ageBand: '4-5y', endMonthCount: 60 },
];

/** A child in a Grade R class follows that curriculum. Any other child gets the ELDA bracket of their age on `date`. */
export function getSuggestedAgeBand(child: { ageBand: AgeBand; dateOfBirth: string }, date: string): AgeBand {
  if (child.ageBand === 'grade_r') return 'grade_r';
  const monthCount = differenceInMonths(parseISO(date), parseISO(child.dateOfBirth));
  return BRACKET_LIMITS.find(({ endMonthCount }) => monthCount < endMonthCount)?.ageBand ?? '5-6y';
}
