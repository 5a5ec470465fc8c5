import { z } from 'zod';

import {
  ageBandSchema,
  createListSchema,
  dateSchema,
  idSchema,
  languageSchema,
  nameSchema,
} from '../../http/schemas.ts';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 2000;
export const MAX_COLUMN_COUNT = 256;

/** In the order of the export's columns. */
export const importFieldSchema = z
  .enum([
    'firstName',
    'lastName',
    'dateOfBirth',
    'className',
    'ageBand',
    'language',
    'idNumber',
    'allergies',
    'medicalAid',
    'enrolmentDate',
    'guardianName',
    'guardianEmail',
    'guardianPhone',
    'secondGuardianName',
    'secondGuardianEmail',
    'secondGuardianPhone',
  ])
  .meta({ id: 'ImportField' });
export type ImportField = z.output<typeof importFieldSchema>;

export const REQUIRED_FIELDS: ImportField[] = ['firstName', 'lastName', 'dateOfBirth'];

export type GuardianFields = Record<'name' | 'email' | 'phone', ImportField>;

export const GUARDIAN_FIELDS: GuardianFields[] = [
  { name: 'guardianName', email: 'guardianEmail', phone: 'guardianPhone' },
  { name: 'secondGuardianName', email: 'secondGuardianEmail', phone: 'secondGuardianPhone' },
];

export const issueCodeSchema = z
  .enum([
    'birth_date_too_early',
    'date_ambiguous',
    'date_assumed_day_first',
    'date_before_birth',
    'date_impossible',
    'date_in_future',
    'date_month_first',
    'date_unreadable',
    'differs_from_earlier_row',
    'differs_from_record',
    'extra_cells',
    'formula_error',
    'guardian_deactivated',
    'guardian_incomplete',
    'guardian_name_differs',
    'id_number_in_use',
    'id_number_mismatch',
    'id_number_rounded',
    'invalid',
    'invalid_email',
    'invalid_id_number',
    'invalid_phone',
    'required',
    'too_long',
    'unknown_age_band',
    'unknown_language',
  ])
  .meta({ id: 'ImportIssueCode' });
export type IssueCode = z.output<typeof issueCodeSchema>;

const issueSchema = z
  .object({
    code: issueCodeSchema,
    /** Null for an issue of the whole row. */
    field: importFieldSchema.nullable(),
    /** The column's letter, or null if the file has no column for `field`. */
    column: z.string().nullable(),
    /** The text that the app's message quotes. */
    value: z.string(),
  })
  .meta({ id: 'ImportIssue' });
export type ImportIssue = z.output<typeof issueSchema>;

const columnMappingSchema = z.object({ index: z.int().min(0), field: importFieldSchema.nullable() });

function hasDistinctFields(columns: z.output<typeof columnMappingSchema>[]): boolean {
  const fields = columns.flatMap(({ field }) => field ?? []);
  return new Set(fields).size === fields.length;
}

const importOptionsSchema = z
  .object({
    /** Defaults to the first sheet that has the required columns. */
    sheetName: z.string(),
    /** Replaces the mapping that the headers give. */
    columns: z.array(columnMappingSchema).max(MAX_COLUMN_COUNT).refine(hasDistinctFields, 'A field has two columns'),
    /** The class of the rows that name none. */
    defaultClassName: nameSchema,
    newClasses: z.array(z.object({ name: nameSchema, ageBand: ageBandSchema })).max(MAX_ROW_COUNT),
    /** Imports the rows that fit the plan. Without it, a file that exceeds the limit is refused whole. */
    skipsRowsOverLimit: z.boolean(),
  })
  .partial()
  .meta({ id: 'ImportOptions' });
export type ImportOptions = z.output<typeof importOptionsSchema>;

function parseJsonPart(text: unknown, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    context.addIssue('Expected JSON');
    return z.NEVER;
  }
}

export const importRequestSchema = z.object({ options: z.preprocess(parseJsonPart, importOptionsSchema).optional() });

const columnSchema = columnMappingSchema
  .extend({ letter: z.string(), header: z.string(), sample: z.string() })
  .meta({ id: 'ImportColumn' });
export type ImportColumn = z.output<typeof columnSchema>;

const rowStatusSchema = z
  .enum(['new', 'invalid', 'over_limit', 'repeated', 'existing', 'archived'])
  .meta({ id: 'ImportRowStatus' });
export type RowStatus = z.output<typeof rowStatusSchema>;

const rowSchema = z
  .object({
    /** As a spreadsheet shows it: titles, the header and empty rows count. */
    rowNumber: z.int(),
    status: rowStatusSchema,
    firstName: z.string(),
    lastName: z.string(),
    dateOfBirth: dateSchema.nullable(),
    className: z.string(),
    language: languageSchema,
    allergies: z.string().nullable(),
    enrolmentDate: dateSchema,
    guardians: z.array(z.object({ name: z.string(), email: z.string(), phone: z.string().nullable() })),
    /** A row with an error is not imported. A warning does not prevent it. */
    errors: z.array(issueSchema),
    warnings: z.array(issueSchema),
  })
  .meta({ id: 'ImportRow' });

const importClassSchema = z
  .object({ name: z.string(), ageBand: ageBandSchema, year: z.int(), childCount: z.int() })
  .meta({ id: 'ImportClass' });
export type ImportClass = z.output<typeof importClassSchema>;

export const importPreviewSchema = z
  .object({
    /** Empty for a CSV file. */
    sheetName: z.string(),
    sheetNames: z.array(z.string()),
    columns: z.array(columnSchema),
    missingFields: z.array(importFieldSchema),
    /** Null if every new child's row names a class. */
    defaultClassName: z.string().nullable(),
    newClasses: z.array(importClassSchema),
    planLimit: z.object({ limit: z.int(), availableCount: z.int(), canUpgrade: z.boolean() }),
    rows: z.array(rowSchema),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const importResultSchema = z
  .object({ childCount: z.int(), classCount: z.int(), guardianCount: z.int(), skippedRowCount: z.int() })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.output<typeof importResultSchema>;

export const unsentInviteListSchema = createListSchema(
  z
    .object({ id: idSchema, name: z.string(), email: z.string(), childNames: z.array(z.string()) })
    .meta({ id: 'UnsentInvite' }),
);

/** Without `userIds`, every unsent invite is sent. */
export const inviteSelectionSchema = z.object({ userIds: z.array(idSchema).max(MAX_ROW_COUNT).optional() });

export const sentInvitesSchema = z.object({ sentCount: z.int() });
