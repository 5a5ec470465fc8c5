import { getSingleRow } from '../../db/rows.ts';
import type { TemplateRow } from '../../db/tables/skills.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { getLocalizedField } from '../../i18n/translator.ts';
import { lockSchool } from '../schools/queries.ts';
import { getSkills } from '../skills/service.ts';
import {
  deleteTemplateRow,
  findTemplate,
  selectTemplateSummaries,
  type TemplateSummaryRow,
  upsertTemplates,
} from './queries.ts';
import type { NewTemplate, Template, TemplateSummary } from './schemas.ts';

function summarizeTemplate(row: TemplateSummaryRow, user: CurrentUser): TemplateSummary {
  return { ...row, name: getLocalizedField(row, 'name', user.language), isBuiltIn: row.schoolId === null };
}

export async function listTemplates(
  { database }: Dependencies,
  user: CurrentUser,
): Promise<{ items: TemplateSummary[] }> {
  const rows = await selectTemplateSummaries(database, user.schoolId);
  return { items: rows.map((row) => summarizeTemplate(row, user)) };
}

export async function getTemplate(
  { database }: Dependencies,
  user: CurrentUser,
  templateId: string,
): Promise<TemplateRow & Template> {
  const template = await findTemplate(database, user.schoolId, templateId);
  if (!template) throw new NotFoundError('templateId', templateId);
  return { ...template, ...summarizeTemplate({ ...template, skillCount: template.skillIds.length }, user) };
}

/** Locks the school until the transaction ends, and returns one of its own templates. */
async function lockCustomTemplate(transaction: Dependencies, user: CurrentUser, templateId: string): Promise<Template> {
  await lockSchool(transaction.database, user.schoolId);
  const template = await getTemplate(transaction, user, templateId);
  if (template.isBuiltIn) throw new ApiError('TEMPLATE_READ_ONLY', `templateId=${templateId} is built in`);
  return template;
}

/** A school's own template has one name for both languages. The caller holds the school's lock. */
async function saveTemplate(
  transaction: Dependencies,
  user: CurrentUser,
  { id, name, skillIds }: NewTemplate & { id?: string },
): Promise<Template> {
  await getSkills(transaction, skillIds);
  const { items } = await listTemplates(transaction, user);
  if (items.some((other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase())) {
    throw new ApiError('TEMPLATE_NAME_IN_USE', `Another template has name=${name}`);
  }
  const rows = await upsertTemplates(transaction.database, [
    { id, schoolId: user.schoolId, nameEn: name, nameAf: name, skillIds },
  ]);
  return getTemplate(transaction, user, getSingleRow(rows).id);
}

export function createTemplate(
  dependencies: Dependencies,
  user: CurrentUser,
  newTemplate: NewTemplate,
): Promise<Template> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockSchool(transaction.database, user.schoolId);
    return saveTemplate(transaction, user, newTemplate);
  });
}

export function updateTemplate(
  dependencies: Dependencies,
  user: CurrentUser,
  templateId: string,
  changes: Partial<NewTemplate>,
): Promise<Template> {
  return runInTransaction(dependencies, async (transaction) => {
    const template = await lockCustomTemplate(transaction, user, templateId);
    return saveTemplate(transaction, user, { ...template, ...changes });
  });
}

export function deleteTemplate(dependencies: Dependencies, user: CurrentUser, templateId: string): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockCustomTemplate(transaction, user, templateId);
    await deleteTemplateRow(transaction.database, templateId);
  });
}
