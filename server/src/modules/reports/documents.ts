import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { formatLongDate, getTranslator } from '../../i18n/translator.ts';
import { type Language, LANGUAGES } from '../../lib/enums.ts';
import { computeSha256 } from '../../lib/hash.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import type { RenderedPdf } from '../../pdf/page-frame.ts';
import { readPdfImages } from '../media/renditions.ts';
import { readLogo } from '../schools/logo.ts';
import { insertReportPdf, type Report, selectReportPdfs } from './queries.ts';
import type { ReportDefinition, ReportPdfContent } from './report-definition.ts';
import { PUBLISHED_STATUSES } from './state-machine.ts';

export interface ReportPdf {
  /** Differs whenever the PDF does, so it can key a cache. */
  revision: string;
  title: string;
  pageCount: number;
  readContent(): Promise<Buffer>;
}

interface PdfInput {
  school: Pick<CurrentUser['school'], 'id' | 'name' | 'logoMediaId'>;
  content: ReportPdfContent;
  language: Language;
  approvalText: string;
  version: string;
}

interface Approval {
  approverName: string;
  approvedAt: Date;
  minorVersion: number;
}

const previewCache = new LRUCache<string, RenderedPdf>({
  maxSize: 8 * 1024 * 1024,
  sizeCalculation: (pdf) => pdf.content.length,
});

async function renderReportPdf(
  dependencies: Dependencies,
  definition: ReportDefinition,
  { school, content, language, approvalText, version }: PdfInput,
): Promise<RenderedPdf> {
  const frame = {
    language,
    schoolName: school.name,
    logo: (await readLogo(dependencies, school))?.content,
    title: content.title,
    subtitle: content.subtitle,
    footer: `${approvalText} · ${getTranslator(language)('pdf.version', { version })}`,
  };
  const images = await readPdfImages(dependencies, school.id, content.imageIds ?? []);
  return dependencies.pdfRenderer.renderPdf({ frame, documentType: definition.reportType, content, images });
}

const limitPdfTransactions = pLimit(3);

/**
 * Runs a transaction that calls `freezePdfs`. Such a transaction holds its connection while it waits for the PDF
 * worker, so without a limit a burst of approvals would take the whole pool.
 */
export function runInPdfTransaction<Result>(
  dependencies: Dependencies,
  callback: (transaction: Dependencies) => Promise<Result>,
): Promise<Result> {
  return limitPdfTransactions(() => runInTransaction(dependencies, callback));
}

export async function freezePdfs(
  transaction: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  report: Report,
  { approverName, approvedAt, minorVersion }: Approval,
): Promise<void> {
  const { database, mediaStore } = transaction;
  const { school } = user;
  const version = minorVersion === 0 ? String(report.version) : `${report.version}.${minorVersion}`;
  for (const language of LANGUAGES) {
    const date = formatLongDate(getSchoolDate(approvedAt), language);
    const approvalText = getTranslator(language)('pdf.approvedBy', { name: approverName, date });
    const content = await definition.loadPdfContent(transaction, user, report, language);
    const pdf = await renderReportPdf(transaction, definition, { school, content, language, approvalText, version });
    const storageKey = await mediaStore.saveFile(school.id, pdf.content);
    await insertReportPdf(database, {
      schoolId: school.id,
      reportId: report.id,
      language,
      minorVersion,
      storageKey,
      title: content.title,
      pageCount: pdf.pageCount,
    });
  }
}

/** Returns the frozen PDF of an approved report, or a preview of any other. `minorVersion` defaults to the highest. */
export async function loadReportPdf(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  report: Report,
  language: Language,
  minorVersion?: number,
): Promise<ReportPdf> {
  if (PUBLISHED_STATUSES.includes(report.status)) {
    const frozenPdfs = await selectReportPdfs(dependencies.database, report.id, language);
    const frozenPdf = frozenPdfs.find((row) => minorVersion === undefined || row.minorVersion === minorVersion);
    if (!frozenPdf) throw new NotFoundError('minorVersion', minorVersion ?? 0);
    const { storageKey, title, pageCount } = frozenPdf;
    return {
      revision: computeSha256(storageKey),
      title,
      pageCount,
      readContent: () => dependencies.mediaStore.readFile(storageKey),
    };
  }
  const content = await definition.loadPdfContent(dependencies, user, report, language);
  const approvalText = getTranslator(language)('pdf.notApproved');
  const input = { school: user.school, content, language, approvalText, version: String(report.version) };
  const revision = computeSha256(JSON.stringify(input));
  const pdf = previewCache.get(revision) ?? (await renderReportPdf(dependencies, definition, input));
  previewCache.set(revision, pdf);
  return { revision, title: content.title, pageCount: pdf.pageCount, readContent: () => Promise.resolve(pdf.content) };
}
