import { listAuditEntries } from '@/api/endpoints/audit';
import type { AuditCategory, AuditEntry } from '@/api/types';

import type { PagedQuery } from './types';
import { usePagedQuery } from './use-screen-query';

export function useAuditLog(category?: AuditCategory): PagedQuery<AuditEntry> {
  return usePagedQuery(['audit-log', { category }], (cursor) => listAuditEntries(category, cursor));
}
