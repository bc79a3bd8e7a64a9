import { device } from '@/services/device.service';

export const useQueueStore = device.queue.store;
export const useSyncStore = device.sync.store;
