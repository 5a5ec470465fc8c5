import { and, eq, inArray, not, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { hasRow } from '../../db/expressions.ts';
import { assessments, skillRatings } from '../../db/tables/assessments.ts';
import { absenceReports, attendanceMarks } from '../../db/tables/attendance.ts';
import { auditEntries } from '../../db/tables/audit.ts';
import { babyReports } from '../../db/tables/baby-reports.ts';
import { children, guardianLinks } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import { clockCorrections, clockEvents } from '../../db/tables/clock-events.ts';
import { closures } from '../../db/tables/closures.ts';
import { deletionRequests, retainedFiles } from '../../db/tables/deletions.ts';
import { custodyNotes, emergencyContacts } from '../../db/tables/emergency.ts';
import { incidents } from '../../db/tables/incidents.ts';
import { kioskFailures, kiosks } from '../../db/tables/kiosks.ts';
import { leaveBalances, leaveRequests } from '../../db/tables/leave.ts';
import { media } from '../../db/tables/media.ts';
import { notifications } from '../../db/tables/notifications.ts';
import { observations } from '../../db/tables/observations.ts';
import { photoConsents } from '../../db/tables/photo-consents.ts';
import { pickupPeople, pickupRefusals, pickups } from '../../db/tables/pickups.ts';
import { redFlags } from '../../db/tables/red-flags.ts';
import { reportPdfs, reports } from '../../db/tables/reports.ts';
import { rolloverMoves, rollovers } from '../../db/tables/rollovers.ts';
import { schools } from '../../db/tables/schools.ts';
import { skills, templates } from '../../db/tables/skills.ts';
import { classAssignments, qualifications, shifts, staffProfiles } from '../../db/tables/staff.ts';
import { linkTokens, type UserRow, users } from '../../db/tables/users.ts';
import { isAuditEntryVisibleTo } from '../audit/queries.ts';
import { isGuardianOfChild } from '../children/visibility.ts';
import { isHiddenReportId, isRestrictedFrom } from '../reports/restriction.ts';
import { isRetainedFileVisibleTo } from '../retention/queries.ts';
import { defineSelection, type TableSelection } from './table-selection.ts';

/** A principal may read every row of these. */
const UNRESTRICTED_TABLES = [
  absenceReports,
  assessments,
  attendanceMarks,
  babyReports,
  children,
  classAssignments,
  classes,
  clockCorrections,
  clockEvents,
  closures,
  deletionRequests,
  emergencyContacts,
  guardianLinks,
  kioskFailures,
  kiosks,
  leaveBalances,
  leaveRequests,
  linkTokens,
  observations,
  photoConsents,
  pickupPeople,
  pickupRefusals,
  pickups,
  qualifications,
  redFlags,
  rolloverMoves,
  rollovers,
  shifts,
  skillRatings,
  staffProfiles,
  templates,
  users,
];

/** A condition on `media`. */
export const isAllowedByPhotoConsent = or(
  notInArray(media.purpose, ['child_photo', 'baby_photo']),
  hasRow(children, and(eq(children.id, media.childId), children.hasPhotoConsent)),
);

/** A condition on `media`: a report that meets `condition` shows the file. */
export function isAttachedToReport(condition: SQL | undefined): SQL {
  return sql`${media.id} in (select unnest(${reports.mediaIds}) from ${reports} where ${condition})`;
}

/** An incident's file that no report shows yet may belong to a restricted one, so it is left out too. */
export function isSchoolExportMedia(principal: UserRow): SQL | undefined {
  return and(
    eq(media.schoolId, principal.schoolId),
    isAllowedByPhotoConsent,
    or(
      notInArray(media.purpose, ['incident_photo', 'signature']),
      isAttachedToReport(and(eq(reports.schoolId, principal.schoolId), not(isRestrictedFrom(principal)))),
    ),
  );
}

export function isSchoolExportPdf(principal: UserRow): SQL | undefined {
  return and(eq(reportPdfs.schoolId, principal.schoolId), not(isHiddenReportId(reportPdfs.reportId, principal)));
}

export function listSchoolSelections(principal: UserRow): TableSelection[] {
  const { schoolId } = principal;
  const defineSchoolSelection = (table: PgTable & { schoolId: PgColumn }, isHidden?: SQL): TableSelection =>
    defineSelection(table, and(eq(table.schoolId, schoolId), isHidden && not(isHidden)));
  const usedSkillIds = sql`(
    select unnest(${assessments.skillIds}) from ${assessments} where ${eq(assessments.schoolId, schoolId)}
    union select unnest(${templates.skillIds}) from ${templates} where ${eq(templates.schoolId, schoolId)})`;
  return [
    defineSelection(schools, eq(schools.id, schoolId)),
    defineSelection(skills, inArray(skills.id, usedSkillIds)),
    ...UNRESTRICTED_TABLES.map((table) => defineSchoolSelection(table)),
    defineSchoolSelection(custodyNotes, isGuardianOfChild(principal.id, custodyNotes.childId)),
    defineSchoolSelection(incidents, isHiddenReportId(incidents.id, principal)),
    defineSchoolSelection(notifications, isHiddenReportId(notifications.refId, principal)),
    defineSchoolSelection(reports, isRestrictedFrom(principal)),
    defineSelection(auditEntries, isAuditEntryVisibleTo(principal)),
    defineSelection(media, isSchoolExportMedia(principal)),
    defineSelection(reportPdfs, isSchoolExportPdf(principal)),
    defineSelection(retainedFiles, isRetainedFileVisibleTo(principal)),
  ];
}
