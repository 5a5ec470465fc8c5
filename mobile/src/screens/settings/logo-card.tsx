import ImageUp from 'lucide-react-native/icons/image-up';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isRejection } from '@/api/request-error';
import type { School } from '@/api/types';
import { AuthenticatedImage } from '@/components/authenticated-image';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ErrorBanner } from '@/components/form/error-banner';
import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { usePickLogo, useRemoveLogo, useUploadLogo } from '@/hooks/use-school';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';
import { radii, spacing } from '@/theme';

export function LogoCard({ school: { logoUrl } }: { school: School }): ReactNode {
  const { t } = useTranslation();
  const uploadLogo = useUploadLogo();
  const pickLogo = usePickLogo(uploadLogo.mutate);
  const removeLogo = useRemoveLogo();

  function confirmRemoval(): void {
    requestConfirmation({
      title: t('settings.removeLogoTitle'),
      message: t('settings.removeLogoMessage'),
      confirmLabel: t('settings.removeLogo'),
      isDestructive: true,
      onConfirm: () => removeLogo.mutate(undefined, { onError: showErrorToast }),
    });
  }

  return (
    <Card style={styles.card}>
      <Row
        leading={
          logoUrl ? (
            <AuthenticatedImage url={logoUrl} label={t('settings.logo')} contentFit="contain" style={styles.logo} />
          ) : (
            <IconTile icon={Sun} tone="warning" isLarge />
          )
        }
        title={t('settings.logo')}
        subtitle={t('settings.logoHint')}
        accessory={
          logoUrl && (
            <IconButton
              variant="plain"
              tone="neutral"
              icon={Trash}
              label={t('settings.removeLogo')}
              onPress={confirmRemoval}
            />
          )
        }
      />
      <ErrorBanner error={pickLogo.error ?? uploadLogo.error} />
      {uploadLogo.isError && !isRejection(uploadLogo.error) && (
        <Button variant="link" label={t('common.retry')} onPress={() => uploadLogo.mutate(uploadLogo.variables)} />
      )}
      <Button
        variant="tonal"
        icon={ImageUp}
        label={t('settings.chooseLogo')}
        isLoading={pickLogo.isPending || uploadLogo.isPending}
        onPress={pickLogo.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, paddingTop: spacing.tiny },
  logo: { width: 60, height: 60, borderRadius: radii.small },
});
