import { createDevice, type Device } from '@makerspace/sync/create-device';
import { createLocalLock } from '@makerspace/sync/local-lock';
import type { Storage } from '@makerspace/sync/ports';

import { memoryStorage } from '../device/phone';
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
  let kill = () => {};

  const handset = {
    platform,
    disk,
    clockError: 0,
    /** The app dies during the write that brings this to zero. */
    writesLeft: Infinity,
    /** Empty while the app is not running. */
    tabs: [] as Device[],
    kill: () => kill(),

    async launch() {
      let alive = true;
      kill = () => {
        alive = false;
        handset.tabs = [];
        handset.writesLeft = Infinity;
      };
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
      const tabs: Device[] = [];
      for (let index = 0; index < (platform === 'web' ? 2 : 1); index++) {
        const tab = createDevice({
          storage: mortal(disk),
          secrets: mortal(keychain),
          lock,
          transport: whileAlive(network.transport),
          randomBytes: random.bytes,
          deviceTime: () => server.clock.now() + handset.clockError,
          announce: () => tabs.forEach((other) => other !== tab && void other.reload()),
        });
        tabs.push(tab);
        await tab.start();
      }
      handset.tabs = tabs;
    },
  };
  return handset;
}

export type Handset = ReturnType<typeof createHandset>;
