import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { formatLongDate, getTranslator } from '../../i18n/translator.ts';
import { buildFileName } from '../../lib/names.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import type { PageFrame } from '../../pdf/page-frame.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { getOpenClass } from '../classes/service.ts';
import { getOutputLanguage } from '../schools/language-policy.ts';
import { readLogo } from '../schools/logo.ts';
import { buildEmergencyPdfContent } from './pdf-content.ts';
import { listEmergencyProfiles } from './service.ts';

/** A printed list can be seen by parents and visitors, so it has no custody note, ID number or medical aid. */
export async function exportEmergencyList(
  dependencies: Dependencies,
  user: CurrentUser,
  classId: string,
): Promise<FileResponse> {
  const { name: className } = await getOpenClass(dependencies, user, classId);
  const { items: profiles } = await listEmergencyProfiles(dependencies, user, classId);
  const language = getOutputLanguage(user.school, user.language);
  const t = getTranslator(language);
  const title = t('emergency.title', { className });
  const date = formatLongDate(getSchoolDate(dependencies.clock.getTime()), language);
  const frame: PageFrame = {
    language,
    schoolName: user.school.name,
    logo: (await readLogo(dependencies, user.school))?.content,
    title,
    subtitle: title,
    footer: t('emergency.footer', { className, date }),
  };
  const { content } = await dependencies.pdfRenderer.renderPdf({
    frame,
    documentType: 'emergency_list',
    content: buildEmergencyPdfContent(t, profiles),
  });
  await recordAuditEvents(dependencies, user, [{ action: 'emergency_list_exported', refId: classId }]);
  return { content, contentType: 'application/pdf', fileName: buildFileName(title, 'pdf') };
}
