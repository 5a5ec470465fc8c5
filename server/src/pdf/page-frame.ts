import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import { getTranslator } from '../i18n/translator.ts';
import { COLORS } from '../lib/colors.ts';
import type { Language } from '../lib/enums.ts';
import { drawIcon } from './icons.ts';
import { drawText } from './text.ts';

export const PAGE_MARGIN = 40;
const FOOTER_HEIGHT = 60;
const PAGE_NUMBER_WIDTH = 90;
const LOGO_SIZE = 44;
const LOGO_MAX_WIDTH = 120;

export interface PageFrame {
  language: Language;
  schoolName: string;
  logo?: Uint8Array;
  /** The document's title in a PDF reader. */
  title: string;
  /** The line under the school's name. */
  subtitle: string;
  footer: string;
  layout?: 'portrait' | 'landscape';
}

export interface RenderedPdf {
  content: Buffer;
  pageCount: number;
}

export function getContentWidth(document: PDFKit.PDFDocument): number {
  return document.page.width - 2 * PAGE_MARGIN;
}

export function getContentHeight(document: PDFKit.PDFDocument): number {
  return document.page.maxY() - PAGE_MARGIN;
}

/** Starts a new page unless `height` fits above the footer. Returns the y coordinate at which to draw. */
export function reserveHeight(document: PDFKit.PDFDocument, height: number): number {
  if (document.y + height >= document.page.maxY()) document.addPage();
  return document.y;
}

/** Returns the width drawn. */
async function drawLogo(document: PDFKit.PDFDocument, logo: Uint8Array | undefined): Promise<number> {
  if (!logo) {
    document.roundedRect(PAGE_MARGIN, PAGE_MARGIN, LOGO_SIZE, LOGO_SIZE, 13).fill(COLORS.warningContainer);
    drawIcon(document, 'sun', { x: PAGE_MARGIN + 11, y: PAGE_MARGIN + 11, size: 22, color: COLORS.warning });
    return LOGO_SIZE;
  }
  const { width, height } = await sharp(logo).metadata();
  const logoWidth = Math.min(LOGO_MAX_WIDTH, (LOGO_SIZE * width) / height);
  document.image(Buffer.from(logo), PAGE_MARGIN, PAGE_MARGIN, { fit: [logoWidth, LOGO_SIZE], valign: 'center' });
  return logoWidth;
}

async function drawHeader(document: PDFKit.PDFDocument, { logo, schoolName, subtitle }: PageFrame): Promise<void> {
  const indent = (await drawLogo(document, logo)) + 12;
  const box = { x: PAGE_MARGIN + indent, width: getContentWidth(document) - indent };
  drawText(document, schoolName, 'heading', { ...box, y: PAGE_MARGIN + 4 });
  drawText(document, subtitle, 'secondary', { ...box, y: document.y });
  document.y += 18;
}

function drawFooters(document: PDFKit.PDFDocument, { footer, language }: PageFrame, pageCount: number): void {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    document.switchToPage(pageNumber - 1);
    // pdfkit moves text that is below the bottom margin to a new page.
    document.page.margins.bottom = 0;
    const box = { x: PAGE_MARGIN, y: document.page.height - PAGE_MARGIN, width: getContentWidth(document) };
    drawText(document, footer, 'caption', { ...box, width: box.width - PAGE_NUMBER_WIDTH });
    drawText(document, getTranslator(language)('pdf.pageNumber', { pageNumber, pageCount }), 'caption', {
      ...box,
      align: 'right',
    });
  }
}

/** Renders an A4 document with the school's header on the first page and a footer on every page. */
export async function renderPageFrame(
  frame: PageFrame,
  drawBody: (document: PDFKit.PDFDocument) => void,
): Promise<RenderedPdf> {
  const document = new PDFDocument({
    size: 'A4',
    layout: frame.layout,
    margins: { top: PAGE_MARGIN, left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: FOOTER_HEIGHT },
    bufferPages: true,
    lang: frame.language,
    displayTitle: true,
    info: { Title: frame.title, Author: frame.schoolName, Creator: 'Dassie' },
  });
  await drawHeader(document, frame);
  drawBody(document);
  const pageCount = document.bufferedPageRange().count;
  drawFooters(document, frame, pageCount);
  document.end();
  return { content: await buffer(document), pageCount };
}
