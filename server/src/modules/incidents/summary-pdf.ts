import { formatLongDate, formatMonth, getTranslator } from '../../i18n/translator.ts';
import { COLORS } from '../../lib/colors.ts';
import type { Language } from '../../lib/enums.ts';
import { BLOCK_GAP, drawFigureTiles, drawLabelledRow, drawPanel, drawSectionHeading } from '../../pdf/blocks.ts';
import { type Cell, drawGrid } from '../../pdf/grid.ts';
import { drawText } from '../../pdf/text.ts';
import { drawNote } from './pdf.ts';
import type { Breakdown, MonthlySummary } from './schemas.ts';

const TITLE_HEIGHT = 22;
const BAR_HEIGHT = 6;
const BAR_GAP = 8;
/** Allows for a label of two lines. */
const BAR_ROW_MAX_HEIGHT = 48;
const COUNT_WIDTH = 30;
const DATE_COLUMN_WIDTH = 160;

function drawBreakdown(document: PDFKit.PDFDocument, { title, rows }: Breakdown, totalCount: number, cell: Cell): void {
  const { x, width } = cell;
  drawText(document, title, 'subheading', { ...cell, color: COLORS.primary });
  document.y = cell.y + TITLE_HEIGHT;
  for (const { label, incidentCount } of rows) {
    const { y } = document;
    drawText(document, String(incidentCount), 'label', { x, y, width, align: 'right' });
    drawText(document, label, 'body', { x, y, width: width - COUNT_WIDTH });
    document.roundedRect(x, document.y, width, BAR_HEIGHT, BAR_HEIGHT / 2).fill(COLORS.divider);
    if (incidentCount > 0) {
      document
        .roundedRect(x, document.y, (width * incidentCount) / totalCount, BAR_HEIGHT, BAR_HEIGHT / 2)
        .fill(COLORS.primary);
    }
    document.y += BAR_HEIGHT + BAR_GAP;
  }
}

/** The PDF is meant to be passed on, so it never names the child of a restricted incident. */
function drawIncidentList(
  document: PDFKit.PDFDocument,
  { incidents, stages }: MonthlySummary,
  language: Language,
): void {
  const t = getTranslator(language);
  const listedIncidents = incidents.filter((incident) => !incident.isAbuseSuspected);
  drawSectionHeading(document, t('incidents.summary.incidentList'));
  for (const { date, time, childName, className, typeLabel, severity, stage } of listedIncidents) {
    const label = [date && formatLongDate(date, language), time].join(', ');
    const stageLabel = stages.find((candidate) => candidate.stage === stage)?.label;
    const details = [typeLabel, severity && t(`incidentForm.options.${severity}`), stageLabel].join(' · ');
    drawLabelledRow(document, { label, text: `${childName} · ${className}\n${details}` }, DATE_COLUMN_WIDTH);
  }
  if (listedIncidents.length < incidents.length) drawNote(document, t('incidents.summary.restrictedNote'));
}

export function drawSummaryPdf(document: PDFKit.PDFDocument, summary: MonthlySummary, language: Language): void {
  const { month, incidentCount, stages, breakdowns } = summary;
  drawPanel(document, COLORS.primaryContainer, [
    { text: formatMonth(month, language), style: 'title' },
    { text: getTranslator(language)('incidents.summary.incidentCount', { count: incidentCount }), style: 'secondary' },
  ]);
  if (incidentCount === 0) return;
  drawFigureTiles(
    document,
    stages.map((stage) => ({ figure: String(stage.incidentCount), label: stage.label })),
  );
  const getHeight = ({ rows }: Breakdown): number => TITLE_HEIGHT + rows.length * BAR_ROW_MAX_HEIGHT;
  drawGrid(document, breakdowns, { columnCount: 2, getHeight }, (breakdown, cell) =>
    drawBreakdown(document, breakdown, incidentCount, cell),
  );
  document.y += BLOCK_GAP;
  drawIncidentList(document, summary, language);
}
