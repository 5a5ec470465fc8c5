import { useMutation } from '@tanstack/react-query';

import { getPhotoConsent, removeProfilePhoto, setPhotoConsent } from '@/api/endpoints/consents';
import type { ConsentChange, PhotoConsent } from '@/api/types';
import type { LocalFile } from '@/device/device-services';
import { queryClient } from '@/lib/query-client';

import type { Mutation, ScreenQuery } from './types';
import { useDirectUpload } from './use-media';
import { useScreenQuery } from './use-screen-query';

export function usePhotoConsent(childId: string): ScreenQuery<PhotoConsent> {
  return useScreenQuery({ queryKey: ['photo-consent', childId], queryFn: () => getPhotoConsent(childId) });
}

export function useSetPhotoConsent(childId: string): Mutation<ConsentChange, PhotoConsent> {
  return useMutation({
    mutationFn: (change) => setPhotoConsent(childId, change),
    onSuccess: (consent) => queryClient.setQueryData(['photo-consent', childId], consent),
  });
}

export function useSetProfilePhoto(childId: string): Mutation<LocalFile> {
  const uploadFile = useDirectUpload();
  return useMutation({ mutationFn: (photo) => uploadFile(photo, { purpose: 'child_photo', childId }) });
}

export function useRemoveProfilePhoto(childId: string): Mutation {
  return useMutation({ mutationFn: () => removeProfilePhoto(childId) });
}
