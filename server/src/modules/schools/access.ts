import type { SchoolRow } from '../../db/tables/schools.ts';
import { ApiError } from '../../http/errors.ts';
import type { Role } from '../../lib/enums.ts';

/** A closed school admits only its principals. */
export function hasSchoolAccess(school: SchoolRow, role: Role | 'kiosk'): boolean {
  return school.erasureDate === null || role === 'principal';
}

export function assertSchoolAccess(school: SchoolRow, role: Role): void {
  if (!hasSchoolAccess(school, role))
    throw new ApiError('SCHOOL_CLOSED', `schoolId=${school.id} is closed to role=${role}`);
}

export function assertSchoolOpen({ id, erasureDate }: SchoolRow): void {
  if (erasureDate) throw new ApiError('SCHOOL_CLOSED', `schoolId=${id} is closed, with erasureDate=${erasureDate}`);
}
