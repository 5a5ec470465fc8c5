import type { SchoolRow } from '../../db/tables/schools.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { findMedia } from '../media/queries.ts';
import { buildMediaUrl, deleteMedia, readMediaFile } from '../media/storage.ts';
import { lockSchool, updateSchoolRow } from './queries.ts';

export function getLogoUrl(school: SchoolRow): string | null {
  return school.logoMediaId && buildMediaUrl(school.logoMediaId);
}

export async function readLogo(
  dependencies: Dependencies,
  school: Pick<SchoolRow, 'id' | 'logoMediaId'>,
): Promise<FileResponse | undefined> {
  if (!school.logoMediaId) return undefined;
  const logo = await findMedia(dependencies.database, school.id, school.logoMediaId);
  return logo && readMediaFile(dependencies, logo);
}

/** Sets or removes the logo and deletes the previous file. Frozen PDFs embed their own copy. */
export function setLogo(dependencies: Dependencies, schoolId: string, logoMediaId: string | null): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const school = await lockSchool(transaction.database, schoolId);
    await updateSchoolRow(transaction.database, schoolId, { logoMediaId });
    if (school.logoMediaId) await deleteMedia(transaction, [school.logoMediaId]);
  });
}
