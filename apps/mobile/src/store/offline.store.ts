import { device } from '@/services/device.service';

import { asHook } from './store-hook';

export const useOfflineStore = asHook(device.offline.store);
export const useClockStore = asHook(device.clock.store);
