import { getTranslator } from '../../i18n/translator.ts';
import { COLORS } from '../../lib/colors.ts';
import type { Language, Rating } from '../../lib/enums.ts';
import { BLOCK_GAP, drawDivider, drawPanel, drawSectionHeading, drawTag, type Tag } from '../../pdf/blocks.ts';
import { getContentWidth, PAGE_MARGIN, reserveHeight } from '../../pdf/page-frame.ts';
import { drawText, measureTextHeight } from '../../pdf/text.ts';
import type { PdfContent } from '../reports/report-definition.ts';
import type { AssessedArea } from './schemas.ts';

export interface HeadedText {
  heading: string;
  text: string;
}

export interface AssessmentPdfContent extends PdfContent {
  language: Language;
  childName: string;
  childDetails: string[];
  comment?: HeadedText;
  suggestions: HeadedText[];
  areas: AssessedArea[];
}

const RATING_TAGS: Record<Rating | 'not_observed', Omit<Tag, 'label'>> = {
  achieved: { icon: 'check', color: COLORS.success, backgroundColor: COLORS.successContainer },
  emerging: { icon: 'sprout', color: COLORS.warning, backgroundColor: COLORS.warningContainer },
  not_yet: { icon: 'circle', color: COLORS.neutral, backgroundColor: COLORS.neutralContainer },
  not_observed: { icon: 'minus', color: COLORS.neutral, backgroundColor: COLORS.surface },
};

const COLUMN_GAP = 24;
const BAR_HEIGHT = 8;
const BAR_ROW_HEIGHT = 37;
const COUNT_COLUMN_WIDTH = 98;
const TAG_COLUMN_WIDTH = 140;
const ROW_PADDING = 5;

function drawAreaBar(
  document: PDFKit.PDFDocument,
  { name, skills }: AssessedArea,
  language: Language,
  box: { x: number; y: number; width: number },
): void {
  const countRating = (rating: Rating): number => skills.filter((skill) => skill.rating === rating).length;
  const achievedCount = countRating('achieved');
  const countText = getTranslator(language)('assessments.achievedCount', { achievedCount, skillCount: skills.length });
  const barWidth = box.width - COUNT_COLUMN_WIDTH;
  drawText(document, name, 'label', box);
  drawText(document, countText, 'caption', { ...box, x: box.x + barWidth + 8, y: box.y + 15 });

  const barY = box.y + 17;
  const fillBar = (skillCount: number, color: string): void => {
    document.rect(box.x, barY, (barWidth * skillCount) / skills.length, BAR_HEIGHT).fill(color);
  };
  document
    .save()
    .roundedRect(box.x, barY, barWidth, BAR_HEIGHT, BAR_HEIGHT / 2)
    .clip();
  fillBar(skills.length, COLORS.divider);
  fillBar(achievedCount + countRating('emerging'), COLORS.highlight);
  fillBar(achievedCount, COLORS.success);
  document.restore();
}

function drawAreaSummary(document: PDFKit.PDFDocument, { areas, language }: AssessmentPdfContent): void {
  const width = (getContentWidth(document) - COLUMN_GAP) / 2;
  for (let index = 0; index < areas.length; index += 2) {
    const y = reserveHeight(document, BAR_ROW_HEIGHT);
    areas.slice(index, index + 2).forEach((area, columnIndex) => {
      drawAreaBar(document, area, language, { x: PAGE_MARGIN + columnIndex * (width + COLUMN_GAP), y, width });
    });
    document.y = y + BAR_ROW_HEIGHT;
  }
  document.y += 4;
}

function drawSkillRow(document: PDFKit.PDFDocument, skill: AssessedArea['skills'][number], language: Language): void {
  const width = getContentWidth(document) - TAG_COLUMN_WIDTH;
  // Collapsing line breaks bounds the row's height, so it always fits on one page.
  const note = skill.note?.replace(/\s+/g, ' ');
  const noteHeight = note ? measureTextHeight(document, note, 'caption', width) : 0;
  const height = measureTextHeight(document, skill.text, 'body', width) + noteHeight + 2 * ROW_PADDING;
  const y = reserveHeight(document, height);
  const rating = skill.rating ?? 'not_observed';

  drawText(document, skill.text, 'body', { x: PAGE_MARGIN, y: y + ROW_PADDING + 1, width });
  if (note) drawText(document, note, 'caption', { x: PAGE_MARGIN, y: document.y, width });
  drawTag(
    document,
    { ...RATING_TAGS[rating], label: getTranslator(language)(`assessments.ratings.${rating}`) },
    y + 4.5,
  );
  drawDivider(document, y + height);
  document.y = y + height;
}

function drawSuggestions(document: PDFKit.PDFDocument, { suggestions, language }: AssessmentPdfContent): void {
  const title = { text: getTranslator(language)('assessments.suggestions'), style: 'subheading' } as const;
  suggestions.forEach(({ heading, text }, index) => {
    drawPanel(document, COLORS.successContainer, [
      ...(index === 0 ? [title] : []),
      { text: heading, style: 'label' },
      { text, style: 'body' },
    ]);
  });
}

export function drawAssessmentPdf(document: PDFKit.PDFDocument, content: AssessmentPdfContent): void {
  const { childName, childDetails, comment, suggestions, areas, language } = content;
  drawPanel(document, COLORS.primaryContainer, [
    { text: childName, style: 'title' },
    { text: childDetails.join(' · '), style: 'secondary' },
  ]);
  drawAreaSummary(document, content);
  if (comment) {
    drawPanel(document, COLORS.highlightContainer, [
      { text: comment.heading, style: 'subheading' },
      { text: comment.text, style: 'body' },
    ]);
  }
  if (suggestions.length > 0) drawSuggestions(document, content);
  for (const area of areas) {
    drawSectionHeading(document, area.name);
    for (const skill of area.skills) drawSkillRow(document, skill, language);
    document.y += BLOCK_GAP;
  }
}
