import { device } from '@/services/device.service';

import { asHook } from './store-hook';

export const useSessionStore = asHook(device.account.store);
export const { setUser, setActiveRole } = device.account;
