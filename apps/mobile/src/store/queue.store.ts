import { device } from '@/services/device.service';

import { asHook } from './store-hook';

export const useQueueStore = asHook(device.queue.store);
export const useSyncStore = asHook(device.sync.store);
export const useTransferStore = asHook(device.transfers.store);
