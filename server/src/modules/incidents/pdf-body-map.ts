import { getTranslator } from '../../i18n/translator.ts';
import { COLORS } from '../../lib/colors.ts';
import { BODY_VIEWS, type BodyView, type Language } from '../../lib/enums.ts';
import { drawLabelledRow } from '../../pdf/blocks.ts';
import { getContentWidth, PAGE_MARGIN } from '../../pdf/page-frame.ts';
import { drawText } from '../../pdf/text.ts';
import { BODY_FIGURE, SIDES_FROM_LEFT } from './body-map.ts';
import type { FormattedIncident } from './schemas.ts';

const FIGURE_SCALE = 0.6;
const FIGURE_WIDTH = BODY_FIGURE.width * FIGURE_SCALE;
const FIGURE_HEIGHT = BODY_FIGURE.height * FIGURE_SCALE;
const SIDE_LABEL_WIDTH = 44;
const MARKER_RADIUS = 7.5;
const LEGEND_LABEL_WIDTH = 200;

export const BODY_MAP_HEIGHT = FIGURE_HEIGHT + 32;

function drawFigure(document: PDFKit.PDFDocument, view: BodyView, x: number, y: number, language: Language): void {
  const t = getTranslator(language);
  document.save().translate(x, y).scale(FIGURE_SCALE).lineWidth(1.5).lineJoin('round').lineCap('round');
  for (const outline of BODY_FIGURE.outlines)
    document.path(outline).fillAndStroke(COLORS.primaryContainer, COLORS.neutral);
  document.path(BODY_FIGURE.details[view]).stroke(COLORS.neutral).restore();

  drawText(document, t(`incidents.views.${view}`), 'label', {
    x,
    y: y + FIGURE_HEIGHT + 4,
    width: FIGURE_WIDTH,
    align: 'center',
  });
  SIDES_FROM_LEFT[view].forEach((side, index) => {
    drawText(document, t(`incidents.sides.${side}`), 'caption', {
      x: index === 0 ? x - SIDE_LABEL_WIDTH : x + FIGURE_WIDTH,
      y: y + FIGURE_HEIGHT / 2,
      width: SIDE_LABEL_WIDTH,
      align: 'center',
    });
  });
}

function drawMarker(document: PDFKit.PDFDocument, pointNumber: number, x: number, y: number): void {
  document.circle(x, y, MARKER_RADIUS).fill(COLORS.error);
  drawText(document, String(pointNumber), 'label', {
    x: x - 2 * MARKER_RADIUS,
    y: y - 6,
    width: 4 * MARKER_RADIUS,
    align: 'center',
    color: COLORS.surface,
  });
}

/** Draws both views with their numbered points, and a row for each point. */
export function drawBodyMap(
  document: PDFKit.PDFDocument,
  points: FormattedIncident['bodyPoints'],
  language: Language,
): void {
  const top = document.y + 6;
  const columnWidth = getContentWidth(document) / BODY_VIEWS.length;
  BODY_VIEWS.forEach((view, viewIndex) => {
    const left = PAGE_MARGIN + (viewIndex + 0.5) * columnWidth - FIGURE_WIDTH / 2;
    drawFigure(document, view, left, top, language);
    points.forEach((point, index) => {
      if (point.view === view)
        drawMarker(document, index + 1, left + point.x * FIGURE_WIDTH, top + point.y * FIGURE_HEIGHT);
    });
  });
  document.y = top + BODY_MAP_HEIGHT - 6;
  points.forEach(({ label, note }, index) => {
    drawLabelledRow(document, { label: `${index + 1}. ${label}`, text: note }, LEGEND_LABEL_WIDTH);
  });
}
