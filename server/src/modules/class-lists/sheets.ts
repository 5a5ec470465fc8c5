import { zipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';

import { ApiError } from '../../http/errors.ts';
import { unescapeCsvCell } from '../../lib/csv.ts';
import { MAX_COLUMN_COUNT } from './schemas.ts';
import { unpackWorkbookWithinLimits, type WorkbookEntry } from './workbook-limits.ts';

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** The rows that are not empty, with trimmed cells. */
  rows: SheetRow[];
}

/** Far above the row limit, because a spreadsheet also saves its formatted empty rows. */
const MAX_CSV_LINE_COUNT = 20_000;

function createSheet(name: string, grid: string[][]): Sheet {
  if (grid.some((cells) => cells.length > MAX_COLUMN_COUNT)) {
    throw new ApiError('IMPORT_TOO_LARGE', `A row exceeds maxColumnCount=${MAX_COLUMN_COUNT}`);
  }
  const rows = grid.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.map((cell) => unescapeCsvCell(cell.trim())),
  }));
  return { name, rows: rows.filter(({ cells }) => cells.some(Boolean)) };
}

/** read-excel-file returns a cell of the error type (`t="e"`) as empty. Typed as a string, it keeps its `#REF!`. */
function packWithErrorsAsText(entries: WorkbookEntry[]): Buffer {
  const files = entries.map(({ path, xml }) => [path, Buffer.from(xml.replaceAll(' t="e"', ' t="str"'))] as const);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}

async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  const workbook = packWithErrorsAsText(unpackWorkbookWithinLimits(file));
  return (await readXlsxFile(workbook)).map(({ sheet, data }) =>
    createSheet(
      sheet,
      data.map((cells) =>
        cells.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))),
      ),
    ),
  );
}

function readCsv(file: Buffer): Sheet {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(file).replace(/\r\n?/g, '\n');
  // Papa Parse finds the delimiter only if it skips empty rows, and row numbers need them.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter, preview: MAX_CSV_LINE_COUNT });
  if (meta.truncated) throw new ApiError('IMPORT_TOO_LARGE', `file exceeds maxLineCount=${MAX_CSV_LINE_COUNT}`);
  const [quoteError] = errors;
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new ApiError('IMPORT_QUOTE_INVALID', `${quoteError.message} at rowNumber=${rowNumber}`, { rowNumber });
  }
  return createSheet('', data);
}

/** Returns the sheets that are not empty. A CSV file is one sheet without a name. */
export async function readSheets(file: Buffer): Promise<Sheet[]> {
  try {
    const isWorkbook = (await fileTypeFromBuffer(file))?.ext === 'xlsx';
    const sheets = isWorkbook ? await readWorkbook(file) : [readCsv(file)];
    return sheets.filter(({ rows }) => rows.length > 0);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('IMPORT_UNREADABLE', `file is neither UTF-8 text nor a valid XLSX workbook: ${String(error)}`);
  }
}
