// The one rule of consent. An answer stands until a later one ends it, and public pages,
// certificates and screens all go by the answers that stand.
import { NOTICE_VERSION } from './notice';
import type { ConsentStatus } from './schemas';

export type Purpose = 'taking_part' | 'public_projects';

export interface ConsentAnswer {
  purpose: Purpose;
  granted: boolean;
  method: 'app' | 'paper';
  recordedBy: string;
  noticeVersion: number;
}

export interface ConsentRecord<Answer = ConsentAnswer> {
  /** Oldest first. */
  standing: Answer[];
  guardianIds: string[];
}

export interface ConsentState {
  consent: ConsentStatus;
  /** The reader's own answer. It is null again when they have to repeat it. */
  ownConsent: boolean | null;
}

export interface Consents {
  takingPart: ConsentState;
  /** Refused whenever taking part is. A page is served only while this is granted. */
  publicProjects: ConsentState;
  /** Whether to ask the reader about taking part. */
  needsAnswer: boolean;
}

/** Forms count as one voice, whoever recorded them. */
const voiceOf = ({ method, recordedBy }: ConsentAnswer): string =>
  method === 'paper' ? method : recordedBy;

const hasLeft = ({ guardianIds }: ConsentRecord, answer: ConsentAnswer): boolean =>
  answer.method === 'app' && !guardianIds.includes(answer.recordedBy);

/** The standing answers that `next` ends. */
export function answersEndedBy<Answer extends ConsentAnswer>(
  record: ConsentRecord<Answer>,
  next: ConsentAnswer,
): Answer[] {
  const { standing, guardianIds } = record;
  return standing.filter((earlier, index) => {
    const isSamePurpose = earlier.purpose === next.purpose;
    if (isSamePurpose && voiceOf(earlier) === voiceOf(next)) return true;
    if (earlier.granted === next.granted) return false;
    // Pages that a withdrawal took down do not come back by themselves.
    if (!next.granted)
      return next.purpose === 'taking_part' && (!isSamePurpose || next.method === 'paper');
    if (!isSamePurpose) return false;
    if (earlier.method === 'app') return hasLeft(record, earlier);
    // A form does not say which guardian refused, so each of them has to agree after it.
    const since = [...standing.slice(index), next].filter(
      ({ purpose, granted }) => granted && purpose === next.purpose,
    );
    return guardianIds.every((id) => since.some((answer) => voiceOf(answer) === id));
  });
}

interface Verdict extends ConsentState {
  /** A refusal is in the way that the reader would end by agreeing now. */
  isAskedAgain: boolean;
  /** Whether the reader, or a form, has answered the present notice. */
  isAnswered: boolean;
}

function judgePurpose(record: ConsentRecord, purpose: Purpose, readerId: string): Verdict {
  const answers = record.standing.filter((answer) => answer.purpose === purpose);
  const present = answers.filter((answer) => !hasLeft(record, answer));
  const own = present.filter((answer) => voiceOf(answer) === readerId);
  const allAgree = (some: ConsentAnswer[]): boolean => some.every(({ granted }) => granted);

  let consent: ConsentStatus = present.length > 0 ? 'granted' : 'waiting';
  // Waiting already keeps pages down, but would let certificates be issued.
  if (!allAgree(answers)) consent = purpose === 'taking_part' ? 'refused' : 'waiting';
  if (!allAgree(present)) consent = 'refused';

  const agreement = { purpose, granted: true, method: 'app', recordedBy: readerId } as const;
  const isAskedAgain =
    allAgree(own) &&
    answersEndedBy(record, { ...agreement, noticeVersion: NOTICE_VERSION }).some(
      ({ granted, method }) => !granted && (method === 'app' || own.length > 0),
    );
  return {
    consent,
    ownConsent: own.length === 0 || isAskedAgain ? null : allAgree(own),
    isAskedAgain,
    isAnswered: present.some(
      (answer) =>
        [readerId, 'paper'].includes(voiceOf(answer)) && answer.noticeVersion === NOTICE_VERSION,
    ),
  };
}

export function judgeConsents(record: ConsentRecord, readerId = ''): Consents {
  const part = judgePurpose(record, 'taking_part', readerId);
  const pages = judgePurpose(record, 'public_projects', readerId);
  return {
    takingPart: { consent: part.consent, ownConsent: part.ownConsent },
    publicProjects: {
      consent: part.consent === 'refused' ? 'refused' : pages.consent,
      ownConsent: pages.ownConsent,
    },
    needsAnswer: part.isAskedAgain || !part.isAnswered,
  };
}

/** For something that several children share, such as a group's page. */
export function strictest(statuses: ConsentStatus[]): ConsentStatus {
  if (statuses.includes('refused')) return 'refused';
  return statuses.length === 0 || statuses.includes('waiting') ? 'waiting' : 'granted';
}
