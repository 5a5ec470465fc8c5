import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import type { NotificationParams } from '../../i18n/notification-text.ts';
import type { Language } from '../../lib/enums.ts';
import type { Report } from './queries.ts';
import type { Submission } from './schemas.ts';

export interface PdfContent {
  title: string;
  subtitle: string;
}

/** What a report type supplies to the shared approval workflow. */
export interface ReportDefinition<Content extends PdfContent = PdfContent> {
  reportType: Report['reportType'];
  /** The route prefix, such as `/assessments`. */
  path: string;
  /** The noun in operation ids, such as `Assessment` in `submitAssessment`. */
  operationNoun: string;
  /** Throws a 409 error if the report is incomplete. */
  validateSubmission(
    transaction: Dependencies,
    user: CurrentUser,
    report: Report,
    submission: Submission,
  ): Promise<void>;
  getNotificationParams(transaction: Dependencies, report: Report): Promise<NotificationParams>;
  /** Copies the content of the approved `report` to its next version. */
  copyContent(transaction: Dependencies, report: Report, nextVersionId: string): Promise<void>;
  /** Returns everything that `drawPdf` prints, as JSON-serialisable data. */
  loadPdfContent(dependencies: Dependencies, user: CurrentUser, report: Report, language: Language): Promise<Content>;
  drawPdf(document: PDFKit.PDFDocument, content: Content): void;
}
