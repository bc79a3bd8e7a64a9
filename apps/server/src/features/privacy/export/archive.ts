import type { Readable } from 'node:stream';

import { audit } from '../../../platform/audit';
import type { Context } from '../../../platform/context';
import { write } from '../../../platform/write';
import { type Actor, childIds, staffHubIds, studentFor } from '../../../policy';
import { tellOtherGuardians } from '../../consent/other-guardians';
import { writeAboutChild } from '../../consent/record';
import { accountRecord } from './account';
import { childEntries } from './child';
import { type ArchiveEntry, zipOf } from './zip';

/** A zip of everything held about the caller and the caller's children. */
export async function exportData(ctx: Context, actor: Actor): Promise<Readable> {
  const entries: ArchiveEntry[] = [
    { name: 'account.json', record: await accountRecord(ctx, actor) },
  ];
  for (const { id } of actor.children) {
    const student = await studentFor(ctx, actor, id, 'guardian');
    entries.push(...(await childEntries(ctx, actor.userId, student)));
  }

  const entry = { action: 'data_exported', actorId: actor.userId } as const;
  await write(ctx, async (tx) => {
    // In one order, so that two guardians who download at once cannot deadlock.
    for (const child of actor.children.toSorted((a, b) => a.id.localeCompare(b.id))) {
      await writeAboutChild(tx, child, () =>
        audit(tx, { ...entry, hubId: child.hubId, subjectId: child.id }),
      );
    }
    for (const hubId of staffHubIds(actor)) await audit(tx, { ...entry, hubId });
    await tellOtherGuardians(tx, actor.userId, childIds(actor), 'exported');
  });
  return zipOf(entries, ctx.files);
}
