import { DAY_MS, dayOf } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { TOKEN_IDLE_MS } from './tokens';

export async function purgeSpentCredentials({ db, now }: Context): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<', now()).execute();
  await db.deleteFrom('codeCounts').where('day', '<', dayOf(now())).execute();
  await db
    .deleteFrom('signInLimits')
    .where('updatedAt', '<', now() - DAY_MS)
    .execute();
  await db
    .deleteFrom('tokens')
    .where('lastUsedAt', '<', now() - TOKEN_IDLE_MS)
    .execute();
}
