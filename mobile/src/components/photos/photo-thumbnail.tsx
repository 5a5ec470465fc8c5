import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Button } from '../button';
import { Sheet } from '../sheet';
import { Touchable } from '../touchable';
import { Zoomable } from '../zoomable';
import { MediaImage } from './media-image';

interface PhotoProps {
  mediaId: string;
  caption?: string;
}

function PhotoSheet({ mediaId, caption, onClose }: PhotoProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const imageProps = {
    mediaId,
    label: t('photos.photo'),
    contentFit: 'contain',
    style: StyleSheet.absoluteFill,
  } as const;
  return (
    <Sheet title={t('photos.photo')} subtitle={caption} onClose={onClose}>
      <View style={styles.frame}>
        <Zoomable>
          {/* The thumbnail shows until the full photo has loaded over it. */}
          <MediaImage {...imageProps} />
          <MediaImage {...imageProps} size="full" />
        </Zoomable>
      </View>
      <Button variant="tonal" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

/** The full photo is downloaded only when the thumbnail is tapped. */
export function PhotoThumbnail({ size = 72, ...photo }: PhotoProps & { size?: number }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('photos.open')} onPress={() => setIsOpen(true)}>
        <MediaImage
          mediaId={photo.mediaId}
          label={t('photos.photo')}
          style={[styles.thumbnail, { width: size, height: size }]}
        />
      </Touchable>
      {isOpen && <PhotoSheet {...photo} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function PhotoGrid({ photos, size }: { photos: PhotoProps[]; size?: number }): ReactNode {
  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <PhotoThumbnail key={photo.mediaId} {...photo} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.medium, backgroundColor: colors.track },
  thumbnail: { borderRadius: radii.small, backgroundColor: colors.track },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
