import type { ReactElement } from 'react';

import { RoleTabs } from '@/components/shell/RoleTabs';

export default function FamilyTabs(): ReactElement {
  return <RoleTabs tabs={['home', 'attendance', 'work', 'certificates']} />;
}
