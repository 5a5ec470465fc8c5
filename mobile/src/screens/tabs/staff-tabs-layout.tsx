import { Tabs } from 'expo-router/js-tabs';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPrincipal } from '@/hooks/use-account';

import { NewActionSheet } from './new-action-sheet';
import type { TabItem } from './tab-bar';
import { TabsLayout } from './tabs-layout';

export function StaffTabsLayout(): ReactNode {
  const { t } = useTranslation();
  const isPrincipal = useIsPrincipal();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const items: TabItem[] = [
    { name: 'home', label: t('tabs.home'), icon: House },
    { name: 'children', label: t('tabs.children'), icon: UsersRound },
    { name: 'new', label: t('tabs.new'), icon: Plus, isRaised: true, onPress: () => setIsSheetOpen(true) },
    isPrincipal
      ? { name: 'approve', label: t('tabs.approve'), icon: BadgeCheck }
      : { name: 'assess', label: t('tabs.assess'), icon: ClipboardList },
    { name: 'more', label: t('tabs.more'), icon: LayoutGrid },
  ];
  return (
    <>
      <TabsLayout items={items}>
        <Tabs.Screen name="home" />
        <Tabs.Protected guard={isPrincipal}>
          <Tabs.Screen name="approve" />
        </Tabs.Protected>
      </TabsLayout>
      {isSheetOpen && <NewActionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
