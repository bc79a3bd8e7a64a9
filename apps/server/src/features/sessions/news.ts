import type { NotificationContent, ValuesOf } from '@makerspace/domain/notifications/kinds';
import { sessionName } from '@makerspace/domain/sessions/name';
import { dayOf } from '@makerspace/domain/time';

import { type Edit, isMoved } from './edits';

export type Change = ValuesOf<'session_change'>['change'];

/** A trainer, a guardian or, when it is empty, all families at once. */
export interface Reader {
  trainerId?: string;
  studentIds?: string[];
  publicCode?: string;
}

/** Words the part of an act that concerns one reader as one notification. */
export type Compose = (edits: [Edit, ...Edit[]], reader: Reader) => NotificationContent;

/** The news that matters most, if there is any. Nobody needs the details of a cancelled session. */
export function headlineOf({ before, after }: Edit): Change | undefined {
  if (!before) return 'added';
  if (after.status === 'cancelled') return before.status === 'cancelled' ? undefined : 'cancelled';
  if (before.status === 'cancelled') return 'reinstated';
  if (isMoved(before, after)) return 'moved';
  return before.trainerId === after.trainerId ? undefined : 'reassigned';
}

export function sessionNews(
  edits: [Edit, ...Edit[]],
  { trainerId, studentIds = [], publicCode }: Reader,
): NotificationContent & { kind: 'session_change' } {
  const cancelled = edits.filter(({ after }) => after.status === 'cancelled');
  const isMixed = cancelled.length > 0 && cancelled.length < edits.length;
  const [first = edits[0], ...rest] = isMixed
    ? edits.filter((it) => !cancelled.includes(it))
    : edits;
  const { after, before = after } = first;
  const last = rest.at(-1);
  const isOn = after.status !== 'cancelled';
  const changesHands = isOn && trainerId && before.trainerId !== after.trainerId;
  const isOtherDay = isOn && dayOf(before.startsAt) !== dayOf(after.startsAt);
  // A cancellation names the time that the reader knew.
  const { startsAt, endsAt } = isOn ? after : before;
  return {
    kind: 'session_change',
    values: {
      change: changesHands ? 'reassigned' : (headlineOf(first) ?? 'moved'),
      courseTitle: [...new Set(edits.map((edit) => sessionName(edit.after)))].join(', '),
      startsAt,
      endsAt,
      was:
        isOn && isMoved(before, after)
          ? { startsAt: before.startsAt, endsAt: before.endsAt }
          : undefined,
      more: last && { count: rest.length, until: dayOf(last.after.startsAt) },
      skipped: isMixed ? cancelled.map((edit) => dayOf(edit.after.startsAt)) : undefined,
      publicCode,
      askedAgain: (isOtherDay && studentIds.some((id) => first.unanswered.has(id))) || undefined,
      yours: trainerId ? trainerId === after.trainerId : undefined,
    },
  };
}
