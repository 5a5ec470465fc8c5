import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { CallButton } from '@/components/call-button';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { QuerySection } from '@/components/states/query-content';
import { useIsPrincipal } from '@/hooks/use-account';
import { useGuardians } from '@/hooks/use-children';
import { joinDetails } from '@/lib/text';

import { describeAccountStatus } from '../invites/account-status';
import { GuardianSheet } from './guardian-sheet';

export function GuardiansSection({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const isPrincipal = useIsPrincipal();
  const guardiansQuery = useGuardians(child.id);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedGuardian = guardiansQuery.data?.find((guardian) => guardian.id === selectedId);
  const inviteAction = isPrincipal
    ? { label: t('invites.invite'), onPress: () => router.push(`/children/${child.id}/invite`) }
    : undefined;
  return (
    <>
      <SectionHeading title={t('guardians.title')} action={inviteAction} />
      <QuerySection query={guardiansQuery}>
        {(guardians) => (
          <RowCard>
            {guardians.length === 0 && (
              <Row
                icon={HeartHandshake}
                tone="neutral"
                title={t('guardians.emptyTitle')}
                subtitle={t(isPrincipal ? 'guardians.emptyMessage' : 'guardians.emptyMessageForTeacher')}
                onPress={inviteAction?.onPress}
              />
            )}
            {guardians.map((guardian) => (
              <Row
                key={guardian.id}
                leading={<Avatar name={guardian.name} />}
                title={guardian.name}
                subtitle={joinDetails(
                  t(`guardians.relations.${guardian.relation}`),
                  describeAccountStatus(t, guardian),
                )}
                accessory={guardian.phone && <CallButton name={guardian.name} phone={guardian.phone} />}
                onPress={() => setSelectedId(guardian.id)}
              />
            ))}
          </RowCard>
        )}
      </QuerySection>
      {selectedGuardian && (
        <GuardianSheet child={child} guardian={selectedGuardian} onClose={() => setSelectedId(undefined)} />
      )}
    </>
  );
}
