import { MAX_GUARDIANS } from '@makerspace/domain/students/limits';

import type { CourseFinder } from './course-titles';
import { type Child, Directory, type Known } from './directory';
import type { Hasher, KeyedEntry } from './keys';
import type { Caution, Fault } from './remarks';

export interface Plan {
  children: Child[];
  problems: Fault[];
  notices: Caution[];
}

export interface PlanInput {
  entries: KeyedEntry[];
  known: Known[];
  findCourses: CourseFinder;
  /** Courses for every child, whatever their rows say. */
  courseIds: string[];
  hash: Hasher;
}

type Verdict = Omit<Fault, 'row'> | null;

/**
 * Decides who is who. A row is the child whose ID it carries, or else the child with its name and
 * one of its guardians. Whatever could be read in two ways is a problem, never a guess.
 */
export function planImport({ entries, known, findCourses, courseIds, hash }: PlanInput): Plan {
  const directory = new Directory(known, hash);
  const plan: Plan = { children: [], problems: [], notices: [] };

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

  function place(child: Child, entry: KeyedEntry): Verdict {
    const repeated = repetition(child, entry);
    if (repeated) return repeated;
    const named = findCourses(entry.courses);
    if (typeof named === 'string') return { code: named };

    // A number that an earlier roster gave and that is not linked now was unlinked on purpose.
    const linked = [...(child.known?.phones ?? []), ...child.newPhones];
    const unlinked = entry.phones.filter((phone) => !linked.includes(phone));
    const fresh = unlinked.filter((phone) => !directory.wasGiven(child, phone));
    if (linked.length + fresh.length > MAX_GUARDIANS) return { code: 'phone_too_many' };

    const { row } = entry;
    if (entry.skippedPhone) plan.notices.push({ row, code: 'phone_skipped' });
    if (fresh.length < unlinked.length) {
      plan.notices.push({ row, code: 'guardian_unlinked', publicCode: child.known?.publicCode });
    }
    if (child.entries.length === 0) plan.children.push(child);
    child.newPhones.push(...fresh);
    for (const courseId of [...named, ...courseIds]) {
      if (!child.known?.courseIds.includes(courseId)) child.newCourseIds.add(courseId);
    }
    directory.record(child, entry);
    return null;
  }

  function placeById(entry: KeyedEntry): Verdict {
    const child = directory.withId(entry);
    if (!child) return { code: 'id_unknown' };
    return directory.contradicts(child, entry) ? { code: 'id_mismatch' } : place(child, entry);
  }

  function placeByName(entry: KeyedEntry): Verdict {
    const namesake = directory.namesake(entry);
    if (namesake) return place(namesake, entry);

    const publicCode = directory.missingSibling(entry)?.publicCode;
    if (publicCode && !entry.isNamed) return { code: 'name_needed', publicCode };
    const verdict = place(directory.newChild(), entry);
    if (publicCode && !verdict) {
      plan.notices.push({ row: entry.row, code: 'maybe_known', publicCode });
    }
    return verdict;
  }

  // The surest rows claim their children first, so that the order of the file does not matter.
  const doubt = (entry: KeyedEntry): number => {
    if (!entry.publicCode) return directory.namesake(entry) ? 2 : 3;
    return directory.withId(entry)?.keys.has(entry.nameKey) ? 0 : 1;
  };
  const surestFirst = entries
    .map((entry) => ({ entry, doubt: doubt(entry) }))
    .sort((a, b) => a.doubt - b.doubt);

  for (const { entry } of surestFirst) {
    const verdict = entry.publicCode ? placeById(entry) : placeByName(entry);
    if (verdict) plan.problems.push({ row: entry.row, ...verdict });
  }
  return plan;
}
