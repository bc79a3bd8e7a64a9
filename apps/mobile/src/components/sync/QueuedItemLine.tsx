import type { OutboxItem } from '@makerspace/sync/kinds/index';
import type { Outcome } from '@makerspace/sync/queue-items';
import type { ReactElement } from 'react';

import { Stack } from '@/components/ui/Stack';

import { viewOf } from './item-views';
import { TransferProgress } from './TransferProgress';

interface Props {
  item: OutboxItem;
  result?: Outcome['result'];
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
