import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useEnvironment } from '@/device/environment';
import { useSessionStore } from '@/store/session';

/** Shows an image from the API. `url` is relative, as the server returns it. */
export function AuthenticatedImage({
  url,
  label,
  ...props
}: Omit<ImageProps, 'source'> & { url: string; label: string }): ReactNode {
  const { apiUrl } = useEnvironment();
  const token = useSessionStore((state) => state.token);
  if (!token) return null;
  return (
    <Image
      {...props}
      accessible
      accessibilityLabel={label}
      recyclingKey={url}
      source={{ uri: apiUrl + url, headers: { Authorization: `Bearer ${token}` } }}
    />
  );
}
