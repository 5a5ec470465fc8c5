import { COLORS } from '../lib/colors.ts';
import { convertToPrintableText, loadSharedFont } from './fonts.ts';

const FONTS = {
  regular: loadSharedFont('Inter-Regular'),
  semiBold: loadSharedFont('Inter-SemiBold'),
  bold: loadSharedFont('Inter-Bold'),
};

const TEXT_STYLES = {
  title: { font: FONTS.bold, size: 24, color: COLORS.text },
  heading: { font: FONTS.semiBold, size: 15, color: COLORS.text },
  subheading: { font: FONTS.semiBold, size: 13, color: COLORS.text },
  label: { font: FONTS.semiBold, size: 10, color: COLORS.text },
  body: { font: FONTS.regular, size: 11, color: COLORS.text },
  secondary: { font: FONTS.regular, size: 11, color: COLORS.neutral },
  caption: { font: FONTS.regular, size: 9, color: COLORS.neutral },
};

const LINE_GAP = 3;

export type TextStyle = keyof typeof TEXT_STYLES;

interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'center' | 'right';
  color?: string;
}

function selectStyle(document: PDFKit.PDFDocument, style: TextStyle): PDFKit.PDFDocument {
  return document.font(TEXT_STYLES[style].font).fontSize(TEXT_STYLES[style].size);
}

export function measureTextHeight(document: PDFKit.PDFDocument, text: string, style: TextStyle, width: number): number {
  return selectStyle(document, style).heightOfString(convertToPrintableText(text), { width, lineGap: LINE_GAP });
}

export function measureTextWidth(document: PDFKit.PDFDocument, text: string, style: TextStyle): number {
  return selectStyle(document, style).widthOfString(convertToPrintableText(text));
}

/** Wraps within `width`, continues on a new page if needed, and leaves `document.y` below the last line. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  { x, y, width, align, color }: TextBox,
): void {
  selectStyle(document, style)
    .fillColor(color ?? TEXT_STYLES[style].color)
    .text(convertToPrintableText(text), x, y, { width, align, lineGap: LINE_GAP });
}
