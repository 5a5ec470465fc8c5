import { downloadFile, sendRequest } from '../request';
import type { ImportOptions, ImportPreview, ImportResult } from '../types';

type AppendFile = (formData: FormData) => Promise<void>;

async function buildImportBody(options: ImportOptions, appendFile: AppendFile): Promise<FormData> {
  const body = new FormData();
  body.append('options', JSON.stringify(options));
  await appendFile(body);
  return body;
}

export async function previewImport(options: ImportOptions, appendFile: AppendFile): Promise<ImportPreview> {
  return sendRequest('post', '/children/import/preview', { body: await buildImportBody(options, appendFile) });
}

export async function importClassList(options: ImportOptions, appendFile: AppendFile): Promise<ImportResult> {
  return sendRequest('post', '/children/import', { body: await buildImportBody(options, appendFile) });
}

export function downloadClassList(variant: 'csv' | 'template'): Promise<ArrayBuffer> {
  return downloadFile(`/class-list/${variant}`, {});
}
