import axios, { isAxiosError, isCancel } from 'axios';

import { ApiError } from '@/lib/api-error';
import { isRecord } from '@/lib/json';

import type { HttpReply, Transport } from './ports';

const TIMEOUT_MS = 15_000;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

export function createTransport(serverUrl: () => string, timeout = TIMEOUT_MS): Transport {
  return async ({ method, path, token, params, body, headers, options }) => {
    try {
      const { status, data } = await axios.request<unknown>({
        method,
        url: `${serverUrl()}/api${path}`,
        params,
        data: body,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        timeout,
        maxRedirects: 0,
        validateStatus: null,
        transitional: { clarifyTimeoutError: true },
        ...options,
      });
      return { status, body: data };
    } catch (error) {
      if (isCancel(error)) throw new ApiError('cancelled');
      throw new ApiError(isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
    }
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
