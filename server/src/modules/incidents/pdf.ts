import { getTranslator } from '../../i18n/translator.ts';
import { COLORS } from '../../lib/colors.ts';
import { BLOCK_GAP, drawLabelledRow, drawPanel, drawSectionHeading } from '../../pdf/blocks.ts';
import { getContentWidth, PAGE_MARGIN, reserveHeight } from '../../pdf/page-frame.ts';
import { drawText } from '../../pdf/text.ts';
import type { PdfImages } from '../reports/report-definition.ts';
import { BODY_MAP_HEIGHT, drawBodyMap } from './pdf-body-map.ts';
import type { IncidentPdfContent } from './pdf-content.ts';
import { drawPhotos, drawSignatures, PHOTO_ROW_HEIGHT, SIGNATURE_ROW_HEIGHT } from './pdf-images.ts';

/** The drawing that precedes a section's rows. */
interface Figure {
  height: number;
  draw: () => void;
}

const LABEL_WIDTH = 200;
const HEADING_HEIGHT = 30;

function findFigure(
  document: PDFKit.PDFDocument,
  sectionKey: string,
  { bodyPoints, photos, signatures, language }: IncidentPdfContent,
  images: PdfImages,
): Figure | undefined {
  if (sectionKey === 'injuries' && bodyPoints.length > 0) {
    return { height: BODY_MAP_HEIGHT, draw: () => drawBodyMap(document, bodyPoints, language) };
  }
  if (sectionKey === 'evidence' && photos.length > 0) {
    return { height: PHOTO_ROW_HEIGHT, draw: () => drawPhotos(document, photos, images) };
  }
  if (sectionKey === 'signatures') {
    return { height: SIGNATURE_ROW_HEIGHT, draw: () => drawSignatures(document, signatures, images, language) };
  }
  return undefined;
}

export function drawNote(document: PDFKit.PDFDocument, text: string): void {
  drawText(document, text, 'caption', { x: PAGE_MARGIN, y: document.y + 4, width: getContentWidth(document) });
}

export function drawIncidentPdf(document: PDFKit.PDFDocument, content: IncidentPdfContent, images: PdfImages): void {
  const t = getTranslator(content.language);
  drawPanel(document, COLORS.primaryContainer, [
    { text: content.childName, style: 'title' },
    { text: content.details, style: 'secondary' },
  ]);
  if (content.isAbuseSuspected) {
    drawPanel(document, COLORS.errorContainer, [
      { text: t('incidents.restrictedTitle'), style: 'subheading' },
      { text: t('incidents.restrictedMessage'), style: 'body' },
    ]);
  }
  content.sections.forEach(({ key, title, rows }, index) => {
    const figure = findFigure(document, key, content, images);
    if (figure) reserveHeight(document, HEADING_HEIGHT + figure.height);
    drawSectionHeading(document, `${index + 1}. ${title}`);
    figure?.draw();
    for (const row of rows) drawLabelledRow(document, row, LABEL_WIDTH);
    if (!figure && rows.length === 0) drawNote(document, t('incidents.nothingRecorded'));
    document.y += BLOCK_GAP;
  });
  drawNote(document, t('incidents.disclaimer'));
}
