import { randomBytes } from 'node:crypto';

import { ApiError } from '@makerspace/sync/api-error';
import { createDevice } from '@makerspace/sync/create-device';
import { createLocalLock } from '@makerspace/sync/local-lock';
import type { Files, HttpRequest, Storage, Transport } from '@makerspace/sync/ports';
import { countUnsynced } from '@makerspace/sync/queue-items';
import { rowsOf } from '@makerspace/sync/register-rows';
import { createTransport } from '@makerspace/sync/transport';

import type { TestServer } from '../support/server';

/** Storage in a map. A write that would take it past `capacity` characters fails whole. */
export function memoryStorage() {
  const records = new Map<string, string>();
  const sizeOf = (all: Map<string, string>) => [...all].flat().join('').length;
  const disk = { records, capacity: Infinity, used: () => sizeOf(records) };
  const storage: Storage = {
    keys: async (prefix) => [...records.keys()].filter((key) => key.startsWith(prefix)),
    read: async (keys) => keys.map((key) => records.get(key) ?? null),
    async write(written) {
      if (disk.capacity < Infinity && sizeOf(new Map([...records, ...written])) > disk.capacity)
        throw new Error('The disk is full');
      for (const [key, value] of written) records.set(key, value);
    },
    remove: async (keys) => keys.forEach((key) => records.delete(key)),
  };
  return Object.assign(disk, storage);
}

export function memoryFiles() {
  const blobs = new Map<string, Blob>();
  const files: Files = {
    names: async (prefix) => [...blobs.keys()].filter((name) => name.startsWith(prefix)),
    keep: async (name, { blob }) => void blobs.set(name, blob),
    async open(name) {
      const blob = blobs.get(name);
      return blob ? { blob, bytes: blob.size, slice: async (...at) => blob.slice(...at) } : null;
    },
    remove: async (names) => names.forEach((name) => blobs.delete(name)),
  };
  return { ...files, blobs };
}

type Network = (request: HttpRequest, deliver: Transport) => ReturnType<Transport>;

export const online: Network = (request, deliver) => deliver(request);
export const offline: Network = () => Promise.reject(new ApiError('offline'));

/** The app's own device code, on a disk, a clock and a network that a test controls. */
export async function createPhone(server: TestServer, { clockError = 0, platform = 'phone' } = {}) {
  const deliver = createTransport(() => server.url);
  const controls = { network: online, clockError, requests: [] as HttpRequest[] };
  const disk = memoryStorage();
  const keychain = memoryStorage();
  const files = memoryFiles();
  const lock = createLocalLock();

  /** Another copy of the app on the same disk: the next launch, or a second tab. */
  async function launch() {
    const app = createDevice({
      storage: disk,
      secrets: keychain,
      files,
      lock,
      randomBytes,
      deviceTime: () => server.clock.now() + controls.clockError,
      transport(request) {
        controls.requests.push(request);
        return controls.network(request, deliver);
      },
    });
    await app.start();
    return app;
  }

  const phone = Object.assign(controls, {
    disk,
    keychain,
    files,
    launch,
    app: await launch(),
    restart: async () => void (phone.app = await launch()),
    async signIn({ phone: number }: { phone: string }) {
      await phone.app.signIn({ phone: number, code: await server.codeFor(number), platform });
      await phone.app.sync.check();
    },
    /** Taps one mark for each student, then Save. */
    async take(session: { id: string }, students: { id: string }[], mark: string | null) {
      for (const student of students) await phone.app.register.mark(session.id, student.id, mark);
      await phone.app.queue.release(session.id);
    },
    queue: () => phone.app.queue.store.getState(),
    session: () => phone.app.account.store.getState(),
    badge: () => countUnsynced(phone.queue().items).marks,
    /** What the register shows for a student or a note. */
    shown(session: { id: string }, subject: string) {
      return rowsOf(phone.app.local.getState(), phone.queue(), session.id)[subject]?.value ?? null;
    },
  });
  return phone;
}
