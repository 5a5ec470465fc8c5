import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { AutosaveInput } from '@/components/form/autosave-input';
import { FieldFrame } from '@/components/form/field-frame';
import { IconButton } from '@/components/icon-button';
import { SpaceBetween } from '@/components/layout';
import { confirmPhotoRemoval } from '@/components/photos/confirm-photo-removal';
import { PhotoSourceSheet } from '@/components/photos/photo-source-sheet';
import { PhotoThumbnail } from '@/components/photos/photo-thumbnail';
import { MessageState } from '@/components/states/message-state';
import { showToast } from '@/store/toast';

import { MAX_NOTE_LENGTH } from './body-point-sheet';
import type { WizardFieldProps } from './types';

export function PhotosField({ editor: { incident, editIncident, addPhoto }, field }: WizardFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { photos } = incident;
  const captionLabel = t('incidents.wizard.caption');

  function setCaption(mediaId: string, caption: string): void {
    editIncident({ photos: photos.map((photo) => (photo.mediaId === mediaId ? { mediaId, caption } : photo)) });
  }

  function removePhoto(mediaId: string): void {
    confirmPhotoRemoval(() => editIncident({ photos: photos.filter((photo) => photo.mediaId !== mediaId) }));
  }

  function openPicker(): void {
    if (photos.length === field.maximum) showToast(t('incidents.wizard.limitReached', { maximum: field.maximum }));
    else setIsPicking(true);
  }

  const addAction = { icon: Camera, label: t('photos.add'), onPress: openPicker };
  return (
    <>
      {photos.map(({ mediaId, caption }) => (
        <Card key={mediaId}>
          <SpaceBetween>
            <PhotoThumbnail mediaId={mediaId} caption={caption} size={112} />
            <IconButton
              variant="tonal"
              tone="error"
              icon={Trash}
              label={t('photos.remove')}
              onPress={() => removePhoto(mediaId)}
            />
          </SpaceBetween>
          <FieldFrame label={t('common.optionalField', { label: captionLabel })}>
            <AutosaveInput
              aria-label={captionLabel}
              value={caption}
              maxLength={MAX_NOTE_LENGTH}
              returnKeyType="done"
              onChange={(text) => setCaption(mediaId, text)}
            />
          </FieldFrame>
        </Card>
      ))}
      {photos.length > 0 ? (
        <Button variant="secondary" {...addAction} />
      ) : (
        <MessageState
          icon={Camera}
          title={t('incidents.wizard.noPhotosTitle')}
          message={t('incidents.wizard.noPhotosMessage')}
          secondaryAction={addAction}
        />
      )}
      {isPicking && <PhotoSourceSheet onPhoto={addPhoto} onClose={() => setIsPicking(false)} />}
    </>
  );
}
