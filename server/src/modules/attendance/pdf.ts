import { formatDate, getTranslator } from '../../i18n/translator.ts';
import { COLORS } from '../../lib/colors.ts';
import { ATTENDANCE_STATUSES } from '../../lib/enums.ts';
import { formatFullName } from '../../lib/names.ts';
import { drawDivider, drawPanel, drawSectionHeading } from '../../pdf/blocks.ts';
import { getContentWidth, PAGE_MARGIN, reserveHeight } from '../../pdf/page-frame.ts';
import { drawText, measureTextHeight } from '../../pdf/text.ts';
import { CELL_TYPES, type CellType } from './cell-types.ts';
import type { MonthlyRegister, MonthlyRow } from './monthly-register.ts';
import { computeRate, sumStatusCounts } from './rates.ts';
import type { StatusCounts } from './schemas.ts';

interface TableCell {
  text: string;
  color?: string;
  backgroundColor?: string;
}

interface TableRow {
  label: string;
  days: TableCell[];
  totals: string[];
}

const NAME_WIDTH = 140;
const TOTAL_WIDTH = 28;
const ROW_PADDING = 1.5;
const SIGNATURE_HEIGHT = 46;
const SIGNATURE_GAP = 24;

const CELL_COLORS: Record<CellType, Omit<TableCell, 'text'>> = {
  present: { color: COLORS.success },
  late: { color: COLORS.warning, backgroundColor: COLORS.warningContainer },
  absent: { color: COLORS.error, backgroundColor: COLORS.errorContainer },
  automatic: { color: COLORS.error, backgroundColor: COLORS.errorContainer },
  closed: { color: COLORS.neutral, backgroundColor: COLORS.neutralContainer },
  notEnrolled: { color: COLORS.neutral },
};

function formatTotals(counts: StatusCounts): string[] {
  const rate = computeRate(counts);
  return [...ATTENDANCE_STATUSES.map((status) => String(counts[status])), rate === null ? '' : String(rate)];
}

function buildHeaderRow({ dates, language }: MonthlyRegister): TableRow {
  const t = getTranslator(language);
  return {
    label: `\n${t('attendance.child')}`,
    days: dates.map((date) => ({
      text: `${formatDate(date, 'EEEEE', language)}\n${formatDate(date, 'd', language)}`,
      color: COLORS.neutral,
    })),
    totals: [...ATTENDANCE_STATUSES.map((status) => t(`attendance.codes.${status}`)), '%'].map((text) => `\n${text}`),
  };
}

function buildBodyRows({ dates, language }: MonthlyRegister, rows: MonthlyRow[]): TableRow[] {
  const t = getTranslator(language);
  const codes = t('attendance.codes', { returnObjects: true });
  const childRows = rows.map(({ child, cells, counts }) => ({
    label: formatFullName(child),
    days: cells.map((cell) => (cell ? { ...CELL_COLORS[cell], text: codes[cell] } : { text: '' })),
    totals: formatTotals(counts),
  }));
  const dailyTotals = dates.map((_date, index) => {
    const attendedCount = rows.filter(({ cells }) => cells[index] === 'present' || cells[index] === 'late').length;
    return { text: attendedCount > 0 ? String(attendedCount) : '', backgroundColor: COLORS.primaryContainer };
  });
  const totals = formatTotals(sumStatusCounts(rows.map((row) => row.counts)));
  return [...childRows, { label: t('attendance.attendedTotal'), days: dailyTotals, totals }];
}

function buildLegend({ closedDays, language }: MonthlyRegister): string {
  const t = getTranslator(language);
  const codes = CELL_TYPES.map((type) => `${t(`attendance.codes.${type}`)} = ${t(`attendance.cells.${type}`)}`);
  const closureNames = new Set(closedDays.flatMap((day) => day.name ?? []));
  const closures = Array.from(closureNames, (name) => {
    const dayNumbers = closedDays.filter((day) => day.name === name).map((day) => formatDate(day.date, 'd', language));
    return `${name}: ${dayNumbers.join(', ')}`;
  });
  return [codes.join(' · '), closures.join(' · ')].join('\n').trim();
}

