import { device } from '@/services/device.service';

export const { store: useSessionStore, setUser, setActiveRole } = device.account;
