import { readFileSync } from 'node:fs';

import Papa from 'papaparse';
import type { z } from 'zod';

export const SKILL_DATA_DIRECTORY = new URL('../../../data/skills/', import.meta.url);

/** Reads a file with a header row and `|` between its columns. */
export function readDataFile<Schema extends z.ZodType>(relativePath: string, rowSchema: Schema): z.output<Schema>[] {
  const text = readFileSync(new URL(relativePath, SKILL_DATA_DIRECTORY), 'utf8');
  return Papa.parse(text, { header: true, delimiter: '|', skipEmptyLines: true }).data.map((row) =>
    rowSchema.parse(row),
  );
}

/** The id of a bundled skill or template. It depends only on `number`, so it is the same in every database. */
export function buildBundledId(number: number): string {
  return `da551e00-0000-8000-8000-${String(number).padStart(12, '0')}`;
}
