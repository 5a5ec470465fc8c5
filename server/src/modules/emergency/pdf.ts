import { drawDivider } from '../../pdf/blocks.ts';
import { getContentWidth, PAGE_MARGIN, reserveHeight } from '../../pdf/page-frame.ts';
import { drawText, measureTextHeight } from '../../pdf/text.ts';
import type { EmergencyListRow, EmergencyPdfContent } from './pdf-content.ts';

const NAME_WIDTH = 125;
const COLUMN_GAP = 12;
const ROW_PADDING = 7;

function drawChildRow(document: PDFKit.PDFDocument, { name, lines }: EmergencyListRow): void {
  const box = { x: PAGE_MARGIN + NAME_WIDTH + COLUMN_GAP, width: getContentWidth(document) - NAME_WIDTH - COLUMN_GAP };
  const nameHeight = measureTextHeight(document, name, 'label', NAME_WIDTH);
  const linesHeight = lines.reduce(
    (sum, { text, style }) => sum + measureTextHeight(document, text, style, box.width),
    0,
  );
  const top = reserveHeight(document, Math.max(nameHeight, linesHeight) + 2 * ROW_PADDING);

  drawDivider(document, top);
  drawText(document, name, 'label', { x: PAGE_MARGIN, y: top + ROW_PADDING, width: NAME_WIDTH });
  document.y = top + ROW_PADDING;
  for (const { text, style, color } of lines) drawText(document, text, style, { ...box, y: document.y, color });
  document.y += Math.max(0, nameHeight - linesHeight) + ROW_PADDING / 2;
}

export function drawEmergencyList(document: PDFKit.PDFDocument, { rows, emptyText }: EmergencyPdfContent): void {
  if (rows.length === 0) {
    drawText(document, emptyText, 'secondary', {
      x: PAGE_MARGIN,
      y: document.y,
      width: getContentWidth(document),
    });
  }
  for (const row of rows) drawChildRow(document, row);
}
