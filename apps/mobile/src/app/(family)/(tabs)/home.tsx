import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildHome } from '@/components/family/ChildHome';
import { ChildScreen } from '@/components/family/ChildScreen';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChildScreen title={t('common.tabs.home')}>
      {(child) => <ChildHome child={child} />}
    </ChildScreen>
  );
}
