import { device } from '@/services/device.service';

export const useOfflineStore = device.offline.store;
export const useClockStore = device.clock.store;
