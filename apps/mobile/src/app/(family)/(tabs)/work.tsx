import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildScreen } from '@/components/family/ChildScreen';
import { SessionWork } from '@/components/family/SessionWork';

export default function Work(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChildScreen title={t('common.tabs.work')}>
      {(child) => <SessionWork studentId={child.id} />}
    </ChildScreen>
  );
}
