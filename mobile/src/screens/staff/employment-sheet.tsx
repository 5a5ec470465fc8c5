import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StaffProfile } from '@/api/types';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { useUpdateStaffProfile } from '@/hooks/use-staff-profile';

export function EmploymentSheet({ profile, onClose }: { profile: StaffProfile; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useUpdateStaffProfile(profile.id);
  const form = useForm({
    defaultValues: { employeeNumber: profile.employeeNumber ?? '', startDate: profile.startDate },
  });
  return (
    <FormSheet
      form={form}
      title={t('staff.employment.title')}
      subtitle={profile.name}
      onSubmit={(values) => updateProfile.mutateAsync(values)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="employeeNumber"
        label={t('staff.employment.employeeNumber')}
        hint={t('staff.employment.employeeNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <DateTimeField
        form={form}
        name="startDate"
        mode="date"
        label={t('staff.employment.startDate')}
        hint={t('staff.employment.startDateHint')}
      />
    </FormSheet>
  );
}
