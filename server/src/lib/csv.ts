import Papa from 'papaparse';

import type { FileResponse } from '../http/route-definition.ts';
import { buildFileName } from './names.ts';

export type CsvCell = string | number | null;

/** Without it, Excel reads UTF-8 as the system's legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Papa Parse's own pattern misses a formula that contains a line break. Text that already looks escaped is escaped
 * again, which makes the escape reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that `createCsvFile` adds. */
export function unescapeCsvCell(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** A string that a spreadsheet would evaluate gets a leading apostrophe. Pass a negative amount as a number. */
export function formatCsvRows(rows: CsvCell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function createCsvFile(title: string, rows: CsvCell[][]): FileResponse {
  return {
    content: Buffer.from(BYTE_ORDER_MARK + formatCsvRows(rows)),
    contentType: 'text/csv; charset=utf-8',
    fileName: buildFileName(title, 'csv'),
  };
}
