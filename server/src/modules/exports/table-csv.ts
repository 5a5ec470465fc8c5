import type { Database } from '../../db/connection.ts';
import { BYTE_ORDER_MARK, type CsvCell, formatCsvRows } from '../../lib/csv.ts';
import { formatSchoolInstant } from '../../lib/school-time.ts';
import { selectRowBatches } from './queries.ts';
import type { TableSelection } from './table-selection.ts';

/** The names of the children and users whom the reader may know, by id. */
export type NamesById = Map<string, string>;

const NAME_COLUMNS = [
  { header: 'childName', idColumnName: 'childId' },
  { header: 'userName', idColumnName: 'userId' },
];

function formatCell(value: unknown): CsvCell {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return value instanceof Date ? formatSchoolInstant(value) : JSON.stringify(value);
}

/** A row about a child or a user starts with that person's name. */
export async function* generateTableCsv(
  database: Database,
  selection: TableSelection,
  namesById: NamesById,
): AsyncGenerator<string> {
  const columnNames = Object.keys(selection.columns);
  const nameColumns = NAME_COLUMNS.filter(({ idColumnName }) => columnNames.includes(idColumnName));
  yield BYTE_ORDER_MARK + formatCsvRows([[...nameColumns.map(({ header }) => header), ...columnNames]]);

  for await (const rows of selectRowBatches(database, selection)) {
    yield formatCsvRows(
      rows.map((row) => [
        ...nameColumns.map(({ idColumnName }) => namesById.get(String(row[idColumnName])) ?? null),
        ...columnNames.map((name) => formatCell(row[name])),
      ]),
    );
  }
}
