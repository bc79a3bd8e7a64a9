import { type ReactElement, useEffect } from 'react';

import { RoleTabs } from '@/components/shell/RoleTabs';
import { finishPicking } from '@/services/interrupted-picking.service';
import { openDraft } from '@/store/navigation';
import { useSessionStore } from '@/store/session.store';
import { showFailure } from '@/store/show-failure';

export default function StaffTabs(): ReactElement {
  const coordinating = useSessionStore(({ activeRole }) => activeRole === 'coordinator');
  useEffect(() => {
    finishPicking().then((draft) => draft && openDraft(draft), showFailure);
  }, []);
  return coordinating ? (
    <RoleTabs tabs={['today', 'timetable', 'students', 'hub']} />
  ) : (
    <RoleTabs tabs={['today', 'timetable', 'students']} closed={['hub']} />
  );
}
