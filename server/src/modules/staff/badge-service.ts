import { code128 } from 'bwip-js/node';

import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { getTranslator } from '../../i18n/translator.ts';
import { buildFileName } from '../../lib/names.ts';
import { generateRandomDigits } from '../../lib/random-digits.ts';
import type { PageFrame } from '../../pdf/page-frame.ts';
import { getOutputLanguage } from '../schools/language-policy.ts';
import { readLogo } from '../schools/logo.ts';
import { getEmployee } from './employee-service.ts';
import { upsertStaffProfile } from './profile-queries.ts';

/** Too many to guess, and few enough for bars that a tablet's front camera resolves. */
const BARCODE_DIGIT_COUNT = 16;

/** Any earlier badge of the staff member stops working. */
export async function issueBadge(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
): Promise<{ barcode: string }> {
  const barcode = generateRandomDigits(BARCODE_DIGIT_COUNT);
  await upsertStaffProfile(dependencies.database, await getEmployee(dependencies, user, userId), { barcode });
  return { barcode };
}

export async function getBadgePdf(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
): Promise<FileResponse> {
  const { barcode, name, employeeNumber, language } = await getEmployee(dependencies, user, userId);
  if (!barcode) throw new ApiError('NOT_FOUND', `userId=${userId} has no badge`);
  const schoolName = user.school.name;
  const outputLanguage = getOutputLanguage(user.school, language);
  const t = getTranslator(outputLanguage);
  const title = t('staff.badgeTitle', { name });
  const frame: PageFrame = {
    language: outputLanguage,
    schoolName,
    logo: (await readLogo(dependencies, user.school))?.content,
    title,
    subtitle: title,
    footer: schoolName,
  };
  const barcodeImage = await code128({ bcid: 'code128', text: barcode, scaleX: 8, scaleY: 1 });
  const badge = { schoolName, name, employeeNumber, barcodeImage, instructions: t('staff.badgeInstructions') };
  const { content } = await dependencies.pdfRenderer.renderPdf({ frame, documentType: 'badge', content: badge });
  return { content, contentType: 'application/pdf', fileName: buildFileName(title, 'pdf') };
}
