/** Returns the row of a statement that always produces one, such as `insert … returning`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected one row, received rowCount=0');
  return row;
}

const INSERT_BATCH_SIZE = 1000;

/** A statement takes at most 65,535 parameters. No rows give no batches, as Drizzle rejects an empty insert. */
export function splitIntoInsertBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / INSERT_BATCH_SIZE) }, (_batch, index) =>
    rows.slice(index * INSERT_BATCH_SIZE, (index + 1) * INSERT_BATCH_SIZE),
  );
}
