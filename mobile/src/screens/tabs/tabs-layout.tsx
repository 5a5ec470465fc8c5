import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBarHeightContext } from '@/components/screen/insets';

import { TAB_BAR_HEIGHT, TabBar, type TabItem } from './tab-bar';

/** `children` declare the routes. The first is the one to which Android's back button returns. */
export function TabsLayout({ items, children }: { items: TabItem[]; children: ReactNode }): ReactNode {
  return (
    <TabBarHeightContext value={TAB_BAR_HEIGHT}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            items={items}
            selectedName={state.routes[state.index]?.name}
            onSelect={(name) => navigation.navigate(name)}
          />
        )}
      >
        {children}
      </Tabs>
    </TabBarHeightContext>
  );
}
