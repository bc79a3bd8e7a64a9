import { useTranslation } from 'react-i18next';

import { errorText } from '@/lib/error-text';
import { device } from '@/services/device.service';
import { confirm } from '@/store/confirm.store';
import { toast } from '@/store/toast.store';

export interface SyncActions {
  /** Sends everything now, rejected items included. */
  retry(): Promise<void>;
  /** Warns first. `count` is the number of marks and notes that the user would lose. */
  discard(ids: string[], count: number): Promise<void>;
  dismiss(outcomeIds: string[]): Promise<void>;
}

const { queue, sync } = device;
const report = (error: unknown): void => toast.error(errorText(error));

export function useSyncActions(): SyncActions {
  const { t } = useTranslation();
  return {
    retry: () => queue.forgive().then(sync.check, report),
    dismiss: (ids) => queue.dismiss(ids).catch(report),
    async discard(ids, count) {
      const isSure = await confirm({
        title: t('attendance.sync.discardTitle'),
        message: t('attendance.sync.discardMessage', { count }),
        confirmLabel: t('attendance.sync.discard'),
        destructive: true,
      });
      if (isSure) await queue.discard(ids).catch(report);
    },
  };
}
