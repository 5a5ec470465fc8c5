import { sendRequest } from '../request';
import type { TemplateSummary } from '../types';

export async function listTemplates(): Promise<TemplateSummary[]> {
  return (await sendRequest('get', '/templates', {})).items;
}
