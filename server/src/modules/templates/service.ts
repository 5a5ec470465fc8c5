import type { TemplateRow } from '../../db/tables/skills.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getLocalizedField } from '../../i18n/translator.ts';
import { findTemplate, selectTemplateSummaries } from './queries.ts';
import type { TemplateSummary } from './schemas.ts';

export async function listTemplates(
  { database }: Dependencies,
  user: CurrentUser,
): Promise<{ items: TemplateSummary[] }> {
  const rows = await selectTemplateSummaries(database, user.schoolId);
  return { items: rows.map((row) => ({ ...row, name: getLocalizedField(row, 'name', user.language) })) };
}

export async function getTemplate(
  { database }: Dependencies,
  user: CurrentUser,
  templateId: string,
): Promise<TemplateRow & TemplateSummary> {
  const template = await findTemplate(database, user.schoolId, templateId);
  if (!template) throw new NotFoundError('templateId', templateId);
  return {
    ...template,
    name: getLocalizedField(template, 'name', user.language),
    skillCount: template.skillIds.length,
  };
}
