import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { combineConsents } from '../projects/publicity';
import { type Day, dayOf } from '../time';
import { NOTICE_VERSION } from './notice';
import type { ConsentStatus } from './schemas';

export const MAX_REQUEST_TEXT = 1000;
export const MAX_OPEN_REQUESTS = 10;

/** A day that the month lacks becomes its last. */
export function monthsFrom(day: Day, count: number): Day {
  return lightFormat(addMonths(parseISO(day), count), 'yyyy-MM-dd');
}

/** The Act allows a month for the answer. */
export function dueDateOf(askedAt: number): Day {
  return monthsFrom(dayOf(askedAt), 1);
}

export interface Answer {
  granted: boolean;
  method: 'app' | 'paper';
  recordedBy: string;
  noticeVersion: number;
}

const sourceOf = ({ method, recordedBy }: Answer): string =>
  method === 'paper' ? method : recordedBy;

/** The last answer of each guardian, and the last form, whoever recorded it. Oldest first. */
function standingAnswers(answers: readonly Answer[]): Answer[] {
  return answers.filter(
    (answer, index) =>
      !answers.slice(index + 1).some((later) => sourceOf(later) === sourceOf(answer)),
  );
}

/**
 * Whether a child takes part with consent, given every answer, oldest first. A guardian's refusal
 * in the app stands until that guardian changes it. One on paper stands until anyone next agrees.
 */
export function takingPartStanding(
  answers: readonly Answer[],
  guardianIds: string[],
): ConsentStatus {
  const standing = standingAnswers(answers).map(({ granted, method, recordedBy }) => ({
    granted,
    isGuardian: method === 'paper' ? granted : guardianIds.includes(recordedBy),
  }));
  const combined = combineConsents(standing);
  return combined === 'waiting' && standing.at(-1)?.granted === false ? 'refused' : combined;
}

export function ownAnswer(answers: readonly Answer[], userId: string): Answer | undefined {
  return standingAnswers(answers).find((answer) => sourceOf(answer) === userId);
}

/** A guardian is asked once for each version of the notice, unless a form has answered for them. */
export function needsAnswer(answers: readonly Answer[], userId: string): boolean {
  return !standingAnswers(answers).some(
    (answer) =>
      [userId, 'paper'].includes(sourceOf(answer)) && answer.noticeVersion === NOTICE_VERSION,
  );
}
