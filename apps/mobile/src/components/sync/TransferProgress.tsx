import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useQueueStore, useTransferStore } from '@/store/queue.store';

/** How far an item's own transfer has got. Nothing is drawn before it starts, or once refused. */
export function TransferProgress({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation();
  const fraction = useTransferStore((state) => state.progress[itemId] ?? 0);
  const isSending = useTransferStore((state) => state.sending === itemId);
  const isRefused = useQueueStore((state) => state.failures[itemId]?.rejected);
  if (!fraction || isRefused) return null;
  const percent = Math.floor(fraction * 100);
  const label = t(isSending ? 'sync.sending' : 'sync.paused', { percent });
  return (
    <>
      <ProgressBar value={fraction} label={label} />
      <Text variant="caption" muted aria-hidden>
        {label}
      </Text>
    </>
  );
}
