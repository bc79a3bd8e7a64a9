import type { Readable } from 'node:stream';

import { audit } from '../../../platform/audit';
import type { Context } from '../../../platform/context';
import { write } from '../../../platform/write';
import { type Actor, staffHubIds, studentFor } from '../../../policy';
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
  for (const child of actor.children) {
    await writeAboutChild(ctx, child, (tx) =>
      audit(tx, { ...entry, hubId: child.hubId, subjectId: child.id }),
    );
  }
  await write(ctx, async (tx) => {
    for (const hubId of staffHubIds(actor)) await audit(tx, { ...entry, hubId });
  });
  return zipOf(entries, ctx.files);
}
