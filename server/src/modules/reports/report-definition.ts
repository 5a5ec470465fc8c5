import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import type { ApiError } from '../../http/errors.ts';
import type { NotificationParams } from '../../i18n/notification-text.ts';
import type { Language } from '../../lib/enums.ts';
import type { PdfContents } from '../../pdf/document-types.ts';
import type { Report } from './queries.ts';
import type { Submission } from './schemas.ts';
import type { ReportAction } from './state-machine.ts';

export interface PdfContent {
  title: string;
  subtitle: string;
  /** The media ids of the images that the PDF shows. */
  imageIds?: string[];
}

/** Image files by media id. */
export type PdfImages = Map<string, Uint8Array>;

export type ReportPdfContent = PdfContents[Report['reportType']];

/** Returns the reason for which `user` may not take an `action` that the state machine allows, if there is one. */
export type ActionGuard = (user: CurrentUser, report: Report, action: ReportAction, now: Date) => ApiError | undefined;

/** What a report type supplies to the shared approval workflow. */
export interface ReportDefinition<Content extends ReportPdfContent = ReportPdfContent> {
  reportType: Report['reportType'];
  /** The route prefix, such as `/assessments`. */
  path: string;
  /** The noun in operation ids, such as `Assessment` in `submitAssessment`. */
  operationNoun: string;
  /** Keeps the creator as the author, whoever submits or revises the report. */
  hasFixedAuthor?: boolean;
  /** The status after a return. Defaults to `returned`. */
  returnedStatus?: 'draft';
  findActionError?: ActionGuard;
  /** Called in the transaction that returns `report` to its author. */
  handleReturn?(transaction: Dependencies, user: CurrentUser, report: Report): Promise<void>;
  /** Called in the transaction that approves `report`, before its PDFs are frozen. */
  handleApproval?(transaction: Dependencies, user: CurrentUser, report: Report): Promise<void>;
  /** Throws a 409 error if the report is incomplete, and otherwise finalises the content that is submitted. */
  prepareSubmission(
    transaction: Dependencies,
    user: CurrentUser,
    report: Report,
    submission: Submission,
  ): Promise<void>;
  getNotificationParams(transaction: Dependencies, report: Report): Promise<NotificationParams>;
  /** Copies the content of the approved `report` to its next version. */
  copyContent(transaction: Dependencies, report: Report, nextVersionId: string): Promise<void>;
  /** Returns everything that the PDF shows, as JSON-serialisable data. */
  loadPdfContent(dependencies: Dependencies, user: CurrentUser, report: Report, language: Language): Promise<Content>;
}
