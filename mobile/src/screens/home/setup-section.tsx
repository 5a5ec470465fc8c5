import { type Href, router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import Blocks from 'lucide-react-native/icons/blocks';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ImageIcon from 'lucide-react-native/icons/image';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupChecklist } from '@/api/types';
import { RowCard } from '@/components/card';
import type { IconAppearance } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { joinDetails } from '@/lib/text';

import { UnsentInvitesBanner } from '../invites/unsent-invites-banner';

const STEPS: (IconAppearance & { name: keyof SetupChecklist; href: Href })[] = [
  { name: 'hasClass', icon: Blocks, tone: 'warning', href: '/classes/new' },
  { name: 'hasChild', icon: Baby, tone: 'success', href: '/children/new' },
  { name: 'hasTeacher', icon: UserRoundPlus, tone: 'accent', href: '/staff/invite' },
  { name: 'hasGuardian', icon: HeartHandshake, tone: 'error', href: '/children/invite' },
  { name: 'hasLogo', icon: ImageIcon, tone: 'primary', href: '/settings' },
];

export function SetupSection({ checklist }: { checklist: SetupChecklist }): ReactNode {
  const { t } = useTranslation();
  const remainingSteps = STEPS.filter(({ name }) => !checklist[name]);
  return (
    <>
      <SectionHeading
        title={joinDetails(t('home.setupTitle'), t('home.stepsLeft', { count: remainingSteps.length }))}
      />
      {checklist.hasGuardian && <UnsentInvitesBanner />}
      <RowCard>
        {remainingSteps.map(({ name, href, ...appearance }) => (
          <Row key={name} {...appearance} title={t(`home.setupSteps.${name}`)} onPress={() => router.push(href)} />
        ))}
      </RowCard>
    </>
  );
}
