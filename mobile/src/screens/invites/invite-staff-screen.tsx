import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, SelectField } from '@/components/form/choice-fields';
import { QueryScreen } from '@/components/states/query-content';
import { useClasses } from '@/hooks/use-classes';
import { useInterfaceLanguage } from '@/hooks/use-language';

import { createStaffClassOptions } from '../classes/class-options';
import { createRoleOptions } from '../staff/role-options';
import { InviteForm } from './invite-form';

export function InviteStaffScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  return (
    <QueryScreen query={useClasses()} title={t('staff.invite')} skeleton="form">
      {(classes) => (
        <InviteForm
          title={t('staff.invite')}
          defaultValues={{ role: 'teacher', classId: null, language }}
          renderRoleFields={(form) => (
            <>
              <ChoiceField
                form={form}
                name="role"
                label={t('staff.role')}
                options={createRoleOptions(t, ['teacher', 'principal'])}
              />
              <SelectField
                form={form}
                name="classId"
                label={t('classes.class')}
                options={createStaffClassOptions(t, classes)}
                isOptional
              />
            </>
          )}
        />
      )}
    </QueryScreen>
  );
}
