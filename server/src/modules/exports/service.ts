import type { ChildRow } from '../../db/tables/children.ts';
import type { UserRow } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { StreamResponse } from '../../http/route-definition.ts';
import { formatLongDate, getTranslator } from '../../i18n/translator.ts';
import { formatFullName } from '../../lib/names.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { selectSchoolAccounts } from '../accounts/queries.ts';
import { buildIdentityReadEvents, recordAuditEvents } from '../audit/service.ts';
import { selectOwnChildren, selectSchoolChildren } from '../children/queries.ts';
import { selectRetainedFiles } from '../retention/queries.ts';
import { findEmployee } from '../staff/profile-queries.ts';
import { describeMediaFile, describePdfFile, describeRetainedFile, streamArchive } from './archive.ts';
import {
  isPersonalExportMedia,
  isPersonalExportPdf,
  listEmploymentSelections,
  listPersonalSelections,
} from './personal-selections.ts';
import { selectLatestPdfs, selectMediaWhere } from './queries.ts';
import { isSchoolExportMedia, isSchoolExportPdf, listSchoolSelections } from './school-selections.ts';
import type { NamesById } from './table-csv.ts';

function indexNames(users: UserRow[], children: ChildRow[]): NamesById {
  return new Map([
    ...users.map((user) => [user.id, user.name] as const),
    ...children.map((child) => [child.id, formatFullName(child)] as const),
  ]);
}

function describeArchive(
  { clock }: Dependencies,
  { school, language }: CurrentUser,
  archiveType: 'personal' | 'school' | 'retained',
): { title: string; readmeText: string } {
  const t = getTranslator(language);
  const title = t(`privacy.archives.${archiveType}.title`);
  const heading = [title, school.name, formatLongDate(getSchoolDate(clock.getTime()), language)].join('\n');
  return { title, readmeText: `${heading}\n\n${t(`privacy.archives.${archiveType}.description`)}\n` };
}

export async function exportPersonalData(dependencies: Dependencies, user: CurrentUser): Promise<StreamResponse> {
  const { database } = dependencies;
  const [children, employee, pdfs, mediaRows] = await Promise.all([
    selectOwnChildren(database, user),
    findEmployee(database, user.schoolId, user.id),
    selectLatestPdfs(database, isPersonalExportPdf(user)),
    selectMediaWhere(database, isPersonalExportMedia(user)),
  ]);
  await recordAuditEvents(dependencies, user, [
    ...buildIdentityReadEvents(children),
    { action: 'personal_data_exported' },
  ]);
  const namesById = indexNames([user], children);
  const selections = [...listPersonalSelections(user), ...(employee ? listEmploymentSelections(user.id) : [])];
  return streamArchive(dependencies, {
    ...describeArchive(dependencies, user, 'personal'),
    tables: { selections, namesById },
    files: [...pdfs.map(describePdfFile), ...mediaRows.map((media) => describeMediaFile(media, namesById))],
  });
}

export async function exportSchool(dependencies: Dependencies, user: CurrentUser): Promise<StreamResponse> {
  const { database } = dependencies;
  const [users, children, pdfs, mediaRows, retainedFiles] = await Promise.all([
    selectSchoolAccounts(database, user.schoolId),
    selectSchoolChildren(database, user.schoolId),
    selectLatestPdfs(database, isSchoolExportPdf(user)),
    selectMediaWhere(database, isSchoolExportMedia(user)),
    selectRetainedFiles(database, user),
  ]);
  await recordAuditEvents(dependencies, user, [...buildIdentityReadEvents(children), { action: 'school_exported' }]);
  const namesById = indexNames(users, children);
  return streamArchive(dependencies, {
    ...describeArchive(dependencies, user, 'school'),
    tables: { selections: listSchoolSelections(user), namesById },
    files: [
      ...pdfs.map(describePdfFile),
      ...mediaRows.map((media) => describeMediaFile(media, namesById)),
      ...retainedFiles.map(describeRetainedFile),
    ],
  });
}

export async function exportRetainedRecords(
  dependencies: Dependencies,
  user: CurrentUser,
  requestId: string,
): Promise<StreamResponse> {
  const retainedFiles = await selectRetainedFiles(dependencies.database, user, requestId);
  if (retainedFiles.length === 0) throw new NotFoundError('requestId', requestId);
  await recordAuditEvents(dependencies, user, [{ action: 'retained_records_exported', refId: requestId }]);
  return streamArchive(dependencies, {
    ...describeArchive(dependencies, user, 'retained'),
    files: retainedFiles.map(describeRetainedFile),
  });
}
