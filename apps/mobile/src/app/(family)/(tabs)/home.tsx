import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildScreen } from '@/components/family/ChildScreen';

export default function Home(): ReactElement {
  const { t } = useTranslation();
  return <ChildScreen title={t('common.tabs.home')}>{() => null}</ChildScreen>;
}
