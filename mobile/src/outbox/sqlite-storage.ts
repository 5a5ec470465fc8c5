import { runDatabaseOperation } from '@/lib/local-database';

import type { OutboxEntry, OutboxStorage } from './types';

function repeatPlaceholder(placeholder: string, count: number): string {
  return Array.from({ length: count }, () => placeholder).join(', ');
}

export const sqliteOutboxStorage: OutboxStorage = {
  async loadEntries(userId) {
    const rows = await runDatabaseOperation((database) =>
      database.getAllAsync<OutboxEntry<string>>(
        `select client_id as clientId, operation, record_id as recordId, label, payload,
           created_at as createdAt, error_code as errorCode
         from outbox_entries where user_id = ? order by sequence_number`,
        [userId],
      ),
    );
    return rows.map((row): OutboxEntry => ({ ...row, payload: JSON.parse(row.payload) }));
  },
  // One statement, so that either all of `entries` are stored or none.
  insertEntries: (userId, entries) =>
    runDatabaseOperation((database) =>
      database.runAsync(
        `insert into outbox_entries (client_id, user_id, operation, record_id, label, payload, created_at)
         values ${repeatPlaceholder('(?, ?, ?, ?, ?, ?, ?)', entries.length)}`,
        entries.flatMap(({ clientId, operation, recordId, label, payload, createdAt }) => [
          clientId,
          userId,
          operation,
          recordId,
          label,
          JSON.stringify(payload),
          createdAt,
        ]),
      ),
    ),
  setErrorCode: (clientIds, errorCode) =>
    runDatabaseOperation((database) =>
      database.runAsync(
        `update outbox_entries set error_code = ? where client_id in (${repeatPlaceholder('?', clientIds.length)})`,
        [errorCode, ...clientIds],
      ),
    ),
  deleteEntries: (clientIds) =>
    runDatabaseOperation((database) =>
      database.runAsync(
        `delete from outbox_entries where client_id in (${repeatPlaceholder('?', clientIds.length)})`,
        clientIds,
      ),
    ),
};
