import type { ReactElement } from 'react';

import { RoleTabs } from '@/components/shell/RoleTabs';
import { useSessionStore } from '@/store/session.store';

export default function StaffTabs(): ReactElement {
  const coordinating = useSessionStore(({ activeRole }) => activeRole === 'coordinator');
  return coordinating ? (
    <RoleTabs tabs={['today', 'timetable', 'students', 'hub']} />
  ) : (
    <RoleTabs tabs={['today', 'timetable', 'students']} closed={['hub']} />
  );
}
