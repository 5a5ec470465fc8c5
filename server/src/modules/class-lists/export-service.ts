import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { getTranslator } from '../../i18n/translator.ts';
import { createCsvFile } from '../../lib/csv.ts';
import type { Language } from '../../lib/enums.ts';
import { groupBy } from '../../lib/group-by.ts';
import { formatPhone } from '../../lib/phone.ts';
import { buildIdentityReadEvents, recordAuditEvents } from '../audit/service.ts';
import { type Child, selectChildren } from '../children/queries.ts';
import { type GuardianContact, selectGuardianContacts } from '../guardians/queries.ts';
import { GUARDIAN_FIELDS, type ImportField, importFieldSchema } from './schemas.ts';

type ExportRow = Partial<Record<ImportField, string | null>>;

/** The spaces keep Excel from rounding the number to `2,20316E+12`. */
function formatIdNumber(idNumber: string | null): string | undefined {
  return idNumber?.replace(/^(\d{6})(\d{4})(\d{3})$/, '$1 $2 $3');
}

/** A child with more guardians than one row holds is repeated on further rows. */
function buildChildRows(child: Child, guardians: GuardianContact[], language: Language): ExportRow[] {
  const t = getTranslator(language);
  const row: ExportRow = {
    ...child,
    ageBand: t(`classLists.ageBands.${child.ageBand}`),
    language: t(`classLists.languages.${child.language}`),
    idNumber: formatIdNumber(child.idNumber),
  };
  for (const [index, fields] of GUARDIAN_FIELDS.entries()) {
    const guardian = guardians[index];
    if (!guardian) break;
    row[fields.name] = guardian.name;
    row[fields.email] = guardian.email;
    // The spaces make Excel keep the number as text, with its leading zero.
    row[fields.phone] = formatPhone(guardian.phone);
  }
  const remainingGuardians = guardians.slice(GUARDIAN_FIELDS.length);
  return remainingGuardians.length > 0 ? [row, ...buildChildRows(child, remainingGuardians, language)] : [row];
}

function createClassListFile(title: string, rows: ExportRow[], language: Language): FileResponse {
  const headers = getTranslator(language)('classLists.headers', { returnObjects: true });
  return createCsvFile(
    title,
    [headers, ...rows].map((row) => importFieldSchema.options.map((field) => row[field] ?? null)),
  );
}

export function createClassListTemplate({ language }: CurrentUser): FileResponse {
  return createClassListFile(getTranslator(language)('classLists.templateTitle'), [], language);
}

/** Exports the active children by class, in the form that the import reads. */
export async function exportClassList(dependencies: Dependencies, user: CurrentUser): Promise<FileResponse> {
  const [children, guardians] = await Promise.all([
    selectChildren(dependencies.database, user, { status: 'active' }),
    selectGuardianContacts(dependencies.database, user.schoolId),
  ]);
  const identityReads = buildIdentityReadEvents(children);
  await recordAuditEvents(dependencies, user, [{ action: 'class_list_exported' }, ...identityReads]);

  const guardiansByChild = groupBy(
    guardians.filter(({ status }) => status !== 'deactivated'),
    (guardian) => guardian.childId,
  );
  const rows = children
    .toSorted((first, second) => first.className.localeCompare(second.className))
    .flatMap((child) => buildChildRows(child, guardiansByChild.get(child.id) ?? [], user.language));
  return createClassListFile(getTranslator(user.language)('classLists.title'), rows, user.language);
}
