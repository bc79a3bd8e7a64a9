// The operator's view of the hubs. An open hub cannot lose its last coordinator, so a hub is closed
// exactly while it has none.
import type { Hub, NewHub } from '@makerspace/domain/hubs/schemas';

import type { Context } from '../../platform/context';
import { groupBy } from '../../platform/db/bulk';
import { write } from '../../platform/write';
import { claimName } from '../hubs/names';
import { addStaff, createHub } from '../hubs/queries';

export interface HubSummary extends Pick<Hub, 'id' | 'name' | 'district'> {
  status: 'open' | 'closed';
  coordinators: (string | null)[];
  students: number;
  openDataRequests: number;
}

export async function listHubs({ db }: Context): Promise<HubSummary[]> {
  const hubs = await db
    .selectFrom('hubs')
    .select(['id', 'name', 'district'])
    .select(({ selectFrom, fn }) => [
      selectFrom('students')
        .select(fn.countAll<number>().as('count'))
        .whereRef('hubId', '=', 'hubs.id')
        .as('students'),
      selectFrom('dataRequests')
        .select(fn.countAll<number>().as('count'))
        .whereRef('hubId', '=', 'hubs.id')
        .where('status', '=', 'open')
        .as('openDataRequests'),
    ])
    .$narrowType<{ students: number; openDataRequests: number }>()
    .orderBy('name')
    .orderBy('id')
    .execute();
  const roles = await db
    .selectFrom('staffRoles')
    .innerJoin('users', 'users.id', 'staffRoles.userId')
    .select(['hubId', 'phone'])
    .where('role', '=', 'coordinator')
    .where('removedAt', 'is', null)
    .orderBy('phone')
    .execute();
  const rolesAt = groupBy(roles, ({ hubId }) => hubId);
  return hubs.map((hub) => ({
    ...hub,
    status: rolesAt.has(hub.id) ? 'open' : 'closed',
    coordinators: rolesAt.get(hub.id)?.map(({ phone }) => phone) ?? [],
  }));
}

export async function readHub(ctx: Context, id: string): Promise<HubSummary> {
  const hub = (await listHubs(ctx)).find((it) => it.id === id);
  if (!hub) throw new Error(`No hub has the id ${id}. "hub list" shows the ids.`);
  return hub;
}

export function addHub(ctx: Context, fields: NewHub): Promise<Hub> {
  return write(ctx, async (tx) => {
    await claimName(tx, fields);
    return createHub(tx, fields);
  });
}

export async function addCoordinator(
  ctx: Context,
  hubId: string,
  phone: string,
): Promise<HubSummary> {
  await readHub(ctx, hubId);
  await addStaff(ctx, null, hubId, { phone, role: 'coordinator' });
  return readHub(ctx, hubId);
}

/** Families keep their rights when a hub closes, and only the operator is left to hear them. */
export async function reportUnheardRequests(ctx: Context): Promise<void> {
  for (const { id: hubId, status, openDataRequests } of await listHubs(ctx)) {
    if (status === 'closed' && openDataRequests > 0) {
      ctx.log.error({ hubId, openDataRequests }, 'A closed hub has data requests to answer');
    }
  }
}
