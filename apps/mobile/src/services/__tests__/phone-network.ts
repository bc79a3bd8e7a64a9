// React Native's own XMLHttpRequest, over a stand-in for its native half that makes real requests.
// Each platform's habits are as in NetworkingModule.kt and RCTNetworking.mm. Import it before axios.
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

const isAndroid = Platform.OS === 'android';
const calls = new Map<number, AbortController>();

// A request can outlive its test file, after which no module may be used.
let isRunning = true;
afterAll(() => {
  for (const id of calls.keys())
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, 'Socket closed']);
  isRunning = false;
});

export const radio = { hasSignal: true };

/** Both platforms gzip a string that is labelled so. Android drops the label from any other body. */
function encode(data, headers: Headers) {
  if (data.string !== undefined)
    return headers.get('content-encoding') === 'gzip' ? gzipSync(data.string) : data.string;
  if (isAndroid) headers.delete('content-encoding');
  return data.base64 && Buffer.from(data.base64, 'base64');
}

async function send(id: number, { method, url, data, timeout, headers: given }) {
  const call = new AbortController();
  calls.set(id, call);
  const report = (event, ...details) =>
    isRunning && calls.has(id) && DeviceEventEmitter.emit(event, [id, ...details]);
  const timer = timeout && setTimeout(() => call.abort(), timeout);
  try {
    const response = await new Promise((resolve, reject) => {
      if (!radio.hasSignal) throw new Error('Unable to resolve host');
      const headers = new Headers(given);
      const body = encode(data, headers);
      request(url, { method, headers: Object.fromEntries(headers), signal: call.signal }, resolve)
        .on('error', reject)
        .end(body);
    });
    report('didReceiveNetworkResponse', response.statusCode, {}, url);
    report('didReceiveNetworkData', await text(response));
    report('didCompleteNetworkResponse', null);
  } catch (error) {
    // Android reports its own time-out as it does any other failure.
    report('didCompleteNetworkResponse', error.message, call.signal.aborted && !isAndroid);
  } finally {
    clearTimeout(timer);
  }
}

function abortRequest(id: number) {
  calls.get(id)?.abort();
  calls.delete(id);
}

let lastId = 0;
Object.assign(NativeModules.Networking, {
  sendRequest: isAndroid
    ? (method, url, id, headers, data, _type, _incremental, timeout) =>
        send(id, { method, url, headers, data, timeout })
    : (query, onSent) => {
        onSent(++lastId);
        return send(lastId, query);
      },
  abortRequest,
});
Object.assign(globalThis, { XMLHttpRequest });
