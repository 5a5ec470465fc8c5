import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { formatLongDate, getTranslator } from '../../i18n/translator.ts';
import { createCsvFile } from '../../lib/csv.ts';
import { ATTENDANCE_STATUSES } from '../../lib/enums.ts';
import { buildFileName } from '../../lib/names.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import type { PageFrame } from '../../pdf/page-frame.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { readLogo } from '../schools/logo.ts';
import { loadMonthlyRegister, type MonthlyRegister } from './monthly-register.ts';
import { computeRate } from './rates.ts';
import type { AttendanceFilter } from './schemas.ts';

async function loadAuditedRegister(
  dependencies: Dependencies,
  user: CurrentUser,
  filter: AttendanceFilter,
): Promise<MonthlyRegister> {
  const register = await loadMonthlyRegister(dependencies, user, filter);
  await recordAuditEvents(dependencies, user, [{ action: 'attendance_exported', refId: filter.classId }]);
  return register;
}

export async function exportRegisterPdf(
  dependencies: Dependencies,
  user: CurrentUser,
  filter: AttendanceFilter,
): Promise<FileResponse> {
  const register = await loadAuditedRegister(dependencies, user, filter);
  const { language, title } = register;
  const date = formatLongDate(getSchoolDate(dependencies.clock.getTime()), language);
  const frame: PageFrame = {
    language,
    layout: 'landscape',
    schoolName: user.school.name,
    logo: (await readLogo(dependencies, user.school))?.content,
    title,
    subtitle: title,
    footer: [user.school.name, title, getTranslator(language)('attendance.printedOn', { date })].join(' · '),
  };
  const { content } = await dependencies.pdfRenderer.renderPdf({
    frame,
    documentType: 'monthly_register',
    content: register,
  });
  return { content, contentType: 'application/pdf', fileName: buildFileName(title, 'pdf') };
}

/** Cells hold words and not the PDF's codes, so the file needs no legend. */
export async function exportRegisterCsv(
  dependencies: Dependencies,
  user: CurrentUser,
  filter: AttendanceFilter,
): Promise<FileResponse> {
  const { language, title, dates, classes } = await loadAuditedRegister(dependencies, user, filter);
  const t = getTranslator(language);
  const labels = t('attendance.cells', { returnObjects: true });
  const header = [
    t('attendance.class'),
    t('attendance.firstName'),
    t('attendance.lastName'),
    ...dates,
    ...ATTENDANCE_STATUSES.map((status) => labels[status]),
    t('attendance.rate'),
  ];
  const body = classes.flatMap(({ name, rows }) =>
    rows.map(({ child, cells, counts }) => [
      name,
      child.firstName,
      child.lastName,
      ...cells.map((cell) => cell && labels[cell]),
      ...ATTENDANCE_STATUSES.map((status) => counts[status]),
      computeRate(counts),
    ]),
  );
  return createCsvFile(title, [header, ...body]);
}
