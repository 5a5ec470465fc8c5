import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GuardianRelation } from '@/api/types';
import { ChoiceField } from '@/components/form/choice-fields';
import { QueryScreen } from '@/components/states/query-content';
import { useChild } from '@/hooks/use-children';
import { formatFullName } from '@/lib/names';

import { ChooseChildScreen } from '../children/choose-child-screen';
import { InviteForm } from './invite-form';

const RELATIONS: GuardianRelation[] = ['mother', 'father', 'grandparent', 'guardian'];

export function ChooseChildForInviteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ChooseChildScreen
      title={t('guardians.invite')}
      onSelect={(child) => router.push(`/children/${child.id}/invite`)}
    />
  );
}

export function InviteGuardianScreen(): ReactNode {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const relationOptions = RELATIONS.map((value) => ({ value, label: t(`guardians.relations.${value}`) }));
  return (
    <QueryScreen query={useChild(childId)} title={t('guardians.invite')} skeleton="form">
      {(child) => (
        <InviteForm
          title={t('guardians.invite')}
          subtitle={formatFullName(child)}
          defaultValues={{ role: 'parent', childIds: [childId], language: child.language }}
          renderRoleFields={(form) => (
            <ChoiceField form={form} name="relation" label={t('guardians.relation')} options={relationOptions} />
          )}
        />
      )}
    </QueryScreen>
  );
}
