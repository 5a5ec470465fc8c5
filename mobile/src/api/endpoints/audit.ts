import { type Page, sendRequest } from '../request';
import type { AuditCategory, AuditEntry } from '../types';

export function listAuditEntries(category?: AuditCategory, cursor?: string): Promise<Page<AuditEntry>> {
  return sendRequest('get', '/audit-entries', { query: { category, cursor } });
}
