import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditPages } from '@/components/privacy/AuditPages';
import { Screen } from '@/components/ui/Screen';
import { useActiveHub } from '@/hooks/useActiveHub';

export default function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  return (
    <Screen title={t('hub.menu.audit')} subtitle={hubName}>
      <AuditPages hubId={hubId} />
    </Screen>
  );
}
