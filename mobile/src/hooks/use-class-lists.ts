import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useTranslation } from 'react-i18next';

import { downloadClassList, importClassList, previewImport } from '@/api/endpoints/class-lists';
import { RequestError } from '@/api/request-error';
import type { ImportOptions, ImportPreview, ImportResult } from '@/api/types';
import type { LocalFile } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';

import type { Mutation, ScreenQuery } from './types';
import { invalidateAccount, useIsReadOnlyPlan } from './use-account';
import { useExportFile } from './use-export-file';

export interface PickedFile extends LocalFile {
  name: string;
}

/** The server's limit. Checking it here saves the mobile data of an upload that would be refused. */
const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** Opens the system's file picker. It allows every type, as chat apps and file managers disagree on that of CSV. */
export function usePickClassList(onPick: (file: PickedFile) => void): Mutation {
  const { cachedFiles } = useDeviceServices();
  return useMutation({
    mutationFn: async () => {
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset) return;
      if ((asset.size ?? 0) > MAX_FILE_BYTES) {
        cachedFiles.deleteFile(asset.uri);
        throw new RequestError('IMPORT_TOO_LARGE');
      }
      onPick({ uri: asset.uri, name: asset.name, mimeType: 'application/octet-stream' });
    },
    meta: { skipsInvalidation: true },
  });
}

/** Each fetch uploads the file, so it repeats only when the file, `options` or the plan's limit changes. */
export function useImportPreview(
  file: PickedFile,
  options: ImportOptions,
): ScreenQuery<ImportPreview> & { isFetching: boolean } {
  const { appendFile } = useDeviceServices();
  const isReadOnlyPlan = useIsReadOnlyPlan();
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: ['import-preview', file.uri, options, isReadOnlyPlan],
    queryFn: () => previewImport(options, (formData) => appendFile(formData, file)),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isSensitive: true, isUnaffectedByWrites: true },
  });
  return { data, error, refetch, isFetching };
}

export function useImportClassList(file: PickedFile): Mutation<ImportOptions, ImportResult> {
  const { appendFile } = useDeviceServices();
  return useMutation({
    mutationFn: (options) => importClassList(options, (formData) => appendFile(formData, file)),
    onSuccess: invalidateAccount,
  });
}

export function useExportClassList(variant: 'csv' | 'template'): Mutation {
  const { t } = useTranslation();
  return useExportFile('shareFile', async () => ({
    content: await downloadClassList(variant),
    fileName: `${t(`classLists.fileNames.${variant}`)}.csv`,
    mimeType: 'text/csv',
  }));
}
