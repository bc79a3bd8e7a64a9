import { createDevice } from '@makerspace/sync/create-device';
import { getRandomValues } from 'expo-crypto';

import { transport } from './network.service';
import { outboxFiles } from './outbox-files.service';
import { secrets } from './secrets.service';
import { storage } from './storage.service';
import { announce, lock } from './tabs.service';

/** This phone, or this browser tab. */
export const device = createDevice({
  storage,
  secrets,
  files: outboxFiles,
  transport,
  lock,
  announce,
  deviceTime: () => Date.now(),
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
});
