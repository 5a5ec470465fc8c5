import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { formatLongDate, formatMonth, getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { buildFileName } from '../../lib/names.ts';
import { addMonthsToMonth, getMonthRange, getSchoolDate } from '../../lib/school-time.ts';
import { readLogo } from '../schools/logo.ts';
import { countByDimension, countByStage } from './breakdowns.ts';
import { presentIncident } from './presentation.ts';
import { selectReportedIncidentDates, selectReportedIncidents } from './queries.ts';
import type { IncidentSummary, MonthlySummary } from './schemas.ts';

const TREND_MONTH_COUNT = 6;

function formatTitle(month: string, language: Language): string {
  return `${getTranslator(language)('incidents.summary.title')} · ${formatMonth(month, language)}`;
}

function compareOccurrence(first: IncidentSummary, second: IncidentSummary): number {
  return [first.date, first.time].join().localeCompare([second.date, second.time].join());
}

/** Counts the incidents that `user` may see by the date on which they occurred. Drafts do not count. */
export async function getMonthlySummary(
  dependencies: Dependencies,
  user: CurrentUser,
  month: string,
  language: Language = user.language,
): Promise<MonthlySummary> {
  const monthRange = getMonthRange(month);
  const firstMonth = addMonthsToMonth(month, 1 - TREND_MONTH_COUNT);
  const trendMonths = Array.from({ length: TREND_MONTH_COUNT }, (_month, index) => addMonthsToMonth(firstMonth, index));
  const trendRange = { ...monthRange, startDate: getMonthRange(firstMonth).startDate };
  const [rows, trendRows] = await Promise.all([
    selectReportedIncidents(dependencies.database, user, monthRange),
    selectReportedIncidentDates(dependencies.database, user, trendRange),
  ]);
  const incidents = rows.map((row) => presentIncident(dependencies, user, row, language)).toSorted(compareOccurrence);
  return {
    month,
    fileName: buildFileName(formatTitle(month, language), 'pdf'),
    incidentCount: incidents.length,
    trend: trendMonths.map((trendMonth) => ({
      month: trendMonth,
      incidentCount: trendRows.filter(({ date }) => date.startsWith(trendMonth)).length,
    })),
    stages: countByStage(incidents, language),
    breakdowns: countByDimension(incidents, language),
    incidents,
  };
}

export async function getMonthlySummaryPdf(
  dependencies: Dependencies,
  user: CurrentUser,
  month: string,
  language: Language = user.language,
): Promise<FileResponse> {
  const summary = await getMonthlySummary(dependencies, user, month, language);
  const title = formatTitle(month, language);
  const frame = {
    language,
    schoolName: user.school.name,
    logo: (await readLogo(dependencies, user.school))?.content,
    title,
    subtitle: title,
    footer: `${user.name} · ${formatLongDate(getSchoolDate(dependencies.clock.getTime()), language)}`,
  };
  const { content } = await dependencies.pdfRenderer.renderPdf({
    frame,
    documentType: 'incident_summary',
    content: { summary, language },
  });
  return { content, contentType: 'application/pdf', fileName: summary.fileName };
}
