import type { Mark } from '@makerspace/domain/attendance/marks';
import { isAttended } from '@makerspace/domain/attendance/tally';
import { findByCode, parsePublicCode } from '@makerspace/domain/students/public-code';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { Register } from '@makerspace/sync/offline-data';
import { useRef, useState } from 'react';
import { Vibration } from 'react-native';

import { asMark } from '@/lib/marks';
import { currentRows } from '@/store/rows.store';

import type { RegisterActions } from './useRegisterActions';

/** A card that has been out of sight for this long is being shown again. */
const OUT_OF_SIGHT_MS = 2000;
const BUZZ_MS = 60;

export type Scan =
  | { result: 'marked' | 'already' | 'offRoster'; student: StudentBadge }
  | { result: 'unknown' | 'notCard'; student?: undefined };

interface CardScan {
  last: Scan | undefined;
  /** Children of the hub who showed a card and are not on the roster. */
  strangers: StudentBadge[];
  read(text: string): void;
  admit(student: StudentBadge): Promise<void>;
}

/** Gives `mark` to each child whose card is read. Only a mark that is on disk makes a buzz. */
export function useCardScan(
  { session, details }: Register,
  mark: Mark,
  onMark: RegisterActions['mark'],
): CardScan {
  const seenAt = useRef(new Map<string, number>());
  const [last, setLast] = useState<Scan>();
  const [strangers, setStrangers] = useState<StudentBadge[]>([]);

  async function admit(student: StudentBadge): Promise<void> {
    if (!(await onMark(student.id, mark))) return setLast(undefined);
    setLast({ result: 'marked', student });
    Vibration.vibrate(BUZZ_MS);
  }

  function read(text: string): void {
    const now = performance.now();
    const isStillInSight = now - (seenAt.current.get(text) ?? -Infinity) < OUT_OF_SIGHT_MS;
    seenAt.current.set(text, now);
    if (isStillInSight) return;

    const code = parsePublicCode(text);
    const student = code && findByCode(details.students, code);
    if (!student) return setLast({ result: code ? 'unknown' : 'notCard' });
    if (!session.roster.includes(student.id)) {
      setStrangers((others) => [student, ...others.filter(({ id }) => id !== student.id)]);
      return setLast({ result: 'offRoster', student });
    }
    // A card shows that the child is here, whatever a fill or an earlier absence said.
    const row = currentRows(session.id)[student.id];
    if (isAttended(asMark(row?.value)) && !row?.isFill) setLast({ result: 'already', student });
    else void admit(student);
  }

  return {
    last,
    strangers: strangers.filter(({ id }) => !session.roster.includes(id)),
    read,
    admit,
  };
}
