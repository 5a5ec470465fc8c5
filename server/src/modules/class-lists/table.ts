import { ApiError, FieldError } from '../../http/errors.ts';
import { hasDateForm } from './dates.ts';
import { matchHeaders } from './headers.ts';
import { type ImportColumn, type ImportField, type ImportOptions, MAX_ROW_COUNT, REQUIRED_FIELDS } from './schemas.ts';
import { readSheets, type Sheet, type SheetRow } from './sheets.ts';

/** The children's rows of one sheet, and the field of each column. */
export interface Table {
  sheetName: string;
  sheetNames: string[];
  columns: ImportColumn[];
  /** Includes the empty columns, which `columns` omits. */
  columnCount: number;
  missingFields: ImportField[];
  rows: SheetRow[];
}

const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_EXCERPT_LENGTH = 60;

/** Shortens a cell's text for a response. An ID number is not repeated there. */
export function createExcerpt(text: string, field: ImportField | null): string {
  return field === 'idNumber' ? '' : text.slice(0, MAX_EXCERPT_LENGTH);
}

export function findColumn({ columns }: Table, field: ImportField): ImportColumn | undefined {
  return columns.find((column) => column.field === field);
}

function getColumnLetter(index: number): string {
  const prefix = index < 26 ? '' : getColumnLetter(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % 26));
}

function listMissingFields(fields: (ImportField | null)[]): ImportField[] {
  return REQUIRED_FIELDS.filter((field) => !fields.includes(field));
}

/**
 * The header is the row that names the most fields, at least two. If no row does, it is the first row that is wide
 * enough, unless that row has a date and so is a child's.
 */
function findHeaderRow({ rows }: Sheet): SheetRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const fieldCounts = candidates.map(({ cells }) => matchHeaders(cells).filter(Boolean).length);
  const maxFieldCount = Math.max(...fieldCounts);
  if (maxFieldCount >= 2) return candidates[fieldCounts.indexOf(maxFieldCount)];
  const firstWideRow = candidates.find(({ cells }) => cells.filter(Boolean).length >= REQUIRED_FIELDS.length);
  return firstWideRow?.cells.some(hasDateForm) ? undefined : firstWideRow;
}

function hasRequiredHeaders(sheet: Sheet): boolean {
  return listMissingFields(matchHeaders(findHeaderRow(sheet)?.cells ?? [])).length === 0;
}

function selectSheet(sheets: Sheet[], sheetName: string | undefined): Sheet {
  const [firstSheet] = sheets;
  if (!firstSheet) throw new ApiError('IMPORT_EMPTY', 'file has rowCount=0');
  if (sheetName === undefined) return sheets.find(hasRequiredHeaders) ?? firstSheet;
  const sheet = sheets.find(({ name }) => name === sheetName);
  if (!sheet) throw new FieldError('options.sheetName', 'invalid', `file has no rows in sheetName=${sheetName}`);
  return sheet;
}

/** A list that was laid out for printing repeats its header on each page. */
function listBodyRows({ rows }: Sheet, header: SheetRow | undefined): SheetRow[] {
  if (!header) return rows;
  const headerText = header.cells.join();
  return rows.filter(({ rowNumber, cells }) => rowNumber > header.rowNumber && cells.join() !== headerText);
}

export async function readTable(file: Buffer, options: ImportOptions): Promise<Table> {
  const sheets = await readSheets(file);
  const sheet = selectSheet(sheets, options.sheetName);
  const headerRow = findHeaderRow(sheet);
  const rows = listBodyRows(sheet, headerRow);
  if (rows.length === 0) throw new ApiError('IMPORT_EMPTY', 'file has rowCount=0 below its header');
  if (rows.length > MAX_ROW_COUNT) {
    throw new ApiError('IMPORT_TOO_LARGE', `rowCount=${rows.length} exceeds limit=${MAX_ROW_COUNT}`);
  }

  const headers = headerRow?.cells ?? Array<string>(Math.max(...rows.map(({ cells }) => cells.length))).fill('');
  const mappings = options.columns ?? matchHeaders(headers).map((field, index) => ({ index, field }));
  const columns = headers
    .map((header, index) => {
      const field = mappings.find((mapping) => mapping.index === index)?.field ?? null;
      const sample = createExcerpt(rows.find(({ cells }) => cells[index])?.cells[index] ?? '', field);
      return { index, field, letter: getColumnLetter(index), header: createExcerpt(header, null), sample };
    })
    .filter(({ field, header, sample }) => field !== null || header !== '' || sample !== '');
  return {
    sheetName: sheet.name,
    sheetNames: sheets.map(({ name }) => name),
    columns,
    columnCount: headers.length,
    missingFields: listMissingFields(columns.map(({ field }) => field)),
    rows,
  };
}
