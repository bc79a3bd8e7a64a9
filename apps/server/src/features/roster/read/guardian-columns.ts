// Whoever is linked can read the child's records. So a column is taken as the guardians' only when
// every word above it is understood, and nothing in the sheet suggests another owner.
import { type Sense, speaksOf, speaksOnlyOf } from './meaning';

export interface Evidence {
  /** Of the column's own heading and its groups together. */
  senses: Set<Sense>;
  isUnheaded: boolean;
  /** It holds phone numbers, or is an empty column for them. */
  isForNumbers: boolean;
}

function namesGuardian({ senses, isForNumbers }: Evidence): boolean {
  if (!isForNumbers || !senses.has('guardian')) return false;
  return senses.has('phone')
    ? speaksOnlyOf(senses, 'guardian', 'phone', 'name')
    : speaksOnlyOf(senses, 'guardian');
}

function namesNobody({ senses, isForNumbers }: Evidence): boolean {
  return isForNumbers && speaksOnlyOf(senses, 'phone');
}

/** Whether a heading such as "Mobile", which names no owner, can only mean the guardian's. */
function impliesGuardian(columns: Evidence[], at: number): boolean {
  if (columns.some(({ senses, isForNumbers }) => isForNumbers && senses.has('guardian')))
    return false;
  const owner = columns
    .slice(0, at)
    .findLast(({ senses }) => speaksOf(senses, 'guardian', 'stranger', 'child', 'name'));
  if (owner?.senses.has('stranger')) return false;
  if (columns.some(({ senses }) => senses.has('guardian')))
    return owner?.senses.has('guardian') ?? false;
  const unowned = columns.flatMap((column, index) => (namesNobody(column) ? index : []));
  return Math.max(...unowned) - Math.min(...unowned) < unowned.length;
}

/** For each column, whether it holds guardians' numbers beyond doubt. */
export function findGuardianColumns(columns: Evidence[]): boolean[] {
  const taken: boolean[] = [];
  for (const [at, column] of columns.entries()) {
    const { senses, isUnheaded } = column;
    const continues = taken[at - 1] === true && (isUnheaded || senses.has('ordinal'));
    taken.push(
      namesGuardian(column) ||
        (namesNobody(column) &&
          (continues || (senses.has('phone') && impliesGuardian(columns, at)))),
    );
  }
  return taken;
}
