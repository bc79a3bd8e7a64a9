import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSyncActions } from '@/hooks/useSyncActions';
import { useQueueStore } from '@/store/queue.store';

export function UnreadableNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { discard } = useSyncActions();
  const ids = useQueueStore((state) => state.unreadable);
  if (!ids.length) return null;
  return (
    <Notice
      tone="danger"
      title={t('sync.unreadable', { count: ids.length })}
      message={t('sync.unreadableHint')}
    >
      <Button variant="outline" label={t('sync.discard')} onPress={() => discard(ids)} />
    </Notice>
  );
}
