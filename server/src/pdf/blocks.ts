import { COLORS } from '../lib/colors.ts';
import { drawIcon, type IconName } from './icons.ts';
import { getContentHeight, getContentWidth, PAGE_MARGIN, reserveHeight } from './page-frame.ts';
import { drawText, measureTextHeight, measureTextWidth, type TextStyle } from './text.ts';

export const BLOCK_GAP = 14;
export const TAG_HEIGHT = 19;
const PANEL_PADDING = 16;
const SECTION_MIN_HEIGHT = 80;
const ROW_PADDING = 5;
const ROW_MIN_HEIGHT = 60;
const TILE_HEIGHT = 62;
const TILE_GAP = 10;

export interface Tag {
  label: string;
  icon: IconName;
  color: string;
  backgroundColor: string;
}

/** Draws paragraphs on a rounded background. Text that is taller than a page flows across pages without one. */
export function drawPanel(
  document: PDFKit.PDFDocument,
  backgroundColor: string,
  paragraphs: { text: string; style: TextStyle }[],
): void {
  const width = getContentWidth(document) - 2 * PANEL_PADDING;
  const textHeight = paragraphs.reduce(
    (sum, { text, style }) => sum + measureTextHeight(document, text, style, width),
    0,
  );
  const height = textHeight + 2 * PANEL_PADDING;
  if (height < getContentHeight(document)) {
    document
      .roundedRect(PAGE_MARGIN, reserveHeight(document, height), getContentWidth(document), height, 14)
      .fill(backgroundColor);
  }
  document.y += PANEL_PADDING;
  for (const { text, style } of paragraphs) {
    drawText(document, text, style, { x: PAGE_MARGIN + PANEL_PADDING, y: document.y, width });
  }
  document.y += PANEL_PADDING + BLOCK_GAP;
}

/** Moves to a new page if the start of the section would not fit below its heading. */
export function drawSectionHeading(document: PDFKit.PDFDocument, title: string): void {
  const y = reserveHeight(document, SECTION_MIN_HEIGHT);
  drawText(document, title, 'subheading', {
    x: PAGE_MARGIN,
    y,
    width: getContentWidth(document),
    color: COLORS.primary,
  });
}

export function drawDivider(document: PDFKit.PDFDocument, y: number): void {
  document
    .moveTo(PAGE_MARGIN, y)
    .lineTo(PAGE_MARGIN + getContentWidth(document), y)
    .lineWidth(0.75)
    .stroke(COLORS.divider);
}

/** Draws a label and its text side by side, above a divider. A long text continues on the next page. */
export function drawLabelledRow(
  document: PDFKit.PDFDocument,
  { label, text }: { label: string; text: string },
  labelWidth: number,
): void {
  const top = reserveHeight(document, ROW_MIN_HEIGHT) + ROW_PADDING;
  const { page } = document;
  drawText(document, label, 'secondary', { x: PAGE_MARGIN, y: top, width: labelWidth - TILE_GAP });
  const labelBottom = document.y;
  drawText(document, text, 'body', {
    x: PAGE_MARGIN + labelWidth,
    y: top,
    width: getContentWidth(document) - labelWidth,
  });
  document.y = (document.page === page ? Math.max(labelBottom, document.y) : document.y) + ROW_PADDING / 2;
  drawDivider(document, document.y);
}

/** Draws one row of equally wide tiles, each with a figure above its label. */
export function drawFigureTiles(document: PDFKit.PDFDocument, tiles: { figure: string; label: string }[]): void {
  const y = reserveHeight(document, TILE_HEIGHT);
  const width = (getContentWidth(document) + TILE_GAP) / tiles.length - TILE_GAP;
  tiles.forEach(({ figure, label }, index) => {
    const x = PAGE_MARGIN + index * (width + TILE_GAP);
    document.roundedRect(x, y, width, TILE_HEIGHT, 14).fill(COLORS.neutralContainer);
    drawText(document, figure, 'heading', { x, y: y + 14, width, align: 'center' });
    drawText(document, label, 'caption', { x, y: y + 36, width, align: 'center' });
  });
  document.y = y + TILE_HEIGHT + BLOCK_GAP;
}

/** Draws `tag` against the right margin. */
export function drawTag(document: PDFKit.PDFDocument, { label, icon, color, backgroundColor }: Tag, y: number): void {
  const width = measureTextWidth(document, label, 'label') + 31;
  const x = PAGE_MARGIN + getContentWidth(document) - width;
  document.roundedRect(x, y, width, TAG_HEIGHT, TAG_HEIGHT / 2).fill(backgroundColor);
  drawIcon(document, icon, { x: x + 8, y: y + 4, size: 11, color });
  drawText(document, label, 'label', { x: x + 22, y: y + 3.4, width, color });
}
