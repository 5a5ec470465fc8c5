import ImageUp from 'lucide-react-native/icons/image-up';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { School } from '@/api/types';
import { AuthenticatedImage } from '@/components/authenticated-image';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ErrorBanner } from '@/components/form/error-banner';
import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { useChooseLogo, useRemoveLogo } from '@/hooks/use-school';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';
import { radii } from '@/theme';

export function LogoCard({ school: { logoUrl } }: { school: School }): ReactNode {
  const { t } = useTranslation();
  const chooseLogo = useChooseLogo();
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
      <ErrorBanner error={chooseLogo.error} />
      <Button
        variant="tonal"
        icon={ImageUp}
        label={t('settings.chooseLogo')}
        isLoading={chooseLogo.isPending}
        onPress={chooseLogo.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 4 },
  logo: { width: 60, height: 60, borderRadius: radii.small },
});
