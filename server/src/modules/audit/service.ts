import { createPage, type Page } from '../../db/pagination.ts';
import { auditEntries } from '../../db/tables/audit.ts';
import type { ChildRow } from '../../db/tables/children.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { CATEGORY_BY_ACTION } from './categories.ts';
import { selectAuditPage } from './queries.ts';
import type { AuditEntry, AuditFilter } from './schemas.ts';

type AuditEvent = Pick<typeof auditEntries.$inferInsert, 'action' | 'childId' | 'refId'>;

/** A scheduled job is an `actor` whose `id` is null. */
export async function recordAuditEvents(
  { database, clock }: Dependencies,
  actor: { id: string | null; schoolId: string },
  events: AuditEvent[],
): Promise<void> {
  const createdAt = clock.getTime();
  await database
    .insert(auditEntries)
    .values(events.map((event) => ({ ...event, schoolId: actor.schoolId, actorId: actor.id, createdAt })));
}

/** For an export that holds the ID numbers and medical aid of `children`. */
export function buildIdentityReadEvents(children: ChildRow[]): AuditEvent[] {
  return children
    .filter(({ idNumber, medicalAid }) => idNumber !== null || medicalAid !== null)
    .map(({ id }) => ({ action: 'child_identity_read', childId: id }));
}

export async function listAuditEntries(
  { database }: Dependencies,
  user: CurrentUser,
  filter: AuditFilter,
): Promise<Page<AuditEntry>> {
  const rows = await selectAuditPage(database, user, filter);
  return createPage(rows.map((row) => ({ ...row, category: CATEGORY_BY_ACTION[row.action] })));
}
