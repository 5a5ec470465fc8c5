import { and, between, desc, eq, isNull, lte, ne, not, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { getSingleRow } from '../../db/rows.ts';
import { children, guardianLinks } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import {
  type IncidentContent,
  type IncidentRow,
  incidents,
  type IncidentSectionKey,
} from '../../db/tables/incidents.ts';
import { type ReportRow, reports } from '../../db/tables/reports.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import type { DateRange } from '../../lib/school-time.ts';
import { type PreparableQuery, prepareViewerQuery, type Viewer } from '../accounts/viewer.ts';
import { isGuardianOfChild } from '../children/visibility.ts';
import {
  getReportColumns,
  hasReportStatus,
  hasReportType,
  isPublishedVersion,
  isReportVisibleTo,
  matchesReportFilter,
  prepareReportCount,
  type Report,
} from '../reports/queries.ts';
import type { FieldKey } from './form.ts';
import type { IncidentFilter, IncidentStage } from './schemas.ts';

export interface StoredIncident extends Report, IncidentContent {
  className: string;
  guardianNames: string[];
}

const guardians = alias(users, 'guardians');

const isUnsigned = and(
  hasReportType('incident'),
  hasReportStatus('approved'),
  not(reports.isSuperseded),
  not(reports.isRestricted),
);

const STAGE_CONDITIONS: Record<IncidentStage, SQL | undefined> = {
  draft: hasReportStatus('draft'),
  submitted: hasReportStatus('submitted'),
  unsigned: isUnsigned,
  acknowledged: hasReportStatus('acknowledged'),
  restricted: and(hasReportStatus('approved'), reports.isRestricted),
};

function extractAnswer(sectionKey: IncidentSectionKey, fieldKey: FieldKey): SQL<string> {
  return sql`(${incidents.sections} -> ${sectionKey}::text ->> ${fieldKey}::text)`;
}

const occurrenceDate = extractAnswer('timeAndLocation', 'date');

/** Selects the incidents visible to `user` that meet `condition`, newest first. */
function selectIncidents(
  database: Database,
  user: Viewer,
  condition: SQL | undefined,
  limit?: number,
): PreparableQuery<StoredIncident> {
  const guardianNames = database
    .select({ name: guardians.name })
    .from(guardianLinks)
    .innerJoin(guardians, eq(guardians.id, guardianLinks.userId))
    .where(and(eq(guardianLinks.childId, reports.childId), ne(guardians.status, 'deactivated')))
    .orderBy(guardians.name);
  const { sections, bodyPoints, photos, signatures } = incidents;
  const query = database
    .select({
      ...getReportColumns(user),
      sections,
      bodyPoints,
      photos,
      signatures,
      className: classes.name,
      guardianNames: sql<string[]>`array${guardianNames}`,
    })
    .from(incidents)
    .innerJoin(reports, eq(reports.id, incidents.id))
    .innerJoin(children, eq(children.id, reports.childId))
    .innerJoin(classes, eq(classes.id, incidents.classId))
    .innerJoin(users, eq(users.id, reports.authorId))
    .where(and(hasReportType('incident'), isReportVisibleTo(user), condition))
    .orderBy(desc(reports.sequenceNumber));
  return limit ? query.limit(limit) : query;
}

export async function findIncident(
  database: Database,
  user: UserRow,
  incidentId: string,
): Promise<StoredIncident | undefined> {
  return (await selectIncidents(database, user, eq(reports.id, incidentId)))[0];
}

export function selectIncidentPage(
  database: Database,
  user: UserRow,
  { stage, classId, type, severity, ...reportFilter }: IncidentFilter,
): Promise<StoredIncident[]> {
  const condition = and(
    // An incident stays unsigned while its correction is a draft.
    matchesReportFilter(user, stage === 'unsigned' ? { ...reportFilter, version: 'published' } : reportFilter),
    stage && STAGE_CONDITIONS[stage],
    classId ? eq(incidents.classId, classId) : undefined,
    type && eq(extractAnswer('classification', 'type'), type),
    severity && eq(extractAnswer('classification', 'severity'), severity),
  );
  return selectIncidents(database, user, condition, PAGE_SIZE + 1);
}

export const selectSubmittedIncidents = prepareViewerQuery('select_submitted_incidents', (database, viewer) =>
  selectIncidents(database, viewer, STAGE_CONDITIONS.submitted),
);

export const selectOwnDrafts = prepareViewerQuery('select_own_incident_drafts', (database, viewer) =>
  selectIncidents(database, viewer, and(STAGE_CONDITIONS.draft, eq(reports.authorId, viewer.id))),
);

export const selectIncidentsToSign = prepareViewerQuery('select_incidents_to_sign', (database, viewer) =>
  selectIncidents(database, viewer, and(isUnsigned, isGuardianOfChild(viewer.id, reports.childId))),
);

/** Matches one version of each incident that occurred in the range: the approved one, or else a submitted first one. */
function isReportedIn({ startDate, endDate }: DateRange): SQL | undefined {
  const isReported = or(isPublishedVersion, and(STAGE_CONDITIONS.submitted, eq(reports.version, 1)));
  return and(isReported, between(occurrenceDate, startDate, endDate));
}

export function selectReportedIncidents(
  database: Database,
  user: UserRow,
  range: DateRange,
): Promise<StoredIncident[]> {
  return selectIncidents(database, user, isReportedIn(range));
}

export function selectReportedIncidentDates(
  database: Database,
  user: UserRow,
  range: DateRange,
): Promise<{ date: string }[]> {
  return database
    .select({ date: occurrenceDate })
    .from(incidents)
    .innerJoin(reports, eq(reports.id, incidents.id))
    .where(and(hasReportType('incident'), isReportVisibleTo(user), isReportedIn(range)));
}

export const countUnsignedIncidents = prepareReportCount('count_unsigned_incidents', isUnsigned);

/** Returns the registration number on the newest incident that has one and is visible to `user`. */
export async function findRegistrationNumber(database: Database, user: UserRow): Promise<string | undefined> {
  const registrationNumber = extractAnswer('reporterDetails', 'registrationNumber');
  const [row] = await database
    .select({ registrationNumber })
    .from(incidents)
    .innerJoin(reports, eq(reports.id, incidents.id))
    .where(and(hasReportType('incident'), isReportVisibleTo(user), ne(registrationNumber, '')))
    .orderBy(desc(reports.sequenceNumber))
    .limit(1);
  return row?.registrationNumber;
}

export async function selectIncidentRow(database: Database, incidentId: string): Promise<IncidentRow> {
  return getSingleRow(await database.select().from(incidents).where(eq(incidents.id, incidentId)));
}

export async function insertIncident(database: Database, values: typeof incidents.$inferInsert): Promise<void> {
  await database.insert(incidents).values(values);
}

export async function updateIncidentRow(
  database: Database,
  incidentId: string,
  changes: Partial<IncidentContent>,
): Promise<IncidentRow> {
  return getSingleRow(await database.update(incidents).set(changes).where(eq(incidents.id, incidentId)).returning());
}

/** Marks and returns the unsigned incidents whose approval is no later than `cutoff` and that have had no reminder. */
export function claimDueReminders(
  database: Database,
  cutoff: Date,
  remindedAt: Date,
): Promise<Pick<ReportRow, 'id' | 'schoolId' | 'childId'>[]> {
  return database
    .update(incidents)
    .set({ remindedAt })
    .from(reports)
    .where(and(eq(reports.id, incidents.id), isNull(incidents.remindedAt), isUnsigned, lte(reports.approvedAt, cutoff)))
    .returning({ id: reports.id, schoolId: reports.schoolId, childId: reports.childId });
}
