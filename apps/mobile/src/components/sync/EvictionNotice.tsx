import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { usePersistenceStore } from '@/services/persistence.service';
import { useQueueStore } from '@/store/queue.store';

/**
 * For a browser that will not promise to keep the queue. Sending comes before installing, since an
 * app on an iPhone's home screen starts with storage of its own.
 */
export function EvictionNotice({ urgentOnly }: { urgentOnly?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const risk = usePersistenceStore((state) => state.risk);
  const isUrgent = useQueueStore(({ items }) => items.length > 0);
  if (!risk || (urgentOnly && !isUrgent)) return null;
  const steps = [
    isUrgent && t('browser.eviction.send'),
    risk === 'untilInstalled' && t(`browser.eviction.${isUrgent ? 'thenInstall' : 'install'}`),
  ];
  return (
    <Notice
      tone={isUrgent ? 'warning' : 'info'}
      title={t('browser.eviction.title')}
      message={steps.filter(Boolean).join(' ')}
    />
  );
}
