import type { LeftNumber, RosterQuestion } from '@makerspace/domain/roster/schemas';
import { MAX_GUARDIANS } from '@makerspace/domain/students/limits';

import { groupBy } from '../../platform/db/bulk';
import type { CourseMatches } from './course-titles';
import { type Child, Directory, type Known } from './directory';
import type { Hasher, KeyedEntry } from './keys';
import type { Caution, Fault } from './remarks';

export interface Plan {
  children: Child[];
  problems: Fault[];
  notices: Caution[];
  questions: RosterQuestion[];
  leftNumbers: LeftNumber[];
}

export interface PlanInput {
  entries: KeyedEntry[];
  known: Known[];
  courses: CourseMatches;
  /** Courses for every child, whatever their rows say. */
  courseIds: string[];
  /** By row: the student ID of the child that it is, or `new`. */
  answers: Map<string, string>;
  hash: Hasher;
}

type Verdict = Omit<Fault, 'row'> | null;

/** A second row for one child is in order only if it is there to name another course. */
function repetition(child: Child, entry: KeyedEntry): Verdict {
  const [first] = child.entries;
  if (!first) return null;
  const isSameName = entry.nameKey === first.nameKey || !(entry.isNamed && first.isNamed);
  if (entry.publicCode && !isSameName) return { code: 'id_repeated', otherRow: first.row };
  if (entry.nameHasLostLetters && !entry.publicCode) return { code: 'name_unreadable' };
  const courses = entry.courses.join();
  if (courses && child.entries.every((other) => other.courses.join() !== courses)) return null;
  return { code: entry.publicCode ? 'id_repeated' : 'row_repeated', otherRow: first.row };
}

/** The guardians whom an earlier roster gave for a child, and whom the child's rows no longer give. */
function leftNumbersOf(directory: Directory, child: Child): LeftNumber[] {
  const { known, entries } = child;
  const listed = entries.flatMap(({ phones }) => phones);
  const row = entries[0]?.row;
  if (!known || !row || listed.length === 0) return [];
  const { id: studentId, publicCode } = known;
  return known.guardians
    .filter(({ phone }) => !listed.includes(phone) && directory.wasGiven(child, phone))
    .map(({ id, phone }) => ({
      key: `${publicCode}.${id}`,
      row,
      studentId,
      publicCode,
      guardianId: id,
      phone,
    }));
}

/**
 * Decides who is who. A row is the child whose ID it carries, or else the child with its name and
 * one of its guardians. Whatever could be read in two ways is a question, never a guess.
 */
export function planImport(input: PlanInput): Plan {
  const { entries, known, courses, courseIds, answers, hash } = input;
  const directory = new Directory(known, hash);
  const plan: Plan = { children: [], problems: [], notices: [], questions: [], leftNumbers: [] };

  function place(child: Child, entry: KeyedEntry): Verdict {
    const repeated = repetition(child, entry);
    if (repeated) return repeated;

    // A number that an earlier roster gave and that is not linked now was unlinked on purpose.
    const linked = [
      ...(child.known?.guardians ?? []).map(({ phone }) => phone),
      ...child.newPhones,
    ];
    const unlinked = entry.phones.filter((phone) => !linked.includes(phone));
    const fresh = unlinked.filter((phone) => !directory.wasGiven(child, phone));
    if (linked.length + fresh.length > MAX_GUARDIANS) return { code: 'phone_too_many' };

    const { row } = entry;
    if (entry.skippedPhone) plan.notices.push({ row, code: 'phone_skipped' });
    if (fresh.length < unlinked.length) {
      plan.notices.push({ row, code: 'guardian_unlinked', publicCode: child.known?.publicCode });
    }
    const titles = courses.of(entry.courses);
    const doubts = titles.flatMap(({ doubt, isAnswered }) => (doubt && !isAnswered ? doubt : []));
    for (const code of new Set(doubts)) plan.notices.push({ row, code });

    if (child.entries.length === 0) plan.children.push(child);
    child.newPhones.push(...fresh);
    for (const courseId of [...titles.flatMap((title) => title.courseId ?? []), ...courseIds]) {
      if (!child.known?.courseIds.includes(courseId)) child.newCourseIds.add(courseId);
    }
    directory.record(child, entry);
    return null;
  }

  function placeAsAnswered(entry: KeyedEntry, lookalikes: Child[]): Verdict {
    const answer = answers.get(String(entry.row));
    const candidates = lookalikes.flatMap((child) => directory.describe(child, entry) ?? []);
    if (candidates.length > 0)
      plan.questions.push({ row: entry.row, phones: entry.phones, candidates });
    const same = lookalikes.find((child) => child.known?.publicCode === answer);
    const taken = same?.entries[0];
    if (taken) return { code: 'id_repeated', otherRow: taken.row };
    if (same) return place(same, entry);
    if (candidates[0] && answer !== 'new')
      return { code: 'maybe_known', publicCode: candidates[0].publicCode };

    const otherRow = directory.rowWithName(entry);
    const verdict = place(directory.newChild(), entry);
    if (otherRow && !verdict) plan.notices.push({ row: entry.row, code: 'namesake', otherRow });
    return verdict;
  }

  function placeById(entry: KeyedEntry): Verdict {
    const child = directory.withId(entry);
    if (!child) return { code: 'id_unknown' };
    if (!directory.contradicts(child, entry)) return place(child, entry);
    const mayBeCorrected = !entry.isNamed && !directory.knowsGuardianOf(entry);
    return mayBeCorrected ? placeAsAnswered(entry, [child]) : { code: 'id_mismatch' };
  }

  function settle(entry: KeyedEntry, lookalikes: Child[] = []): void {
    const namesake = directory.namesake(entry);
    const byName = (): Verdict =>
      namesake ? place(namesake, entry) : placeAsAnswered(entry, lookalikes);
    const verdict = entry.publicCode ? placeById(entry) : byName();
    if (verdict) plan.problems.push({ row: entry.row, ...verdict });
  }

  // The surest rows claim their children first, so that the order of the file does not matter.
  const ranks = groupBy(entries, (entry) => {
    if (entry.publicCode) return directory.withId(entry)?.keys.has(entry.nameKey) ? 'both' : 'id';
    if (directory.namesake(entry)) return 'name';
    return answers.has(String(entry.row)) ? 'answered' : 'open';
  });
  const ranked = (...names: string[]): KeyedEntry[] => names.flatMap((it) => ranks.get(it) ?? []);
  for (const entry of ranked('both', 'id', 'name')) settle(entry);
  const lookalikesOf = directory.lookalikeFinder();
  for (const entry of ranked('answered', 'open')) settle(entry, lookalikesOf(entry));

  plan.questions.sort((a, b) => a.row - b.row);
  plan.leftNumbers = plan.children.flatMap((child) => leftNumbersOf(directory, child));
  return plan;
}