function measureRowHeight(document: PDFKit.PDFDocument, row: TableRow): number {
  return measureTextHeight(document, row.label, 'caption', NAME_WIDTH);
}

function drawRow(document: PDFKit.PDFDocument, row: TableRow): void {
  const { y } = document;
  const height = measureRowHeight(document, row);
  const dayWidth = (getContentWidth(document) - NAME_WIDTH - row.totals.length * TOTAL_WIDTH) / row.days.length;
  const cells: (TableCell & { width: number })[] = [
    ...row.days.map((cell) => ({ ...cell, width: dayWidth })),
    ...row.totals.map((text) => ({ text, width: TOTAL_WIDTH })),
  ];
  drawText(document, row.label, 'caption', {
    x: PAGE_MARGIN,
    y: y + ROW_PADDING,
    width: NAME_WIDTH,
    color: COLORS.text,
  });
  let x = PAGE_MARGIN + NAME_WIDTH;
  for (const { text, width, color = COLORS.text, backgroundColor = COLORS.surface } of cells) {
    document.rect(x, y, width, height).lineWidth(0.5).fillAndStroke(backgroundColor, COLORS.divider);
    if (text) drawText(document, text, 'caption', { x, y: y + ROW_PADDING, width, color, align: 'center' });
    x += width;
  }
  drawDivider(document, y + height);
  document.y = y + height;
}

function drawSignatureLines(document: PDFKit.PDFDocument, { language }: MonthlyRegister): void {
  const t = getTranslator(language);
  const labels = [t('attendance.principalName'), t('attendance.signature'), t('attendance.date')];
  const width = (getContentWidth(document) - SIGNATURE_GAP * (labels.length - 1)) / labels.length;
  const y = reserveHeight(document, SIGNATURE_HEIGHT) + 28;
  labels.forEach((label, index) => {
    const x = PAGE_MARGIN + index * (width + SIGNATURE_GAP);
    document.rect(x, y, width, 0.5).fill(COLORS.neutral);
    drawText(document, label, 'caption', { x, y: y + 3, width });
  });
}

/** Repeats the heading on each page, and keeps the totals row on the page that is signed. */
function drawClass(
  document: PDFKit.PDFDocument,
  register: MonthlyRegister,
  { name, rows }: MonthlyRegister['classes'][number],
): void {
  const width = getContentWidth(document);
  const legend = buildLegend(register);
  const legendGap = 6;
  const closingHeight = legendGap + measureTextHeight(document, legend, 'caption', width) + SIGNATURE_HEIGHT;
  const bodyRows = buildBodyRows(register, rows);
  bodyRows.forEach((row, index) => {
    const requiredHeight = measureRowHeight(document, row) + (index === bodyRows.length - 1 ? closingHeight : 0);
    const isPageFull = document.y + requiredHeight >= document.page.maxY();
    if (isPageFull) document.addPage();
    if (isPageFull || index === 0) {
      drawSectionHeading(document, name);
      drawRow(document, buildHeaderRow(register));
    }
    drawRow(document, row);
  });
  drawText(document, legend, 'caption', { x: PAGE_MARGIN, y: document.y + legendGap, width });
  drawSignatureLines(document, register);
}

export function drawMonthlyRegister(document: PDFKit.PDFDocument, register: MonthlyRegister): void {
  if (register.classes.length === 0) {
    const text = getTranslator(register.language)('attendance.noChildren');
    drawPanel(document, COLORS.neutralContainer, [{ text, style: 'body' }]);
  }
  register.classes.forEach((schoolClass, index) => {
    if (index > 0) document.addPage();
    drawClass(document, register, schoolClass);
  });
}
