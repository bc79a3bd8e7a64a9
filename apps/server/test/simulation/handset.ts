import { sendEverything } from '@makerspace/sync/background';
import { createDevice, type Device } from '@makerspace/sync/create-device';
import { createLocalLock } from '@makerspace/sync/local-lock';
import type { Storage } from '@makerspace/sync/ports';

import { memoryFiles, memoryStorage } from '../device/phone';
import type { TestServer } from '../support/server';
import type { Network } from './network';
import type { Random } from './random';

const forever = () => new Promise<never>(() => {});

/** A phone, or a browser with two tabs, whose app can die at any write to its storage. */
export function createHandset(
  server: TestServer,
  network: Network,
  random: Random,
  platform: 'phone' | 'web',
) {
  const disk = memoryStorage();
  const keychain = memoryStorage();
  let running: ReturnType<typeof startProcess> | undefined;

  /** The tabs and background sends that share a lock, and die together. */
  function startProcess() {
    let alive = true;
    function kill() {
      alive = false;
      running = undefined;
      Object.assign(handset, { tabs: [], writesLeft: Infinity });
    }
    const whileAlive = (work) => async (input) => {
      const result = alive && (await work(input).finally(() => !alive && forever()));
      return alive ? result : forever();
    };
    const mortalWrite = (write) =>
      whileAlive(async (entries: unknown[]) => {
        if (--handset.writesLeft > 0) return write(entries);
        // None, some or all of the last write reaches the disk.
        kill();
        await write(entries.slice(0, random.below(entries.length + 1)));
      });
    const mortal = (storage: Storage): Storage => ({
      keys: whileAlive(storage.keys),
      read: whileAlive(storage.read),
      write: mortalWrite(storage.write),
      remove: mortalWrite(storage.remove),
    });

    const lock = createLocalLock();
    function open({ waitsForSync = true } = {}) {
      const device = createDevice({
        storage: mortal(disk),
        secrets: mortal(keychain),
        files: memoryFiles(),
        lock: (name, task) => (name === 'sync' && !waitsForSync ? task() : lock(name, task)),
        transport: whileAlive(network.transport),
        randomBytes: random.bytes,
        deviceTime: () => server.clock.now() + handset.clockError,
        announce: () => handset.tabs.forEach((other) => other !== device && void other.reload()),
      });
      return device;
    }
    return { kill, open };
  }

  const handset = {
    platform,
    disk,
    clockError: 0,
    /** The app dies during the write that brings this to zero. */
    writesLeft: Infinity,
    /** Empty while the app is not open. */
    tabs: [] as Device[],
    kill: () => running?.kill(),

    async launch() {
      const { open } = (running ??= startProcess());
      const tabs = platform === 'web' ? [open(), open()] : [open()];
      for (const tab of tabs) await tab.start();
      handset.tabs = tabs;
    },

    /** The system starts a send, beside the app or without it. A frozen page's turn is not waited for. */
    async wake() {
      const { open } = (running ??= startProcess());
      const worker = open({ waitsForSync: platform === 'phone' || random.chance(50) });
      await (handset.tabs.length > 0 ? worker.reload() : worker.start());
      await sendEverything(worker);
    },
  };
  return handset;
}

export type Handset = ReturnType<typeof createHandset>;
