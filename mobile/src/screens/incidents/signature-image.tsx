import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IncidentSignature } from '@/api/types';
import { MediaImage } from '@/components/photos/media-image';
import { colors, radii } from '@/theme';

export function SignatureImage({ signature: { mediaId, name } }: { signature: IncidentSignature }): ReactNode {
  const { t } = useTranslation();
  return (
    <MediaImage
      mediaId={mediaId}
      label={t('signatures.signatureOf', { name })}
      contentFit="contain"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    width: 96,
    height: 54,
    borderRadius: radii.tiny,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
