import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/device/device-services';
import { usePhotoPicker } from '@/hooks/use-photo-picker';

import { DividedRows } from '../card';
import { ErrorBanner } from '../form/error-banner';
import { Row } from '../row';
import { Sheet } from '../sheet';
import { PermissionBanner } from '../states/permission-banner';

interface PhotoSourceSheetProps {
  onPhoto: (photo: LocalFile) => unknown;
  onClose: () => void;
}

/** Offers the camera and the phone's own photos. It closes once `onPhoto` succeeds. */
export function PhotoSourceSheet({ onPhoto, onClose }: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { pickPhoto, pendingSource, cameraDenial, error } = usePhotoPicker(async (photo) => {
    await onPhoto(photo);
    onClose();
  });
  return (
    <Sheet title={t('photos.add')} onClose={onClose}>
      {cameraDenial && (
        <PermissionBanner
          icon={CameraOff}
          title={t('photos.deniedTitle')}
          message={t('photos.deniedMessage')}
          canAskAgain={cameraDenial.canAskAgain}
        />
      )}
      <ErrorBanner error={error} />
      <DividedRows>
        <Row
          icon={Camera}
          title={t('photos.take')}
          subtitle={t('photos.takeHint')}
          isLoading={pendingSource === 'camera'}
          onPress={() => pickPhoto('camera')}
        />
        <Row
          icon={Images}
          tone="accent"
          title={t('photos.choose')}
          isLoading={pendingSource === 'library'}
          onPress={() => pickPhoto('library')}
        />
      </DividedRows>
    </Sheet>
  );
}
