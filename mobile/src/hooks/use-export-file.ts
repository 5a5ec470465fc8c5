import { useMutation } from '@tanstack/react-query';

import type { DownloadedFile } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';

import type { Mutation } from './types';

export type ExportDestination = 'shareFile' | 'printPdf';

/** Downloads a file and hands it to the share sheet or the print dialog. */
export function useExportFile<Variables = void>(
  destination: ExportDestination,
  downloadFile: (variables: Variables) => Promise<DownloadedFile>,
): Mutation<Variables> {
  const deviceServices = useDeviceServices();
  return useMutation({
    mutationFn: async (variables) => deviceServices[destination](await downloadFile(variables)),
    meta: { skipsInvalidation: true },
  });
}
