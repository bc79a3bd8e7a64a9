import type { List } from '@makerspace/domain/fields';
import { auditDetailsSchema, type AuditLine } from '@makerspace/domain/privacy/schemas';
import { toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { readPage } from '../../platform/db/page';

const PAGE_SIZE = 50;

function parseDetails(json: string): AuditLine['details'] {
  return auditDetailsSchema.parse(JSON.parse(json));
}

/** The newest first. Entries hold only ids, so a closed account's number is gone from them too. */
export async function readAuditLog(
  { db }: Context,
  hubId: string,
  before?: string,
): Promise<List<AuditLine>> {
  const entries = db
    .selectFrom('auditLog')
    .leftJoin('students', 'students.id', 'auditLog.subjectId')
    .leftJoin('certificates', 'certificates.id', 'auditLog.subjectId')
    .select(['auditLog.id', 'at', 'action', 'actorId', 'subjectId', 'details'])
    .select((eb) => eb.fn.coalesce('students.publicCode', 'certificates.publicCode').as('code'))
    .where('auditLog.hubId', '=', hubId)
    .$if(before !== undefined, (query) => query.where('auditLog.id', '<', before ?? ''))
    .orderBy('auditLog.id', 'desc');
  const { items, next } = await readPage(entries, PAGE_SIZE, ({ id }) => id);
  const page = items.map((row) => {
    const details = parseDetails(row.details);
    return { ...row, details, personId: String(details.userId ?? row.subjectId) };
  });

  const userIds = page.flatMap(({ actorId, personId }) => [actorId ?? '', personId]);
  const users = await db
    .selectFrom('users')
    .select(['id', 'phone'])
    .where('id', 'in', anyOf(db, userIds))
    .execute();
  const people = new Map<string | null, AuditLine['actor']>(
    users.map(({ id, phone }) => [id, { phone }]),
  );

  return {
    items: page.map(({ id, at, action, actorId, personId, code, details }) => ({
      id,
      at: toIso(at),
      action,
      actor: people.get(actorId) ?? null,
      publicCode: code ?? details.publicCode?.toString() ?? null,
      person: people.get(personId) ?? null,
      details,
    })),
    next,
  };
}
