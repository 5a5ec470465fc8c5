import { formatLongDate } from '../../i18n/translator.ts';
import { getChild } from '../children/service.ts';
import type { ReportDefinition } from '../reports/report-definition.ts';
import { type BabyPdfContent, buildBabyPdfContent } from './pdf-content.ts';
import { findBabyReportActionError } from './permissions.ts';
import { insertBabyReport, selectBabyReportRow } from './queries.ts';
import { assertHasEntries, getBabyReport, setEntries } from './service.ts';

export const babyReportDefinition: ReportDefinition<BabyPdfContent> = {
  reportType: 'baby_report',
  path: '/baby-reports',
  operationNoun: 'BabyReport',
  findActionError: findBabyReportActionError,
  async prepareSubmission(transaction, user, { id }) {
    assertHasEntries(await getBabyReport(transaction, user, id));
  },
  /** Deletes the photos that the principal could not review, which a later photo consent would otherwise publish. */
  async handleApproval(transaction, user, report) {
    const { entries: shownEntries, photoIds } = await getBabyReport(transaction, user, report.id);
    if (photoIds.length < report.mediaIds.length) await setEntries(transaction, user, report, shownEntries);
  },
  async loadPdfContent(dependencies, user, { id, childId }, language) {
    const report = await getBabyReport(dependencies, user, id);
    return buildBabyPdfContent(report, await getChild(dependencies, user, childId), language);
  },
  async getNotificationParams({ database }, { id }) {
    const { date } = await selectBabyReportRow(database, id);
    return { dateEn: formatLongDate(date, 'en'), dateAf: formatLongDate(date, 'af') };
  },
  async copyContent({ database }, { id }, nextVersionId) {
    await insertBabyReport(database, { ...(await selectBabyReportRow(database, id)), id: nextVersionId });
  },
};
