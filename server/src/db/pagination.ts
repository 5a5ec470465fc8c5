import { z } from 'zod';

export const PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** A cursor is the `sequenceNumber` of the previous page's last row. */
export const cursorSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number)
  .optional();

/** Builds a page from rows selected in descending `sequenceNumber` order with a limit of `PAGE_SIZE + 1`. */
export function createPage<Row extends { sequenceNumber: number }>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? String(items.at(-1)?.sequenceNumber) : undefined };
}
