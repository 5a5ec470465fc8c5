import type { ReportRow } from '../../db/tables/reports.ts';
import { ApiError } from '../../http/errors.ts';
import { ALL_ROLES, type ReportStatus, type Role, STAFF_ROLES } from '../../lib/enums.ts';

/** The statuses in which a report has frozen PDFs and can reach guardians. */
export const PUBLISHED_STATUSES: ReportStatus[] = ['approved', 'acknowledged'];

export const REPORT_ACTIONS = ['edit', 'discard', 'submit', 'approve', 'return', 'revise', 'acknowledge'] as const;
export type ReportAction = (typeof REPORT_ACTIONS)[number];

export const ACTION_RULES: Record<ReportAction, { statuses: ReportStatus[]; roles: readonly Role[] }> = {
  edit: { statuses: ['draft', 'returned'], roles: STAFF_ROLES },
  discard: { statuses: ['draft', 'returned'], roles: STAFF_ROLES },
  submit: { statuses: ['draft', 'returned'], roles: STAFF_ROLES },
  approve: { statuses: ['submitted'], roles: ['principal'] },
  return: { statuses: ['submitted'], roles: ['principal'] },
  revise: { statuses: PUBLISHED_STATUSES, roles: STAFF_ROLES },
  acknowledge: { statuses: ['approved'], roles: ALL_ROLES },
};

function isValidTransition(report: ReportRow, action: ReportAction): boolean {
  if (!ACTION_RULES[action].statuses.includes(report.status)) return false;
  // Guardians sign the version that they see, also while a correction is being drafted.
  return action === 'acknowledge' ? report.reportType === 'incident' && !report.isSuperseded : report.isLatestVersion;
}

export function getAllowedActions(report: ReportRow, role: Role): ReportAction[] {
  return REPORT_ACTIONS.filter(
    (action) => isValidTransition(report, action) && ACTION_RULES[action].roles.includes(role),
  );
}

export function assertValidTransition(report: ReportRow, action: ReportAction): void {
  if (isValidTransition(report, action)) return;
  throw new ApiError(
    action === 'edit' ? 'REPORT_READ_ONLY' : 'INVALID_TRANSITION',
    `action=${action} is invalid for status=${report.status} isLatestVersion=${String(report.isLatestVersion)}`,
  );
}
