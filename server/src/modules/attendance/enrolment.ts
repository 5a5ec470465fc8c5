import { and, gte, isNull, lte, or, type SQL, type SQLWrapper } from 'drizzle-orm';

import { pickColumns } from '../../db/expressions.ts';
import { children, type ChildRow } from '../../db/tables/children.ts';

export type Enrolment = Pick<ChildRow, 'id' | 'classId' | 'enrolmentDate' | 'leavingDate'>;

export const enrolmentColumns = pickColumns(children, ['id', 'classId', 'enrolmentDate', 'leavingDate']);

/** `enrolmentDate` and `leavingDate` are both days at school. */
export function isEnrolledOn({ enrolmentDate, leavingDate }: Enrolment, date: string): boolean {
  return enrolmentDate <= date && (leavingDate === null || date <= leavingDate);
}

/** A condition on `children`: the enrolment overlaps the range. */
export function isEnrolledBetween(startDate: string | SQLWrapper, endDate: string | SQLWrapper): SQL | undefined {
  return and(
    lte(children.enrolmentDate, endDate),
    or(isNull(children.leavingDate), gte(children.leavingDate, startDate)),
  );
}
