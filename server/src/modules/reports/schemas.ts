import { z } from 'zod';

import { cursorSchema } from '../../db/pagination.ts';
import { createTextSchema, idSchema, instantSchema, languageSchema } from '../../http/schemas.ts';
import { REPORT_STATUSES } from '../../lib/enums.ts';
import { REPORT_ACTIONS } from './state-machine.ts';

export const reportParamsSchema = z.object({ reportId: idSchema });
export const pageParamsSchema = reportParamsSchema.extend({ pageNumber: z.coerce.number().int().min(1) });
export const pdfQuerySchema = z.object({ language: languageSchema.optional() });

/** `minorVersion=0` selects the PDF as it was approved, before a guardian signed it. */
export const pdfDownloadQuerySchema = pdfQuerySchema.extend({
  minorVersion: z.coerce.number().int().min(0).optional(),
});

export const reportFilterSchema = z.object({
  childId: idSchema.optional(),
  version: z.enum(['latest', 'published']).optional(),
  cursor: cursorSchema,
});
export type ReportFilter = z.output<typeof reportFilterSchema>;

export const reportStatusSchema = z.enum(REPORT_STATUSES).meta({ id: 'ReportStatus' });

/** The fields that every report type shares. */
export const reportSchema = z
  .object({
    id: idSchema,
    childId: idSchema,
    childName: z.string(),
    authorName: z.string(),
    status: reportStatusSchema,
    version: z.int(),
    isSuperseded: z.boolean(),
    isUnread: z.boolean(),
    returnReason: z.string().nullable(),
    submittedAt: instantSchema.nullable(),
    approvedAt: instantSchema.nullable(),
    allowedActions: z.array(z.enum(REPORT_ACTIONS)),
  })
  .meta({ id: 'Report' });

export const reportDocumentSchema = reportSchema
  .extend({
    title: z.string(),
    fileName: z.string(),
    language: languageSchema,
    pageUrls: z.array(z.string()),
    /** Whether the app offers to print and share the PDF. */
    isExportable: z.boolean(),
  })
  .meta({ id: 'ReportDocument' });
export type ReportDocument = z.output<typeof reportDocumentSchema>;

export const submissionSchema = z
  .object({ isMissingTranslationConfirmed: z.boolean().optional() })
  .meta({ id: 'Submission' });
export type Submission = z.output<typeof submissionSchema>;

export const returnSchema = z.object({ reason: createTextSchema(1000).min(1, 'required') });

export const batchSchema = z.object({ reportIds: z.array(idSchema).min(1).max(100) });

export const batchResultSchema = z
  .object({ completedIds: z.array(idSchema), skippedIds: z.array(idSchema) })
  .meta({ id: 'BatchResult' });
export type BatchResult = z.output<typeof batchResultSchema>;

export const transitionResultSchema = z
  .object({ id: idSchema, status: reportStatusSchema, version: z.int() })
  .meta({ id: 'TransitionResult' });
