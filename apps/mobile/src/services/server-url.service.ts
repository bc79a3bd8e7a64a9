import { Platform } from 'react-native';
import { create } from 'zustand';

/** The web app is served by its server. A phone is built with an address, or is given one. */
export const CAN_CHOOSE_SERVER = Platform.OS !== 'web';

const builtIn = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');

/** The server's address, with no slash at its end. It is empty until a phone is given one. */
export const useServerStore = create<{ url: string }>(() => ({
  url: CAN_CHOOSE_SERVER ? builtIn : window.location.origin,
}));

export function serverUrl(): string {
  return useServerStore.getState().url;
}
