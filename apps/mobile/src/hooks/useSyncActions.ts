import { useTranslation } from 'react-i18next';

import { device } from '@/services/device.service';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';

export interface SyncActions {
  /** Sends everything now, rejected items included. */
  retry(): Promise<void>;
  /** Warns first. `count` is the number of marks and notes that the user would lose. */
  discard(ids: string[], count: number): Promise<void>;
  dismiss(outcomeIds: string[]): Promise<void>;
}

const { queue, sync } = device;

export function useSyncActions(): SyncActions {
  const { t } = useTranslation();
  return {
    retry: () => queue.retryRejected().then(sync.check, showFailure),
    dismiss: (ids) => queue.dismiss(ids).catch(showFailure),
    async discard(ids, count) {
      const isSure = await confirm({
        title: t('attendance.sync.discardTitle'),
        message: t('attendance.sync.discardMessage', { count }),
        confirmLabel: t('attendance.sync.discard'),
        destructive: true,
      });
      if (isSure) await queue.discard(ids).catch(showFailure);
    },
  };
}
