import { isDeepStrictEqual } from 'node:util';

import type {
  Hub,
  HubSettings,
  NewHub,
  NewStaff,
  StaffMember,
} from '@makerspace/domain/hubs/schemas';
import { v4 as uuid } from 'uuid';

import { audit } from '../../platform/audit';
import type { Context, DataContext } from '../../platform/context';
import type { HubRow } from '../../platform/db/tables/people';
import { announceChange } from '../../platform/events/changes';
import { requirePrintable } from '../../platform/typesetting/printable';
import { write, writeInHub } from '../../platform/write';
import { logActs } from '../acts/log';
import { numberKeyOf, reopenLostAccount } from '../acts/lost-accounts';
import { prepareToGive } from '../auth/holders';
import { ensureUser } from '../auth/users';
import { claimName } from './names';

export function toHub(hub: HubRow): Hub {
  const { id, name, district, contact } = hub;
  return {
    id,
    name,
    district,
    contact,
    trainersSeeFeedback: Boolean(hub.trainersSeeFeedback),
    absenceTexts: Boolean(hub.absenceTexts),
  };
}

export function createHub(ctx: Context, { coordinator, ...fields }: NewHub): Promise<Hub> {
  requirePrintable(fields);
  return write(ctx, async (tx) => {
    const hub = {
      ...fields,
      id: uuid(),
      contact: '',
      trainersSeeFeedback: 0,
      absenceTexts: 0,
      version: 0,
      detailsVersion: 0,
    };
    await tx.db.insertInto('hubs').values(hub).execute();
    await addStaff(tx, null, hub.id, { phone: coordinator, role: 'coordinator' });
    return toHub(hub);
  });
}

export function changeSettings(
  ctx: Context,
  actorId: string,
  hub: HubRow,
  settings: HubSettings,
): Promise<Hub> {
  return writeInHub(ctx, hub.id, ['hub'], async (tx) => {
    const before = await tx.db
      .selectFrom('hubs')
      .selectAll()
      .where('id', '=', hub.id)
      .executeTakeFirstOrThrow();
    const { name, district, contact, trainersSeeFeedback, absenceTexts } = {
      ...before,
      ...settings,
    };
    requirePrintable({ name, district }, before);
    await claimName(tx, { name, district }, before);
    const change = {
      name,
      district,
      contact,
      trainersSeeFeedback: Number(trainersSeeFeedback),
      absenceTexts: Number(absenceTexts),
    };
    if (isDeepStrictEqual({ ...before, ...change }, { ...before })) return toHub(before);
    await tx.db.updateTable('hubs').set(change).where('id', '=', hub.id).execute();
    if (name !== before.name || district !== before.district || contact !== before.contact) {
      const students = await tx.db
        .selectFrom('students')
        .select('id')
        .where('hubId', '=', hub.id)
        .execute();
      announceChange(tx, ['hub'], { studentIds: students.map(({ id }) => id) });
    }
    await audit(tx, { action: 'hub_settings_changed', actorId, hubId: hub.id, details: settings });
    return toHub({ ...before, ...change });
  });
}

/** Gives a role to a number, and returns its account's id. */
export function addStaff(
  ctx: Context,
  actorId: string | null,
  hubId: string,
  { phone, role }: NewStaff,
): Promise<string> {
  return writeInHub(ctx, hubId, ['staff'], async (tx) => {
    await reopenLostAccount(tx, hubId, phone);
    const userId = await ensureUser(tx, phone);
    const member = (await listStaff(tx, hubId)).find(({ id }) => id === userId);
    if (member?.roles.includes(role)) return userId;
    await prepareToGive(tx, [userId]);
    await tx.db
      .insertInto('staffRoles')
      .values({ userId, hubId, role })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'hubId', 'role']).doUpdateSet({ removedAt: null }),
      )
      .execute();
    await audit(tx, {
      action: 'staff_added',
      actorId,
      hubId,
      subjectId: userId,
      details: { role },
    });
    await logActs(tx, actorId, hubId, [
      { kind: 'staff_joined', userId, numberKey: numberKeyOf(tx, phone) },
      { kind: 'staff_added', userId, role },
    ]);
    return userId;
  });
}

export async function listStaff({ db }: DataContext, hubId: string): Promise<StaffMember[]> {
  const rows = await db
    .selectFrom('staffRoles')
    .innerJoin('users', 'users.id', 'staffRoles.userId')
    .select(['users.id', 'phone', 'role'])
    .where('hubId', '=', hubId)
    .where('removedAt', 'is', null)
    .orderBy('phone')
    .execute();
  const members = new Map<string, StaffMember>();
  for (const { id, phone, role } of rows) {
    members.set(id, { id, phone, roles: [...(members.get(id)?.roles ?? []), role] });
  }
  return [...members.values()];
}
