import { ofKind } from '@makerspace/sync/kinds/index';
import { latestOnly } from '@makerspace/sync/queue-items';
import { discardedWith } from '@makerspace/sync/queue-order';
import { useTranslation } from 'react-i18next';

import { device } from '@/services/device.service';
import { discardDraft } from '@/services/projects.service';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';

export interface SyncActions {
  /** Sends everything now, rejected items included. */
  retry(): Promise<void>;
  /** Warns first, counting whatever depends on these items too. */
  discard(ids: string[]): Promise<void>;
  dismiss(outcomeIds: string[]): Promise<void>;
}

const { queue, sync } = device;

export function useSyncActions(): SyncActions {
  const { t } = useTranslation();
  return {
    retry: () => queue.retryRejected().then(sync.check, showFailure),
    dismiss: (ids) => queue.dismiss(ids).catch(showFailure),
    async discard(ids) {
      const contents = queue.store.getState();
      // Unreadable records are not among the items.
      const count = latestOnly(discardedWith(contents, ids)).length || ids.length;
      const isSure = await confirm({
        title: t('sync.discardTitle'),
        message: t('sync.discardMessage', { count }),
        confirmLabel: t('sync.discard'),
        destructive: true,
      });
      if (!isSure) return;
      const project = ofKind(contents.items, 'project').find(({ id }) => ids.includes(id));
      await (project ? discardDraft(project.projectId) : queue.discard(ids)).catch(showFailure);
    },
  };
}
