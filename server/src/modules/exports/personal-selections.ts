import { and, eq, isNull, ne, not, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { hasRow } from '../../db/expressions.ts';
import { absenceReports, attendanceMarks } from '../../db/tables/attendance.ts';
import { children, guardianLinks } from '../../db/tables/children.ts';
import { clockCorrections, clockEvents } from '../../db/tables/clock-events.ts';
import { deletionRequests } from '../../db/tables/deletions.ts';
import { emergencyContacts } from '../../db/tables/emergency.ts';
import { kioskFailures } from '../../db/tables/kiosks.ts';
import { leaveBalances, leaveRequests } from '../../db/tables/leave.ts';
import { media } from '../../db/tables/media.ts';
import { notifications } from '../../db/tables/notifications.ts';
import { photoConsents } from '../../db/tables/photo-consents.ts';
import { pickupPeople, pickups } from '../../db/tables/pickups.ts';
import { reportPdfs, reports } from '../../db/tables/reports.ts';
import { classAssignments, qualifications, shifts, staffProfiles } from '../../db/tables/staff.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import { isGuardianOfChild } from '../children/visibility.ts';
import { isPublishedVersion } from '../reports/queries.ts';
import { isHiddenReportId, isRestrictedFrom } from '../reports/restriction.ts';
import { isAllowedByPhotoConsent, isAttachedToReport } from './school-selections.ts';
import { defineSelection, type TableSelection } from './table-selection.ts';

const EMPLOYMENT_TABLES = [
  classAssignments,
  clockCorrections,
  clockEvents,
  kioskFailures,
  leaveBalances,
  leaveRequests,
  qualifications,
  shifts,
  staffProfiles,
];

/** A condition on `reports`: what `user` reads as a guardian, whatever the user's role. */
function isFamilyReport(user: UserRow): SQL | undefined {
  return and(
    eq(reports.schoolId, user.schoolId),
    isGuardianOfChild(user.id, reports.childId),
    isPublishedVersion,
    not(isRestrictedFrom(user)),
  );
}

export function isPersonalExportPdf(user: UserRow): SQL | undefined {
  return and(
    eq(reportPdfs.language, user.language),
    hasRow(reports, and(eq(reports.id, reportPdfs.reportId), isFamilyReport(user))),
  );
}

export function isPersonalExportMedia(user: UserRow): SQL | undefined {
  const isOwnOrNoSignature = or(ne(media.purpose, 'signature'), eq(media.uploaderId, user.id));
  return and(
    eq(media.schoolId, user.schoolId),
    isAllowedByPhotoConsent,
    or(
      and(eq(media.purpose, 'child_photo'), isGuardianOfChild(user.id, media.childId)),
      and(isAttachedToReport(isFamilyReport(user)), isOwnOrNoSignature),
      hasRow(pickupPeople, and(eq(pickupPeople.photoMediaId, media.id), eq(pickupPeople.guardianId, user.id))),
    ),
  );
}

/** Leaves out the contacts that another guardian added, and those with another guardian's number. */
function isOwnEmergencyContact(userId: string): SQL | undefined {
  const { childId, guardianId, phone } = emergencyContacts;
  const isOtherGuardian = and(ne(users.id, userId), isGuardianOfChild(users.id, childId));
  return and(
    isGuardianOfChild(userId, childId),
    or(
      eq(guardianId, userId),
      and(isNull(guardianId), not(hasRow(users, and(isOtherGuardian, eq(users.phone, phone))))),
    ),
  );
}

/** A table that staff also write lists its columns, so that a new column reaches no parent by default. */
export function listPersonalSelections(user: UserRow): TableSelection[] {
  const isOwnChild = (childId: PgColumn): SQL => isGuardianOfChild(user.id, childId);
  const isOwnNotification = and(
    eq(notifications.userId, user.id),
    or(isNull(notifications.childId), and(eq(notifications.audience, 'guardian'), isOwnChild(notifications.childId))),
    not(isHiddenReportId(notifications.refId, user)),
  );
  return [
    defineSelection(users, eq(users.id, user.id)),
    defineSelection(guardianLinks, eq(guardianLinks.userId, user.id)),
    defineSelection(deletionRequests, eq(deletionRequests.userId, user.id)),
    defineSelection(photoConsents, and(eq(photoConsents.userId, user.id), not(photoConsents.isPaper))),
    defineSelection(pickupPeople, eq(pickupPeople.guardianId, user.id)),
    defineSelection(notifications, isOwnNotification, ['childId', 'notificationType', 'isRead', 'createdAt']),
    defineSelection(children, isOwnChild(children.id), [
      'id',
      'firstName',
      'lastName',
      'dateOfBirth',
      'language',
      'idNumber',
      'medicalAid',
      'allergies',
      'conditions',
      'doctorName',
      'doctorPhone',
      'hasPhotoConsent',
      'enrolmentDate',
      'leavingDate',
    ]),
    defineSelection(attendanceMarks, isOwnChild(attendanceMarks.childId), [
      'childId',
      'date',
      'status',
      'time',
      'reason',
    ]),
    defineSelection(absenceReports, isOwnChild(absenceReports.childId), [
      'childId',
      'startDate',
      'endDate',
      'reason',
      'note',
    ]),
    defineSelection(emergencyContacts, isOwnEmergencyContact(user.id), ['childId', 'name', 'relation', 'phone']),
    defineSelection(pickups, isOwnChild(pickups.childId), ['childId', 'personName', 'occurredAt', 'voidedAt']),
    defineSelection(reports, isFamilyReport(user), ['id', 'childId', 'reportType', 'status', 'version', 'approvedAt']),
  ];
}

export function listEmploymentSelections(userId: string): TableSelection[] {
  return EMPLOYMENT_TABLES.map((table) => defineSelection(table, eq(table.userId, userId)));
}
