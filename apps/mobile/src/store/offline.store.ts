import { device } from '@/services/device.service';

import { asHook } from './store-hook';

export const useOfflineStore = asHook(device.local);
export const useClockStore = asHook(device.clock.store);
