import { ApiError, isNetworkFailure } from '@makerspace/sync/api-error';
import type { Transport } from '@makerspace/sync/ports';
import { createTransport, failureOf } from '@makerspace/sync/transport';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { serverUrl } from '@/services/server-url.service';

const PROBE_TIMEOUT_MS = 8000;

const request = createTransport(serverUrl);
let isWatching = false;

/** "Online" means that our server answers. Wi-Fi alone does not count, and no other host is asked. */
export function watchNetwork(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/api/health`,
    reachabilityMethod: 'GET',
    async reachabilityTest({ status }) {
      onlineManager.setOnline(status === 204);
      return status === 204;
    },
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    reachabilityShouldRun: () => serverUrl() !== '',
    useNativeReachability: false,
  });
  isWatching = true;
  // Listeners get Android's verdict on the internet even so. The probe that follows it corrects it.
  const stop = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) onlineManager.setOnline(false);
  });
  return () => {
    isWatching = false;
    stop();
  };
}

/** Every request is news about the network, and fresher than the last probe. */
function learnFrom(failure: unknown): void {
  if (!isNetworkFailure(failure)) onlineManager.setOnline(true);
  else if (isWatching && onlineManager.isOnline()) void NetInfo.refresh();
}

export const transport: Transport = async (httpRequest) => {
  if (!serverUrl()) throw new ApiError('no_server');
  const reply = await request(httpRequest).catch((error: unknown) => {
    if (isNetworkFailure(error)) learnFrom(error);
    throw error;
  });
  learnFrom(failureOf(reply));
  return reply;
};
