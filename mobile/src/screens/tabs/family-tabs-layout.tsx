import { Tabs } from 'expo-router/js-tabs';
import Baby from 'lucide-react-native/icons/baby';
import House from 'lucide-react-native/icons/house';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabItem } from './tab-bar';
import { TabsLayout } from './tabs-layout';

export function FamilyTabsLayout(): ReactNode {
  const { t } = useTranslation();
  const items: TabItem[] = [
    { name: 'today', label: t('tabs.today'), icon: House },
    { name: 'pickup', label: t('pickups.title'), icon: QrCode, isRaised: true },
    { name: 'my-child', label: t('tabs.myChild'), icon: Baby },
  ];
  return (
    <TabsLayout items={items}>
      <Tabs.Screen name="today" />
    </TabsLayout>
  );
}
