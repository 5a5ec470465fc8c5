import { auditEntries } from '../../db/tables/audit.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';

type AuditEvent = Pick<typeof auditEntries.$inferInsert, 'action' | 'childId' | 'refId'>;

export async function recordAuditEvents(
  { database, clock }: Dependencies,
  actor: CurrentUser,
  events: AuditEvent[],
): Promise<void> {
  const createdAt = clock.getTime();
  await database
    .insert(auditEntries)
    .values(events.map((event) => ({ ...event, schoolId: actor.schoolId, actorId: actor.id, createdAt })));
}
