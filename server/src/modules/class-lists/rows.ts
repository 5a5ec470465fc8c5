import { z } from 'zod';

import { FieldError } from '../../http/errors.ts';
import { emailSchema, idNumberSchema, nameSchema, phoneSchema } from '../../http/schemas.ts';
import type { AgeBand, Language } from '../../lib/enums.ts';
import { getYearOfDate } from '../../lib/school-time.ts';
import { resolveEnrolment } from '../children/enrolment.ts';
import { newChildSchema } from '../children/schemas.ts';
import { parseAgeBand } from './age-bands.ts';
import { type DateOrder, inferDateOrder, parseDateCell } from './dates.ts';
import { type RowIssue, RowReader } from './row-reader.ts';
import {
  GUARDIAN_FIELDS,
  type GuardianFields,
  importFieldSchema,
  issueCodeSchema,
  REQUIRED_FIELDS,
} from './schemas.ts';
import { findColumn, type Table } from './table.ts';

export interface ParsedGuardian {
  name: string;
  email: string;
  phone: string | null;
  fields: GuardianFields;
}

/** A value is null if its cell is empty or invalid. */
export interface ParsedRow {
  rowNumber: number;
  firstName: string;
  lastName: string;
  dateOfBirth: string | null;
  className: string | null;
  ageBand: AgeBand | null;
  language: Language | null;
  idNumber: string | null;
  allergies: string | null;
  medicalAid: string | null;
  enrolmentDate: string | null;
  guardians: ParsedGuardian[];
  errors: RowIssue[];
  warnings: RowIssue[];
}

type DateField = 'dateOfBirth' | 'enrolmentDate';

interface DateContext {
  today: string;
  orders: Record<DateField, DateOrder>;
}

/** An earlier birth date is a typing error, or a parent's. */
const MAX_AGE_YEARS = 18;

/** Excel shows 13 digits as `2,20316E+12`, and saves that as `2203160000000` once the cell is reformatted. */
const ROUNDED_NUMBER_PATTERN = /^(\d([.,]\d+)?E\+?\d\d|\d{7}0{6})$/i;

/** A number that is too short for a passport, is near an ID number's 13 digits, or has a decimal part. */
const MALFORMED_NUMBER_PATTERN = /^(\d{1,5}|\d{10,12}|\d{14,}|\d+[.,][\d.,]+)$/;

const idNumberCellSchema = z
  .string()
  .overwrite((text) => text.replace(/^'|\s/g, ''))
  .refine((text) => !ROUNDED_NUMBER_PATTERN.test(text), 'id_number_rounded')
  .refine((text) => !MALFORMED_NUMBER_PATTERN.test(text), 'invalid_id_number')
  .pipe(idNumberSchema);

const fieldErrorsSchema = z.array(z.object({ path: importFieldSchema, code: issueCodeSchema.catch('invalid') }));

function readDate(reader: RowReader, field: DateField, { orders, today }: DateContext): string | null {
  const text = reader.getText(field);
  if (text === '') return null;
  const { date, error, warning } = parseDateCell(text, orders[field], today);
  if (error) reader.addError(field, error);
  if (warning) reader.addWarning(field, warning);
  return date ?? null;
}

function readDates(reader: RowReader, context: DateContext): Pick<ParsedRow, DateField> {
  const dateOfBirth = readDate(reader, 'dateOfBirth', context);
  const enrolmentDate = readDate(reader, 'enrolmentDate', context);
  if (!dateOfBirth) return { dateOfBirth, enrolmentDate };
  if (getYearOfDate(context.today) - getYearOfDate(dateOfBirth) > MAX_AGE_YEARS) {
    reader.addError('dateOfBirth', 'birth_date_too_early');
  }
  try {
    resolveEnrolment({ dateOfBirth, enrolmentDate: enrolmentDate ?? undefined }, context.today);
  } catch (error) {
    if (!(error instanceof FieldError)) throw error;
    for (const { path, code } of fieldErrorsSchema.parse(error.details?.fields)) reader.addError(path, code);
  }
  return { dateOfBirth, enrolmentDate };
}

function readIdNumber(reader: RowReader, dateOfBirth: string | null): string | null {
  const idNumber = reader.parseCell('idNumber', idNumberCellSchema);
  const expectedPrefix = dateOfBirth?.replaceAll('-', '').slice(2) ?? '';
  if (idNumber && /^\d{13}$/.test(idNumber) && !idNumber.startsWith(expectedPrefix)) {
    reader.addWarning('idNumber', 'id_number_mismatch');
  }
  return idNumber;
}

function readLanguage(reader: RowReader): Language | null {
  const text = reader.getText('language');
  if (text === '') return null;
  if (/^(a|afr?|afrikaans)\.?$/i.test(text)) return 'af';
  if (!/^(e|eng?|english|engels)\.?$/i.test(text)) reader.addWarning('language', 'unknown_language');
  return 'en';
}

function readAgeBand(reader: RowReader): AgeBand | null {
  const text = reader.getText('ageBand');
  if (text === '') return null;
  const ageBand = parseAgeBand(text);
  if (!ageBand) reader.addWarning('ageBand', 'unknown_age_band');
  return ageBand ?? null;
}

/** An account needs a name and an e-mail address. A child whose guardian lacks either is imported without them. */
function readGuardian(reader: RowReader, fields: GuardianFields): ParsedGuardian | null {
  if (Object.values(fields).every((field) => reader.getText(field) === '')) return null;
  const emptyField = [fields.email, fields.name].find((field) => reader.getText(field) === '');
  if (emptyField) {
    reader.addWarning(emptyField, 'guardian_incomplete');
    return null;
  }
  const name = reader.parseCell(fields.name, nameSchema);
  const email = reader.parseCell(fields.email, emailSchema);
  const phone = reader.parseCell(fields.phone, phoneSchema);
  return name && email ? { name, email, phone, fields } : null;
}

function parseRow(reader: RowReader, columnCount: number, context: DateContext): ParsedRow {
  const { row, errors, warnings } = reader;
  // An unquoted delimiter inside a cell moves every later cell into the wrong column.
  if (row.cells.slice(columnCount).some(Boolean)) errors.push({ code: 'extra_cells', field: null, value: '' });
  for (const field of REQUIRED_FIELDS) {
    if (reader.getText(field) === '') reader.addError(field, 'required');
  }
  const dates = readDates(reader, context);
  return {
    ...dates,
    rowNumber: row.rowNumber,
    firstName: reader.parseCell('firstName', nameSchema) ?? '',
    lastName: reader.parseCell('lastName', nameSchema) ?? '',
    className: reader.parseCell('className', nameSchema),
    ageBand: readAgeBand(reader),
    language: readLanguage(reader),
    idNumber: readIdNumber(reader, dates.dateOfBirth),
    allergies: reader.parseCell('allergies', newChildSchema.shape.allergies),
    medicalAid: reader.parseCell('medicalAid', newChildSchema.shape.medicalAid),
    guardians: GUARDIAN_FIELDS.flatMap((fields) => readGuardian(reader, fields) ?? []),
    errors,
    warnings,
  };
}

export function parseRows(table: Table, today: string): ParsedRow[] {
  const readers = table.rows.map((row) => new RowReader(table, row));
  const inferColumnOrder = (field: DateField): DateOrder =>
    inferDateOrder(
      findColumn(table, field)?.header ?? '',
      readers.map((reader) => reader.getText(field)),
    );
  const orders = { dateOfBirth: inferColumnOrder('dateOfBirth'), enrolmentDate: inferColumnOrder('enrolmentDate') };
  return readers.map((reader) => parseRow(reader, table.columnCount, { today, orders }));
}
