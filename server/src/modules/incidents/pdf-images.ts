import type { IncidentContent, IncidentSignature } from '../../db/tables/incidents.ts';
import { formatLongDate, getTranslator } from '../../i18n/translator.ts';
import { COLORS } from '../../lib/colors.ts';
import { type Language, SIGNERS } from '../../lib/enums.ts';
import { getSchoolDate, getSchoolTime } from '../../lib/school-time.ts';
import { type Cell, drawGrid } from '../../pdf/grid.ts';
import { drawText } from '../../pdf/text.ts';
import type { PdfImages } from '../reports/report-definition.ts';

const PHOTO_HEIGHT = 170;
const SIGNATURE_HEIGHT = 62;
const IMAGE_PADDING = 4;

/** Room for six lines of caption, or of name and date. */
const TEXT_HEIGHT = 88;

export const PHOTO_ROW_HEIGHT = PHOTO_HEIGHT + TEXT_HEIGHT;
export const SIGNATURE_ROW_HEIGHT = SIGNATURE_HEIGHT + TEXT_HEIGHT;

/** Draws a frame with the image fitted into it, and returns the box below it. */
function drawFramedImage(
  document: PDFKit.PDFDocument,
  image: Uint8Array | undefined,
  { x, y, width }: Cell,
  height: number,
): Cell {
  if (image) {
    document.image(Buffer.from(image), x + IMAGE_PADDING, y + IMAGE_PADDING, {
      fit: [width - 2 * IMAGE_PADDING, height - 2 * IMAGE_PADDING],
      align: 'center',
      valign: 'center',
    });
  }
  document.roundedRect(x, y, width, height, 8).lineWidth(1).stroke(COLORS.divider);
  return { x, y: y + height + IMAGE_PADDING, width };
}

export function drawPhotos(document: PDFKit.PDFDocument, photos: IncidentContent['photos'], images: PdfImages): void {
  drawGrid(document, photos, { columnCount: 2, getHeight: () => PHOTO_ROW_HEIGHT }, ({ mediaId, caption }, cell) => {
    const captionBox = drawFramedImage(document, images.get(mediaId), cell, PHOTO_HEIGHT);
    drawText(document, caption.replace(/\s+/g, ' '), 'caption', captionBox);
  });
}

function describeSignature({ name, signedAt }: IncidentSignature, language: Language): string {
  const instant = new Date(signedAt);
  return `${name.replace(/\s+/g, ' ')}\n${formatLongDate(getSchoolDate(instant), language)}, ${getSchoolTime(instant)}`;
}

export function drawSignatures(
  document: PDFKit.PDFDocument,
  signatures: IncidentSignature[],
  images: PdfImages,
  language: Language,
): void {
  const t = getTranslator(language);
  drawGrid(
    document,
    SIGNERS,
    { columnCount: SIGNERS.length, getHeight: () => SIGNATURE_ROW_HEIGHT },
    (signer, cell) => {
      const signature = signatures.find((candidate) => candidate.signer === signer);
      const textBox = drawFramedImage(document, signature && images.get(signature.mediaId), cell, SIGNATURE_HEIGHT);
      drawText(document, t(`incidentForm.fields.${signer}`), 'label', textBox);
      const description = signature ? describeSignature(signature, language) : t('incidents.notSigned');
      drawText(document, description, 'caption', { ...textBox, y: document.y });
    },
  );
}
