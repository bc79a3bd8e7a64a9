import { answersEndedBy, judgeConsents } from '@makerspace/domain/privacy/consent';
import { NOTICE_VERSION } from '@makerspace/domain/privacy/notice';
import { expect, test } from 'vitest';

import { GUARDIANS, no, PAGES, PART, ruling, unlinked, yes } from './consent-rule';

const LENGTH = Number(process.env.CONSENT_LENGTH ?? 5);

/** To the function, a closed account is a guardian who is no longer linked. */
const actsOpenTo = (guardians: string[]) => [
  yes('paper'),
  no('paper'),
  ...guardians.flatMap((who) => [
    yes(who),
    no(who),
    yes(who, PAGES),
    no(who, PAGES),
    unlinked(who),
  ]),
];

function recordAfter(record, { who, about, granted, leaves }) {
  if (leaves) return { ...record, guardianIds: record.guardianIds.filter((id) => id !== who) };
  const answer = {
    purpose: about === PART ? 'taking_part' : 'public_projects',
    granted,
    // A guardian may be on the staff, and record the form too.
    ...(who === 'paper'
      ? { method: 'paper', recordedBy: 'mother' }
      : { method: 'app', recordedBy: who }),
    noticeVersion: NOTICE_VERSION,
  };
  const ended = answersEndedBy(record, answer);
  return { ...record, standing: [...record.standing.filter((it) => !ended.includes(it)), answer] };
}

function followsTheRule(record, history) {
  const { isRefused, hasPage, askedAgain } = ruling(history);
  const { takingPart, publicProjects } = judgeConsents(record);
  return (
    (takingPart.consent === 'refused') === isRefused &&
    (publicProjects.consent === 'granted') === hasPage &&
    askedAgain.every((who) => judgeConsents(record, who).needsAnswer)
  );
}

/** Returns how many orders it tried. */
function tryEveryOrder(record, history) {
  if (!followsTheRule(record, history)) expect.fail(`Wrong after ${JSON.stringify(history)}`);
  if (history.length === LENGTH) return 1;
  return actsOpenTo(record.guardianIds)
    .map((act) => tryEveryOrder(recordAfter(record, act), [...history, act]))
    .reduce((sum, count) => sum + count, 1);
}

test(`every order of up to ${LENGTH} answers, forms and departures follows the rule`, () => {
  const tried = tryEveryOrder({ standing: [], guardianIds: GUARDIANS }, []);
  expect(tried).toBeGreaterThan(10 ** LENGTH);
});
