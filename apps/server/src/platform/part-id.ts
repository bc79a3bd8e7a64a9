import { NIL, v5 as uuid } from 'uuid';

/** The id of one of several records that a creation makes. It is the same each time that is repeated. */
export function partId(creationId: string, ...part: string[]): string {
  return uuid([creationId, ...part].join(' '), NIL);
}
