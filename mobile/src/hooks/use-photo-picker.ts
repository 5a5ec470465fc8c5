import { useMutation } from '@tanstack/react-query';

import type { LocalFile, PermissionResult } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';
import { acquirePhoto, type PhotoSource } from '@/lib/images';

interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => void;
  /** Set from the tap until `onPhoto` has finished. */
  pendingSource: PhotoSource | undefined;
  /** Set if the last attempt was refused the camera. The library needs no permission. */
  cameraDenial: PermissionResult | undefined;
  error: Error | null;
}

/** Takes or chooses a photo, scales it down and passes it to `onPhoto`. Cancelling calls nothing. */
export function usePhotoPicker(onPhoto: (photo: LocalFile) => unknown): PhotoPicker {
  const { requestCameraPermission, cachedFiles } = useDeviceServices();

  async function pickPhoto(source: PhotoSource): Promise<{ cameraDenial?: PermissionResult }> {
    if (source === 'camera') {
      const permission = await requestCameraPermission();
      if (!permission.granted) return { cameraDenial: permission };
    }
    const photo = await acquirePhoto(source, cachedFiles);
    if (photo) await onPhoto(photo);
    return {};
  }

  const { mutate, variables, isPending, data, error } = useMutation({
    mutationFn: pickPhoto,
    meta: { skipsInvalidation: true },
  });
  return {
    pickPhoto: mutate,
    pendingSource: isPending ? variables : undefined,
    cameraDenial: data?.cameraDenial,
    error,
  };
}
