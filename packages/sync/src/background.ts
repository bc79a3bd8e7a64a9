import type { Device } from './create-device';
import { readyForBatch, readyToTransfer } from './queue-order';
import type { QueueContents } from './queue-records';

/** Whether it would be worth waking a closed app. It is cheap enough to ask on every tap. */
export function hasWorkToSend({ items, unsaved, failures }: QueueContents): boolean {
  return items.some(({ id }) => !failures[id]?.rejected) || unsaved.some((item) => !item.isDraft);
}

/** For a device that the system has woken. Resolves with whether nothing is left to try again. */
export async function sendEverything({ queue, sync, transfers }: Device): Promise<boolean> {
  await sync.send();
  await transfers.run();
  const left = queue.store.getState();
  return !readyForBatch(left).length && !readyToTransfer(left).length;
}
