import { COLORS } from '../../lib/colors.ts';
import { drawFigureTiles, drawLabelledRow, drawPanel, drawSectionHeading } from '../../pdf/blocks.ts';
import type { BabyPdfContent } from './pdf-content.ts';

const TIME_COLUMN_WIDTH = 100;

export function drawBabyPdf(document: PDFKit.PDFDocument, content: BabyPdfContent): void {
  drawPanel(document, COLORS.primaryContainer, [
    { text: content.childName, style: 'title' },
    { text: content.childDetails, style: 'secondary' },
  ]);
  drawFigureTiles(document, content.tiles);
  drawSectionHeading(document, content.timelineTitle);
  for (const row of content.timeline) drawLabelledRow(document, row, TIME_COLUMN_WIDTH);
}
