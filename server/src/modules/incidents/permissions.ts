import { ApiError } from '../../http/errors.ts';
import { hasProfessionalFeatures } from '../plans/plan.ts';
import type { ActionGuard } from '../reports/report-definition.ts';

/** An incident is its author's statement, so no other teacher changes it. Approving and signing work on every plan. */
export const findIncidentActionError: ActionGuard = (user, report, action, now) => {
  if (action === 'approve') return undefined;
  if (action !== 'acknowledge' && !hasProfessionalFeatures(user.school, now)) {
    return new ApiError('PLAN_UPGRADE_REQUIRED', `action=${action} on an incident needs plan=professional`);
  }
  const isPermitted =
    action === 'acknowledge' ? report.isOwnChild : user.role === 'principal' || user.id === report.authorId;
  if (isPermitted) return undefined;
  return new ApiError('FORBIDDEN', `userId=${user.id} may not take action=${action} on reportId=${report.id}`);
};
