import Trash from 'lucide-react-native/icons/trash';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EmergencyContact, EmergencyProfile, NewEmergencyContact } from '@/api/types';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { NameField, PhoneField } from '@/components/form/contact-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { useDeleteEmergencyContact, useSaveEmergencyContact } from '@/hooks/use-emergency';
import { formatPhoneNumber } from '@/lib/text';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { RelationField } from '../guardians/relation-field';
import { ContactRow } from './contact-row';

function DeleteContactButton({ contact, onDeleted }: { contact: EmergencyContact; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const deleteContact = useDeleteEmergencyContact();

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('emergency.deleteContactTitle', { name: contact.name }),
      message: t('emergency.deleteContactMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteContact.mutate(contact.id, { onSuccess: onDeleted, onError: showErrorToast }),
    });
  }

  return (
    <Button
      variant="dangerTonal"
      icon={Trash}
      label={t('common.delete')}
      isLoading={deleteContact.isPending}
      onPress={confirmDeletion}
    />
  );
}

/** Adds a contact if `contact` is undefined. */
function ContactSheet({
  childId,
  contact,
  onClose,
}: {
  childId: string;
  contact?: EmergencyContact;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const saveContact = useSaveEmergencyContact(childId, contact?.id);
  const form = useForm<NewEmergencyContact>({
    defaultValues: {
      name: contact?.name ?? '',
      relation: contact?.relation,
      phone: formatPhoneNumber(contact?.phone ?? ''),
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('emergency.contact')}
      subtitle={t('emergency.contactHint')}
      onSubmit={saveContact.mutateAsync}
      onClose={onClose}
    >
      <NameField form={form} name="name" label={t('common.fullName')} />
      <RelationField form={form} name="relation" />
      <PhoneField form={form} name="phone" autoComplete="off" />
      {contact && <DeleteContactButton contact={contact} onDeleted={onClose} />}
    </FormSheet>
  );
}

export function ContactsSection({ profile }: { profile: EmergencyProfile }): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ contact?: EmergencyContact }>();
  return (
    <>
      <SectionHeading title={t('emergency.contacts')} />
      <RowCard>
        {[...profile.guardians, ...profile.contacts].map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            onPress={contact.canEdit ? () => setSelection({ contact }) : undefined}
          />
        ))}
        <Row
          icon={UserRoundPlus}
          title={t('emergency.addContact')}
          subtitle={t('emergency.addContactHint')}
          onPress={() => setSelection({})}
        />
      </RowCard>
      {selection && (
        <ContactSheet childId={profile.id} contact={selection.contact} onClose={() => setSelection(undefined)} />
      )}
    </>
  );
}
