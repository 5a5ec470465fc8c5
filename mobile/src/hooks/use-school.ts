import { useMutation } from '@tanstack/react-query';

import { uploadMedia } from '@/api/endpoints/media';
import { getSchool, getTermDates, removeLogo, setTermDates, updateSchool } from '@/api/endpoints/school';
import type { School, SchoolChanges, TermDates } from '@/api/types';
import type { LocalFile } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';
import { pickImage } from '@/lib/images';
import { queryClient } from '@/lib/query-client';

import type { Mutation, ScreenQuery } from './types';
import { invalidateAccount } from './use-account';
import { useScreenQuery } from './use-screen-query';

const SCHOOL_QUERY_KEY = ['school'];
const LOGO_MAX_DIMENSION = 600;

export function useSchool(): ScreenQuery<School> {
  return useScreenQuery({ queryKey: SCHOOL_QUERY_KEY, queryFn: getSchool });
}

export function useUpdateSchool(): Mutation<SchoolChanges, School> {
  return useMutation({
    mutationFn: updateSchool,
    onSuccess: (school) => {
      queryClient.setQueryData(SCHOOL_QUERY_KEY, school);
      invalidateAccount();
    },
  });
}

/** Opens the image picker. Cancelling it does not call `onPick`. */
export function usePickLogo(onPick: (image: LocalFile) => void): Mutation {
  return useMutation({
    mutationFn: async () => {
      const image = await pickImage(LOGO_MAX_DIMENSION);
      if (image) onPick(image);
    },
    meta: { skipsInvalidation: true },
  });
}

export function useUploadLogo(): Mutation<LocalFile> {
  const { appendFile } = useDeviceServices();
  return useMutation({
    mutationFn: (image) => uploadMedia({ purpose: 'logo' }, (formData) => appendFile(formData, image)),
  });
}

export function useRemoveLogo(): Mutation {
  return useMutation({ mutationFn: removeLogo });
}

export function useTermDates(year: number): ScreenQuery<TermDates> {
  return useScreenQuery({ queryKey: ['term-dates', year], queryFn: () => getTermDates(year) });
}

export function useSetTermDates(year: number): Mutation<TermDates> {
  return useMutation({ mutationFn: (termDates) => setTermDates(year, termDates) });
}
