import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useQueueStore } from '@/store/queue.store';

export function UnknownNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useQueueStore((state) => state.unknown.length);
  if (!count) return null;
  return (
    <Notice tone="warning" title={t('sync.unknown', { count })} message={t('sync.unknownHint')} />
  );
}
