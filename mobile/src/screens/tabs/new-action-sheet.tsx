import { type Href, router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import Bandage from 'lucide-react-native/icons/bandage';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Mic from 'lucide-react-native/icons/mic';
import Milk from 'lucide-react-native/icons/milk';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGrid } from '@/components/action-grid';
import type { IconAppearance } from '@/components/icon-tile';
import { Sheet } from '@/components/sheet';
import { useAccount, useIsPrincipal } from '@/hooks/use-account';

interface NewAction extends IconAppearance {
  label: string;
  href: Href;
  isHidden?: boolean;
}

export function NewActionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isPrincipal = useIsPrincipal();
  const account = useAccount().data;
  const actions: NewAction[] = [
    { label: t('register.title'), icon: CalendarCheck, tone: 'success', href: '/registers' },
    { label: t('observations.observation'), icon: Mic, tone: 'accent', href: '/observations/new' },
    { label: t('assessments.assessment'), icon: ClipboardList, tone: 'primary', href: '/assessments/new' },
    {
      label: t('babyReports.babyReport'),
      icon: Milk,
      tone: 'warning',
      href: '/baby-reports',
      isHidden: !account?.babyAddon,
    },
    { label: t('incidents.incident'), icon: Bandage, tone: 'error', href: '/incidents/new' },
    { label: t('pickups.scan'), icon: ScanLine, tone: 'neutral', href: '/pickups/scan' },
    { label: t('children.add'), icon: Baby, tone: 'success', href: '/children/new' },
    { label: t('staff.invite'), icon: UserRoundPlus, tone: 'accent', href: '/staff/invite', isHidden: !isPrincipal },
  ];

  function openAction(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={t('tabs.newTitle')} onClose={onClose}>
      <ActionGrid
        actions={actions
          .filter((action) => !action.isHidden)
          .map((action) => ({ ...action, onPress: () => openAction(action.href) }))}
      />
    </Sheet>
  );
}
