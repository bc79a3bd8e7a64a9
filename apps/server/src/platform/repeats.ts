import { problems } from './http/problems';

/**
 * Whether a creation repeats an earlier one, whose reply was lost. `earlier` is the row that already
 * has the client's id, read inside the write. A row that belongs elsewhere is never handed back.
 */
export function isRepeat<Row extends object>(
  earlier: Row | undefined,
  owner: Partial<Row>,
): earlier is Row {
  if (!earlier) return false;
  for (const column in owner) if (earlier[column] !== owner[column]) throw problems.id_taken();
  return true;
}
