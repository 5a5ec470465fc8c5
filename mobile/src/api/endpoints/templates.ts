import { revalidateResource, sendRequest } from '../request';
import type { NewTemplate, Template, TemplateSummary } from '../types';

export async function listTemplates(): Promise<TemplateSummary[]> {
  return (await revalidateResource('/templates', {})).items;
}

export function getTemplate(templateId: string): Promise<Template> {
  return sendRequest('get', '/templates/{templateId}', { path: { templateId } });
}

export function createTemplate(body: NewTemplate): Promise<Template> {
  return sendRequest('post', '/templates', { body });
}

export function updateTemplate(templateId: string, body: NewTemplate): Promise<Template> {
  return sendRequest('patch', '/templates/{templateId}', { path: { templateId }, body });
}

export function deleteTemplate(templateId: string): Promise<void> {
  return sendRequest('delete', '/templates/{templateId}', { path: { templateId } });
}
