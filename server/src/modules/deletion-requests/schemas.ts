import { z } from 'zod';

import { cursorSchema } from '../../db/pagination.ts';
import { RETENTION_CATEGORIES } from '../../db/tables/deletions.ts';
import { createListSchema, dateSchema, idSchema, roleSchema } from '../../http/schemas.ts';

export const requestParamsSchema = z.object({ requestId: idSchema });

export const ownRequestSchema = z.object({ id: idSchema, dueDate: dateSchema }).meta({ id: 'OwnDeletionRequest' });

export const deletionStatusSchema = z
  .object({ request: ownRequestSchema.nullable(), isLastPrincipal: z.boolean() })
  .meta({ id: 'DeletionStatus' });
export type DeletionStatus = z.output<typeof deletionStatusSchema>;

export const requestFilterSchema = z.object({ status: z.enum(['open', 'completed']).optional(), cursor: cursorSchema });
export type RequestFilter = z.output<typeof requestFilterSchema>;

const retainedRecordSchema = z
  .object({ subjectName: z.string(), category: z.enum(RETENTION_CATEGORIES), purgeDate: dateSchema })
  .meta({ id: 'RetainedRecord' });

const requestSummarySchema = z
  .object({
    id: idSchema,
    /** Null once the request is completed. */
    requester: z.object({ name: z.string(), role: roleSchema }).nullable(),
    requestDate: dateSchema,
    dueDate: dateSchema,
    daysLeft: z.int(),
    completionDate: dateSchema.nullable(),
    retainedRecords: z.array(retainedRecordSchema),
  })
  .meta({ id: 'DeletionRequestSummary' });
export type RequestSummary = z.output<typeof requestSummarySchema>;

export const requestListSchema = createListSchema(requestSummarySchema);

const requesterChildSchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    lastName: z.string(),
    hasOtherGuardian: z.boolean(),
    isErasable: z.boolean(),
    /** Whether the job covers the child if no principal completes the request. */
    isErasedByDefault: z.boolean(),
  })
  .meta({ id: 'RequesterChild' });
export type RequesterChild = z.output<typeof requesterChildSchema>;

export const requestSchema = requestSummarySchema
  .extend({ children: z.array(requesterChildSchema) })
  .meta({ id: 'DeletionRequest' });
export type DeletionRequest = z.output<typeof requestSchema>;

export const completionSchema = z.object({ childIds: z.array(idSchema).max(100) });
