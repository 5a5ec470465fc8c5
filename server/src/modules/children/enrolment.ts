import type { ChildRow } from '../../db/tables/children.ts';
import { FieldError } from '../../http/errors.ts';

type Enrolment = Pick<ChildRow, 'status' | 'enrolmentDate' | 'leavingDate'>;

/** Applies the default dates and validates their order. Only an archived child has a `leavingDate`. */
export function resolveEnrolment(child: Partial<Enrolment> & { dateOfBirth: string }, today: string): Enrolment {
  const { dateOfBirth, status = 'active', enrolmentDate = today } = child;
  if (dateOfBirth > today) throw new FieldError('dateOfBirth', 'date_in_future', `dateOfBirth is after today=${today}`);
  if (enrolmentDate < dateOfBirth) {
    throw new FieldError('enrolmentDate', 'date_before_birth', `enrolmentDate=${enrolmentDate} is before dateOfBirth`);
  }
  if (status === 'active') return { status, enrolmentDate, leavingDate: null };

  const leavingDate = child.leavingDate ?? today;
  if (leavingDate > today) {
    throw new FieldError('leavingDate', 'date_in_future', `leavingDate=${leavingDate} is after today=${today}`);
  }
  // A `leavingDate` before `enrolmentDate` is valid: the child was withdrawn before the first day.
  return { status, enrolmentDate, leavingDate };
}
