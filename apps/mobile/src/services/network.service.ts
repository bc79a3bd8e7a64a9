import { ApiError, isNetworkFailure } from '@makerspace/sync/api-error';
import type { Transport } from '@makerspace/sync/ports';
import { createTransport, failureOf } from '@makerspace/sync/transport';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { serverUrl } from '@/services/server-url.service';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_EVERY_MS = 60_000;

const request = createTransport(serverUrl);
let isWatching = false;
/** At the start the app's own requests show whether the server answers, so a probe would be waste. */
let isProbing = false;

function probe(): void {
  isProbing = true;
  void NetInfo.refresh();
}

/** "Online" means that our server answers. Wi-Fi alone does not count, and no other host is asked. */
export function watchNetwork(): () => void {
  isProbing = !onlineManager.isOnline();
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/api/health`,
    reachabilityMethod: 'GET',
    async reachabilityTest({ status }) {
      onlineManager.setOnline(status === 204);
      return status === 204;
    },
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    reachabilityLongTimeout: PROBE_EVERY_MS,
    reachabilityShouldRun: () => isProbing && serverUrl() !== '',
    useNativeReachability: false,
  });
  isWatching = true;
  // Listeners get Android's verdict on the internet even so. The probe that follows it corrects it.
  const firstProbe = setTimeout(probe, PROBE_EVERY_MS);
  const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) isProbing = true;
    // Until it may probe, NetInfo calls every network unreachable.
    if (isProbing && isInternetReachable === false) onlineManager.setOnline(false);
  });
  return () => {
    isWatching = false;
    clearTimeout(firstProbe);
    stop();
  };
}

/** Every request is news about the network, and fresher than the last probe. */
function learnFrom(failure: unknown): void {
  if (!isNetworkFailure(failure)) onlineManager.setOnline(true);
  else if (isWatching && (onlineManager.isOnline() || !isProbing)) probe();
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
