import type { FastifyReply, FastifyRequest } from 'fastify';

import { problems } from './http/problems';

/** The ids of the creations under way that an earlier record must not answer. */
const mustBeNew = new Set<unknown>();

/** A client that tries a creation again with other values sends `If-None-Match: *`. */
export async function noteEditedRetry(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (request.headers['if-none-match'] !== '*') return;
  const { id } = (request.body ?? {}) as { id?: string };
  mustBeNew.add(id);
  reply.raw.once('close', () => mustBeNew.delete(id));
}

/**
 * Whether a creation repeats an earlier one, whose reply was lost. `earlier` is the row that already
 * has the client's id, read inside the write. A row that belongs elsewhere is never handed back.
 */
export function isRepeat<Row extends { id: string }>(
  earlier: Row | undefined,
  owner: Partial<Row>,
): earlier is Row {
  if (!earlier) return false;
  for (const column in owner) if (earlier[column] !== owner[column]) throw problems.id_taken();
  if (mustBeNew.has(earlier.id)) throw problems.saved_earlier();
  return true;
}
