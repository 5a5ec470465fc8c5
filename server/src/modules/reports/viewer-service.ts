import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import type { Language } from '../../lib/enums.ts';
import { buildFileName } from '../../lib/names.ts';
import { isStaff } from '../accounts/roles.ts';
import { getOutputLanguage } from '../schools/language-policy.ts';
import { loadReportPdf, type ReportPdf } from './documents.ts';
import { getPageImage, prefetchPageImage } from './pdf-page-cache.ts';
import type { Report } from './queries.ts';
import type { ReportDefinition } from './report-definition.ts';
import type { ReportDocument } from './schemas.ts';
import { getPermittedActions, getReport } from './service.ts';

interface PdfRequest {
  reportId: string;
  language?: Language;
  minorVersion?: number;
}

async function openReport(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  request: PdfRequest,
): Promise<{ report: Report; language: Language; pdf: ReportPdf }> {
  const report = await getReport(dependencies, user, definition.reportType, request.reportId);
  const language =
    request.language ?? (isStaff(user) ? getOutputLanguage(user.school, report.childLanguage) : user.language);
  const pdf = await loadReportPdf(dependencies, user, definition, report, language, request.minorVersion);
  return { report, language, pdf };
}

export async function getReportDocument(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  request: PdfRequest,
): Promise<ReportDocument> {
  const { report, language, pdf } = await openReport(dependencies, user, definition, request);
  prefetchPageImage(dependencies, pdf, 1);
  const pageUrls = Array.from(
    { length: pdf.pageCount },
    (_page, index) =>
      `${definition.path}/${report.id}/pages/${index + 1}?language=${language}&revision=${pdf.revision}`,
  );
  return {
    ...report,
    allowedActions: getPermittedActions(dependencies, user, report, definition.findActionError),
    title: pdf.title,
    fileName: buildFileName(pdf.title, 'pdf'),
    language,
    pageUrls,
    // Reporting suspected abuse to the authorities must not wait for an approval.
    isExportable: report.approvedAt !== null || (report.isRestricted && report.status === 'submitted'),
  };
}

export async function getReportPdf(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  request: PdfRequest,
): Promise<FileResponse> {
  const { pdf } = await openReport(dependencies, user, definition, request);
  return {
    content: await pdf.readContent(),
    contentType: 'application/pdf',
    fileName: buildFileName(pdf.title, 'pdf'),
  };
}

export async function getReportPage(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  { pageNumber, ...request }: PdfRequest & { pageNumber: number },
): Promise<FileResponse> {
  const { pdf } = await openReport(dependencies, user, definition, request);
  if (pageNumber > pdf.pageCount) throw new NotFoundError('pageNumber', pageNumber);
  const content = await getPageImage(dependencies, pdf, pageNumber);
  if (pageNumber < pdf.pageCount) prefetchPageImage(dependencies, pdf, pageNumber + 1);
  return { content, contentType: 'image/webp' };
}
