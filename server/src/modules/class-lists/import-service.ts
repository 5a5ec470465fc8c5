import { splitIntoInsertBatches } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError } from '../../http/errors.ts';
import { getTranslator } from '../../i18n/translator.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { selectSchoolAccounts } from '../accounts/queries.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { selectChildren } from '../children/queries.ts';
import { selectOpenClasses } from '../classes/queries.ts';
import { issueGuardianCodes } from '../pickup-people/guardian-codes.ts';
import { getPlanStatus, PLAN_LIMITS } from '../plans/plan.ts';
import { runWithinPlanLimit } from '../plans/service.ts';
import { getOutputLanguage } from '../schools/language-policy.ts';
import { type ImportContext, planImport } from './import-plan.ts';
import { buildImportRecords } from './import-records.ts';
import { insertImportRecords } from './queries.ts';
import type { RowIssue } from './row-reader.ts';
import { parseRows } from './rows.ts';
import type { ImportIssue, ImportOptions, ImportPreview, ImportResult } from './schemas.ts';
import { createExcerpt, findColumn, readTable, type Table } from './table.ts';

/** A workbook with several sheets and no class column usually has one sheet per class. */
function getDefaultClassName({ sheetName, sheetNames }: Table, { language }: CurrentUser): string {
  const className = sheetNames.length > 1 ? createExcerpt(sheetName, null).trim() : '';
  return className || getTranslator(language)('classLists.defaultClassName');
}

/** Its statements run in sequence, as `database` can be a transaction. */
async function loadImportContext(
  { database, clock }: Dependencies,
  user: CurrentUser,
  table: Table,
  options: ImportOptions,
): Promise<ImportContext & Pick<ImportPreview, 'planLimit'>> {
  const { school } = user;
  const activeChildren = await selectChildren(database, user, { status: 'active' });
  const { plan } = getPlanStatus(school, clock.getTime());
  const limit = PLAN_LIMITS[plan].children;
  const availableCount = Math.max(0, limit - activeChildren.length);
  return {
    school,
    today: getSchoolDate(clock.getTime()),
    openClasses: await selectOpenClasses(database, school.id),
    children: [...activeChildren, ...(await selectChildren(database, user, { status: 'archived' }))],
    accounts: await selectSchoolAccounts(database, school.id),
    planLimit: { limit, availableCount, canUpgrade: plan === 'standard' },
    maxChildCount: options.skipsRowsOverLimit ? availableCount : Infinity,
    defaultClassName: options.defaultClassName ?? getDefaultClassName(table, user),
    defaultLanguage: getOutputLanguage(school, user.language),
    classOverrides: options.newClasses,
  };
}

function locateIssue(table: Table, { code, field, value }: RowIssue): ImportIssue {
  const column = field && findColumn(table, field);
  return { code, field, column: column?.letter ?? null, value: createExcerpt(value, field) };
}

export async function previewImport(
  dependencies: Dependencies,
  user: CurrentUser,
  file: Buffer,
  options: ImportOptions = {},
): Promise<ImportPreview> {
  const table = await readTable(file, options);
  const context = await loadImportContext(dependencies, user, table, { ...options, skipsRowsOverLimit: true });
  const { rows, newClasses } = planImport(parseRows(table, context.today), context);
  const usesDefaultClass = rows.some((row) => row.status === 'new' && row.hasDefaultClass);
  return {
    ...table,
    newClasses,
    defaultClassName: usesDefaultClass ? context.defaultClassName : null,
    planLimit: context.planLimit,
    rows: rows.map((row) => ({
      ...row,
      errors: row.errors.map((issue) => locateIssue(table, issue)),
      warnings: row.warnings.map((issue) => locateIssue(table, issue)),
    })),
  };
}

/** Adds the file's valid new rows in one transaction. It sends no invite. */
export async function importClassList(
  dependencies: Dependencies,
  user: CurrentUser,
  file: Buffer,
  options: ImportOptions = {},
): Promise<ImportResult> {
  const table = await readTable(file, options);
  if (table.missingFields.length > 0) {
    throw new ApiError('IMPORT_COLUMNS_MISSING', `No column is mapped to fields=${table.missingFields.join()}`);
  }
  const now = dependencies.clock.getTime();
  const parsedRows = parseRows(table, getSchoolDate(now));

  return runWithinPlanLimit(dependencies, user.schoolId, 'children', async (transaction) => {
    const context = await loadImportContext(transaction, user, table, options);
    const plan = planImport(parsedRows, context);
    const records = buildImportRecords(plan, context, now);
    await insertImportRecords(transaction.database, records);
    for (const links of splitIntoInsertBatches(records.guardianLinks)) {
      await issueGuardianCodes(transaction, links);
      await recordAuditEvents(
        transaction,
        user,
        links.map(({ childId, userId }) => ({ action: 'guardian_linked', childId, refId: userId })),
      );
    }
    return {
      childCount: records.children.length,
      classCount: records.classes.length,
      guardianCount: records.users.length,
      skippedRowCount: plan.rows.filter(({ status }) => status === 'invalid' || status === 'over_limit').length,
    };
  });
}
