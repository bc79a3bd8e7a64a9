import type { OutboxItem } from '@makerspace/sync/kinds/index';
import type { Outcome } from '@makerspace/sync/queue-items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useQueueStore, useTransferStore } from '@/store/queue.store';

import { viewOf } from './item-views';

interface Props {
  item: OutboxItem;
  result?: Outcome['result'];
}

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

export function QueuedItemLine({ item, result }: Props): ReactElement {
  const { Line } = viewOf(item);
  return (
    <Stack gap="xs">
      <Line item={item} result={result} />
      <TransferProgress itemId={item.id} />
    </Stack>
  );
}
