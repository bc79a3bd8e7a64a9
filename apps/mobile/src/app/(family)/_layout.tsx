import type { ReactElement } from 'react';

import { ConsentGate } from '@/components/privacy/ConsentGate';
import { ScreenStack } from '@/components/shell/ScreenStack';

export default function FamilyLayout(): ReactElement {
  return (
    <ConsentGate>
      <ScreenStack />
    </ConsentGate>
  );
}
