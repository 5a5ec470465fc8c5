import { COLORS } from '../../lib/colors.ts';
import { getContentWidth, PAGE_MARGIN } from '../../pdf/page-frame.ts';
import { drawText } from '../../pdf/text.ts';

/** The size of a bank card in points, which fits a standard badge holder. */
const CARD_WIDTH = 243;
const CARD_HEIGHT = 153;
/** Also the barcode's quiet zone. */
const CARD_PADDING = 18;
const BARCODE_HEIGHT = 56;
const CORNER_RADIUS = 9;

export interface Badge {
  schoolName: string;
  name: string;
  employeeNumber: string | null;
  barcodeImage: Uint8Array;
  instructions: string;
}

/** Names that need more lines than the card has make it taller. */
export function drawBadge(document: PDFKit.PDFDocument, badge: Badge): void {
  const top = document.y + CARD_PADDING;
  const box = { x: PAGE_MARGIN + CARD_PADDING, width: CARD_WIDTH - 2 * CARD_PADDING };
  drawText(document, badge.schoolName, 'label', { ...box, y: top + CARD_PADDING, color: COLORS.primary });
  drawText(document, badge.name, 'heading', { ...box, y: document.y });
  if (badge.employeeNumber) drawText(document, badge.employeeNumber, 'caption', { ...box, y: document.y });

  const barcodeTop = Math.max(document.y, top + CARD_HEIGHT - CARD_PADDING - BARCODE_HEIGHT);
  document.image(Buffer.from(badge.barcodeImage), box.x, barcodeTop, { width: box.width, height: BARCODE_HEIGHT });

  const bottom = barcodeTop + BARCODE_HEIGHT + CARD_PADDING;
  document
    .roundedRect(PAGE_MARGIN, top, CARD_WIDTH, bottom - top, CORNER_RADIUS)
    .lineWidth(0.5)
    .dash(3, {})
    .stroke(COLORS.neutral)
    .undash();
  drawText(document, badge.instructions, 'secondary', {
    x: PAGE_MARGIN,
    y: bottom + CARD_PADDING,
    width: getContentWidth(document),
  });
}
