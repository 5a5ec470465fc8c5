import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChildSummary } from '@/api/types';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { confirmPhotoRemoval } from '@/components/photos/confirm-photo-removal';
import { PhotoSourceSheet } from '@/components/photos/photo-source-sheet';
import { Row } from '@/components/row';
import { useRemoveProfilePhoto, useSetProfilePhoto } from '@/hooks/use-consents';
import { showErrorToast } from '@/store/toast';
import { spacing } from '@/theme';

import { ChildThumbnail } from '../children/child-thumbnail';

export function ProfilePhotoCard({ child, hasConsent }: { child: ChildSummary; hasConsent: boolean }): ReactNode {
  const { t } = useTranslation();
  const setPhoto = useSetProfilePhoto(child.id);
  const removePhoto = useRemoveProfilePhoto(child.id);
  const [isPicking, setIsPicking] = useState(false);
  const removeButton = (
    <IconButton
      variant="plain"
      tone="neutral"
      icon={Trash}
      label={t('photos.remove')}
      onPress={() => confirmPhotoRemoval(() => removePhoto.mutate(undefined, { onError: showErrorToast }))}
    />
  );
  return (
    <Card style={styles.card}>
      <Row
        leading={<ChildThumbnail child={child} />}
        title={t('consents.profilePhoto')}
        subtitle={t(hasConsent ? 'consents.profilePhotoHint' : 'consents.profilePhotoNeedsConsent')}
        isLoading={removePhoto.isPending}
        accessory={child.photoUrl && removeButton}
      />
      <Button
        variant="tonal"
        icon={hasConsent ? Camera : CameraOff}
        label={t(child.photoUrl ? 'photos.change' : 'photos.add')}
        isDisabled={!hasConsent}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <PhotoSourceSheet onPhoto={setPhoto.mutateAsync} onClose={() => setIsPicking(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.tiny, paddingTop: spacing.tiny } });
