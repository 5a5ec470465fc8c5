import { Unzip, UnzipInflate } from 'fflate';

import { ApiError } from '../../http/errors.ts';
import { MAX_FILE_BYTES } from './schemas.ts';

/** Deflate expands at most about 1,000 times, so the limit is checked at least once per 4 MB of output. */
const CHUNK_BYTES = 4096;

const MAX_GRID_CELL_COUNT = 5_000_000;

const ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>/]*(\/?)/g;

export interface WorkbookEntry {
  path: string;
  xml: string;
}

/** Stops as soon as the declared or actual size of the entries exceeds the limit. */
function unpackEntries(file: Buffer): WorkbookEntry[] {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let declaredBytes = 0;
  let unpackedBytes = 0;
  const archive = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    chunksByPath.set(entry.name, chunks);
    declaredBytes += entry.originalSize ?? 0;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
      unpackedBytes += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    archive.push(file.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= file.length);
    if (Math.max(declaredBytes, unpackedBytes) > MAX_FILE_BYTES) {
      throw new ApiError('IMPORT_TOO_LARGE', `The unpacked file exceeds maxBytes=${MAX_FILE_BYTES}`);
    }
  }
  return [...chunksByPath].map(([path, chunks]) => ({ path, xml: Buffer.concat(chunks).toString() }));
}

/** An upper bound of what read-excel-file allocates: every row, and every cell up to the last one with a value. */
function countGridCells(xml: string): number {
  let rowCount = 0;
  let filledRowCount = 0;
  let columnCount = 0;
  for (const [, letters, digits, selfClosingSlash] of xml.matchAll(ADDRESS_PATTERN)) {
    rowCount = Math.max(rowCount, Number(digits));
    if (letters && !selfClosingSlash) {
      filledRowCount = Math.max(filledRowCount, Number(digits));
      columnCount = Math.max(columnCount, 26 ** letters.length);
    }
  }
  return rowCount + filledRowCount * columnCount;
}

/** A small XLSX file can exhaust memory by its compression ratio, or by one value in a distant cell. */
export function unpackWorkbookWithinLimits(file: Buffer): WorkbookEntry[] {
  const entries = unpackEntries(file);
  const cellCount = entries.reduce((sum, { xml }) => sum + countGridCells(xml), 0);
  if (cellCount > MAX_GRID_CELL_COUNT) {
    throw new ApiError('IMPORT_TOO_LARGE', `cellCount=${cellCount} exceeds limit=${MAX_GRID_CELL_COUNT}`);
  }
  return entries;
}
