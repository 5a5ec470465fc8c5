import { and, type Column, gte, isNull, lte, or, type SQL } from 'drizzle-orm';

import { children, type ChildRow } from '../../db/tables/children.ts';

/** `enrolmentDate` and `leavingDate` are both days at school. */
export function isEnrolledOn({ enrolmentDate, leavingDate }: ChildRow, date: string): boolean {
  return enrolmentDate <= date && (leavingDate === null || date <= leavingDate);
}

/** A condition on `children`: the enrolment overlaps the range. */
export function isEnrolledBetween(startDate: string | Column, endDate: string | Column): SQL | undefined {
  return and(
    lte(children.enrolmentDate, endDate),
    or(isNull(children.leavingDate), gte(children.leavingDate, startDate)),
  );
}
