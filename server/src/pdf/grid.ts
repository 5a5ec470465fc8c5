import { getContentWidth, PAGE_MARGIN, reserveHeight } from './page-frame.ts';

const COLUMN_GAP = 18;
const ROW_GAP = 6;

export interface Cell {
  x: number;
  y: number;
  width: number;
}

/**
 * Draws `items` in rows of equally wide cells. A row starts on a new page unless `getHeight` of each of its items fits.
 * `drawCell` must leave `document.y` below what it drew.
 */
export function drawGrid<Item>(
  document: PDFKit.PDFDocument,
  items: readonly Item[],
  { columnCount, getHeight }: { columnCount: number; getHeight: (item: Item) => number },
  drawCell: (item: Item, cell: Cell) => void,
): void {
  const width = (getContentWidth(document) + COLUMN_GAP) / columnCount - COLUMN_GAP;
  for (let index = 0; index < items.length; index += columnCount) {
    const rowItems = items.slice(index, index + columnCount);
    const y = reserveHeight(document, Math.max(...rowItems.map(getHeight)) + ROW_GAP) + ROW_GAP;
    let bottom = y;
    rowItems.forEach((item, columnIndex) => {
      drawCell(item, { x: PAGE_MARGIN + columnIndex * (width + COLUMN_GAP), y, width });
      bottom = Math.max(bottom, document.y);
    });
    document.y = bottom;
  }
}
