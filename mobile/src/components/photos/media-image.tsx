import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useQueuedFileUri } from '@/hooks/use-media';

import { AuthenticatedImage } from '../authenticated-image';

interface MediaImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  mediaId: string;
  label: string;
  size?: 'full' | 'thumbnail';
}

/** Shows an uploaded image, or the phone's own copy while the upload is queued. */
export function MediaImage({ mediaId, label, size = 'thumbnail', ...imageProps }: MediaImageProps): ReactNode {
  const uri = useQueuedFileUri(mediaId);
  if (uri) return <Image {...imageProps} accessible accessibilityLabel={label} cachePolicy="none" source={{ uri }} />;
  return <AuthenticatedImage {...imageProps} url={`/media/${mediaId}?size=${size}`} label={label} />;
}
