import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

import { AuthenticatedImage } from '../authenticated-image';
import { Button } from '../button';
import { Text } from '../text';
import { Zoomable } from '../zoomable';

const A4_ASPECT_RATIO = 210 / 297;

export function PdfPage({ url, label }: { url: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  return (
    <View style={styles.page}>
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      )}
      {status === 'failed' ? (
        <>
          <Text color="textSecondary" isCentered>
            {t('reports.pageFailed')}
          </Text>
          <Button variant="tonal" icon={RefreshCw} label={t('common.retry')} onPress={() => setStatus('loading')} />
        </>
      ) : (
        <Zoomable>
          <AuthenticatedImage
            url={url}
            label={label}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.image}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        </Zoomable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    aspectRatio: A4_ASPECT_RATIO,
    justifyContent: 'center',
    gap: spacing.gap,
    marginBottom: spacing.gap,
    padding: spacing.page,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  image: { flex: 1 },
});
