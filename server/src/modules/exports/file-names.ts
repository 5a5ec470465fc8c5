import type { MediaRow } from '../../db/tables/media.ts';
import type { ReportPdfRow } from '../../db/tables/reports.ts';
import { sanitizePathSegment } from '../../lib/names.ts';
import { getSchoolDate } from '../../lib/school-time.ts';

/** Enough of an id to keep two file names apart, and to find the file's row in a CSV file. */
export function shortenId(id: string): string {
  return id.slice(0, 8);
}

export function buildPdfFileName({ title, language, reportId }: ReportPdfRow): string {
  return `${sanitizePathSegment(title)} ${language} ${shortenId(reportId)}.pdf`;
}

/** The subtype of every stored content type is also its file extension. */
export function buildMediaFileName({ id, purpose, contentType, createdAt }: MediaRow): string {
  return `${getSchoolDate(createdAt)} ${purpose} ${shortenId(id)}.${contentType.replace(/^\w+\//, '')}`;
}
