import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NewPickupPerson } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { Card, RowCard } from '@/components/card';
import { IdNumberField, NameField, PhoneField } from '@/components/form/contact-fields';
import { FormScreen } from '@/components/form/form-screen';
import { IconButton } from '@/components/icon-button';
import { PhotoSourceSheet } from '@/components/photos/photo-source-sheet';
import { Row } from '@/components/row';
import type { LocalFile } from '@/device/device-services';
import { useDirectUpload } from '@/hooks/use-media';

import { RelationField } from '../guardians/relation-field';

/** The photo is uploaded when it is chosen, and the form holds its id. */
function PhotoCard({ form, childId }: { form: UseFormReturn<NewPickupPerson>; childId: string }): ReactNode {
  const { t } = useTranslation();
  const uploadFile = useDirectUpload();
  const [isPicking, setIsPicking] = useState(false);
  const [name, photoMediaId] = useWatch({ control: form.control, name: ['name', 'photoMediaId'] });

  function setPhoto(mediaId: string | null): void {
    form.setValue('photoMediaId', mediaId, { shouldDirty: true });
  }

  async function uploadPhoto(photo: LocalFile): Promise<void> {
    setPhoto((await uploadFile(photo, { purpose: 'pickup_photo', childId })).id);
  }

  return (
    <>
      <RowCard>
        <Row
          icon={Camera}
          leading={
            photoMediaId && <Avatar name={name} photoUrl={`/media/${photoMediaId}?size=thumbnail`} size="medium" />
          }
          title={t(photoMediaId ? 'photos.change' : 'photos.add')}
          subtitle={t('pickupPeople.photoHint')}
          accessory={
            photoMediaId && (
              <IconButton
                variant="plain"
                tone="neutral"
                icon={Trash}
                label={t('photos.remove')}
                onPress={() => setPhoto(null)}
              />
            )
          }
          onPress={() => setIsPicking(true)}
        />
      </RowCard>
      {isPicking && <PhotoSourceSheet onPhoto={uploadPhoto} onClose={() => setIsPicking(false)} />}
    </>
  );
}

interface PersonFormProps {
  title: string;
  subtitle?: string;
  childId: string;
  /** A guardian's name, relation and phone belong to the account. */
  isGuardian?: boolean;
  defaultValues: NewPickupPerson;
  onSubmit: (values: NewPickupPerson) => Promise<void>;
}

export function PersonForm({ childId, isGuardian, defaultValues, ...screenProps }: PersonFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  return (
    <FormScreen form={form} {...screenProps}>
      <PhotoCard form={form} childId={childId} />
      <Card>
        {!isGuardian && (
          <>
            <NameField form={form} name="name" label={t('common.fullName')} />
            <RelationField form={form} name="relation" />
            <PhoneField form={form} name="phone" nextName="idNumber" autoComplete="off" />
          </>
        )}
        <IdNumberField form={form} name="idNumber" hint={t('pickupPeople.idNumberHint')} />
      </Card>
    </FormScreen>
  );
}
