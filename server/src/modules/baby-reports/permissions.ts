import type { SchoolRow } from '../../db/tables/schools.ts';
import { ApiError } from '../../http/errors.ts';
import type { Child } from '../children/queries.ts';
import type { ActionGuard } from '../reports/report-definition.ts';

function createAddonError(school: SchoolRow): ApiError {
  return new ApiError('BABY_ADDON_REQUIRED', `schoolId=${school.id} has babyAddon=false`);
}

export function assertBabyReportsEnabled(school: SchoolRow, child: Child): void {
  if (!school.babyAddon) throw createAddonError(school);
  if (!child.isInBabyClass) throw new ApiError('NOT_BABY_CLASS', `classId=${child.classId} has isBaby=false`);
}

/** Without the add-on, a report that was already submitted can still be approved. */
export const findBabyReportActionError: ActionGuard = ({ school }, _report, action) =>
  school.babyAddon || action === 'approve' ? undefined : createAddonError(school);
