import axios from 'axios';

import { ApiError } from './api-error';
import { isRecord } from './json';
import type { HttpReply, Transport } from './ports';
import { unlessStalled } from './stall';

/** An upload's last bytes count as sent while in the network's buffers, and files queue for checks. */
const UPLOAD_ANSWER_MS = 120_000;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

/**
 * The time is kept here, since React Native on Android reports its own time-out as a lost network.
 * An upload or a download times out only when it stops moving, however long it takes in all.
 */
export function createTransport(serverUrl: () => string, timeoutMs?: number): Transport {
  return ({ method, path, token, body, headers, signal, onProgress }) => {
    async function send(
      stop: AbortSignal,
      moved: (patienceMs?: number) => void,
    ): Promise<HttpReply> {
      const report = ({ progress = 0 }): void => {
        moved(progress < 1 ? undefined : UPLOAD_ANSWER_MS);
        onProgress?.(progress);
      };
      try {
        const { status, data } = await axios.request<unknown>({
          method,
          url: `${serverUrl()}/api${path}`,
          data: body,
          // Phones pay for each byte, and the API answers the same whatever is accepted.
          headers: {
            Accept: '*/*',
            ...headers,
            ...(token && { Authorization: `Bearer ${token}` }),
          },
          signal: stop,
          maxRedirects: 0,
          validateStatus: null,
          onUploadProgress: onProgress && report,
          onDownloadProgress: method === 'GET' ? () => moved() : undefined,
        });
        return { status, body: data };
      } catch {
        throw new ApiError('offline');
      }
    }
    return unlessStalled(signal, send, timeoutMs);
  };
}

/**
 * Our server answers in JSON or with 204, and names each failure. Anything else came from a
 * captive portal or a gateway, so it is neither data nor a reason to sign anyone out.
 */
export function failureOf({ status, body }: HttpReply): ApiError | null {
  if (status === 204 || (status >= 200 && status < 300 && isRecord(body))) return null;
  if (isRecord(body) && typeof body.code === 'string' && typeof body.message === 'string')
    return new ApiError({ ...body, code: body.code, message: body.message }, status);
  if (status === 413) return new ApiError('too_large', status);
  const isGateway = status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED;
  return new ApiError(isGateway ? 'server_error' : 'offline');
}
