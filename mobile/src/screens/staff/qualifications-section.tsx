import Award from 'lucide-react-native/icons/award';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Qualification, StaffProfile } from '@/api/types';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { SwitchField } from '@/components/form/choice-fields';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { useCanManageStaff } from '@/hooks/use-staff';
import { useDeleteQualification, useSaveQualification } from '@/hooks/use-staff-profile';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { QualificationRow } from './qualification-row';

/** Has no `id` until it is saved. */
type QualificationDraft = Pick<Qualification, 'name'> & Partial<Qualification>;

interface QualificationSheetProps {
  profile: StaffProfile;
  draft: QualificationDraft;
  onClose: () => void;
}

function QualificationSheet({ profile, draft: { id, ...draft }, onClose }: QualificationSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveQualification = useSaveQualification(profile.id, id);
  const deleteQualification = useDeleteQualification();
  const form = useForm({
    defaultValues: { name: draft.name, hasExpiry: draft.expiryDate !== null, expiryDate: draft.expiryDate ?? '' },
  });
  const hasExpiry = useWatch({ control: form.control, name: 'hasExpiry' });

  function confirmDeletion(qualificationId: string): void {
    requestConfirmation({
      title: t('staff.qualifications.deleteTitle', { name: draft.name }),
      message: t('staff.qualifications.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteQualification.mutate(qualificationId, { onSuccess: onClose, onError: showErrorToast }),
    });
  }

  return (
    <FormSheet
      form={form}
      title={t('staff.qualifications.qualification')}
      subtitle={profile.name}
      onSubmit={({ name, expiryDate }) =>
        saveQualification.mutateAsync({ name, expiryDate: hasExpiry ? expiryDate : null })
      }
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('staff.qualifications.name')}
        placeholder={t('staff.qualifications.namePlaceholder')}
      />
      <SwitchField
        form={form}
        name="hasExpiry"
        label={t('staff.qualifications.hasExpiry')}
        hint={t('staff.qualifications.alertHint')}
      />
      {hasExpiry && (
        <DateTimeField form={form} name="expiryDate" mode="date" label={t('staff.qualifications.expiryDate')} />
      )}
      {id && (
        <Button
          variant="dangerTonal"
          label={t('common.delete')}
          isLoading={deleteQualification.isPending}
          onPress={() => confirmDeletion(id)}
        />
      )}
    </FormSheet>
  );
}

export function QualificationsSection({ profile }: { profile: StaffProfile }): ReactNode {
  const { t } = useTranslation();
  const canManageStaff = useCanManageStaff();
  const [draft, setDraft] = useState<QualificationDraft | null>(null);
  return (
    <>
      <SectionHeading
        title={t('staff.qualifications.title')}
        action={
          canManageStaff ? { label: t('staff.qualifications.add'), onPress: () => setDraft({ name: '' }) } : undefined
        }
      />
      <RowCard>
        {profile.qualifications.map((qualification) => (
          <QualificationRow
            key={qualification.id}
            qualification={qualification}
            onPress={canManageStaff ? () => setDraft(qualification) : undefined}
          />
        ))}
        {profile.qualifications.length === 0 && (
          <Row
            icon={Award}
            tone="neutral"
            title={t('staff.qualifications.emptyTitle')}
            subtitle={t('staff.qualifications.emptyMessage')}
          />
        )}
      </RowCard>
      {draft && <QualificationSheet profile={profile} draft={draft} onClose={() => setDraft(null)} />}
    </>
  );
}
