import { z } from 'zod';

import { cursorSchema } from '../../db/pagination.ts';
import { AUDIT_ACTIONS } from '../../db/tables/audit.ts';
import { createListSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { REPORT_TYPES } from '../../lib/enums.ts';
import { AUDIT_CATEGORIES } from './categories.ts';

const categorySchema = z.enum(AUDIT_CATEGORIES).meta({ id: 'AuditCategory' });

export const auditFilterSchema = z.object({ category: categorySchema.optional(), cursor: cursorSchema });
export type AuditFilter = z.output<typeof auditFilterSchema>;

const auditEntrySchema = z
  .object({
    sequenceNumber: z.int(),
    action: z.enum(AUDIT_ACTIONS).meta({ id: 'AuditAction' }),
    category: categorySchema,
    /** Null for an action of a scheduled job. */
    actorName: z.string().nullable(),
    childId: idSchema.nullable(),
    /** Null beside a `childId` if that child was erased. */
    childName: z.string().nullable(),
    /** The guardian, staff member, pickup person or class that the action concerned. */
    subjectName: z.string().nullable(),
    reportType: z.enum(REPORT_TYPES).nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const auditListSchema = createListSchema(auditEntrySchema);
