import type { Language } from '../lib/enums.ts';
import { type AssessmentPdfContent, drawAssessmentPdf } from '../modules/assessments/pdf.ts';
import type { MonthlyRegister } from '../modules/attendance/monthly-register.ts';
import { drawMonthlyRegister } from '../modules/attendance/pdf.ts';
import { drawBabyPdf } from '../modules/baby-reports/pdf.ts';
import type { BabyPdfContent } from '../modules/baby-reports/pdf-content.ts';
import { drawEmergencyList } from '../modules/emergency/pdf.ts';
import type { EmergencyPdfContent } from '../modules/emergency/pdf-content.ts';
import { drawIncidentPdf } from '../modules/incidents/pdf.ts';
import type { IncidentPdfContent } from '../modules/incidents/pdf-content.ts';
import type { MonthlySummary } from '../modules/incidents/schemas.ts';
import { drawSummaryPdf } from '../modules/incidents/summary-pdf.ts';
import type { PdfImages } from '../modules/reports/report-definition.ts';
import { type Badge, drawBadge } from '../modules/staff/badge-pdf.ts';

/** The content of each document type. It is copied to a worker thread, so it holds no functions. */
export interface PdfContents {
  assessment: AssessmentPdfContent;
  baby_report: BabyPdfContent;
  badge: Badge;
  emergency_list: EmergencyPdfContent;
  incident: IncidentPdfContent;
  incident_summary: { summary: MonthlySummary; language: Language };
  monthly_register: MonthlyRegister;
}

export type DocumentType = keyof PdfContents;

export const DRAW_FUNCTIONS: {
  [Type in DocumentType]: (document: PDFKit.PDFDocument, content: PdfContents[Type], images: PdfImages) => void;
} = {
  assessment: drawAssessmentPdf,
  baby_report: drawBabyPdf,
  badge: drawBadge,
  emergency_list: drawEmergencyList,
  incident: drawIncidentPdf,
  incident_summary: (document, { summary, language }) => drawSummaryPdf(document, summary, language),
  monthly_register: drawMonthlyRegister,
};
