import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, type TabName } from './TabBar';

/** The tabs of one role. `closed` names the group's tabs that this role may not reach. */
export function RoleTabs({
  tabs,
  closed = [],
}: {
  tabs: TabName[];
  closed?: TabName[];
}): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}>
      {[...tabs, ...closed].map((name) => (
        <Tabs.Protected key={name} guard={tabs.includes(name)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
