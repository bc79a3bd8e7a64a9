import type { Candidate } from '@makerspace/domain/certificates/schemas';
import { cautionsOf, standingOf } from '@makerspace/domain/certificates/standing';
import { useState } from 'react';

export interface Ticks {
  /** Those with a caution come first. */
  eligible: Candidate[];
  ticked: Candidate[];
  /** Unticked by the coordinator, and not merely by a caution. */
  heldBack: Candidate[];
  set(candidates: Candidate[], isTicked: boolean): void;
}

/** A tick answers the cautions that were showing, so it lapses when others arrive. */
const situationOf = (candidate: Candidate): string =>
  [candidate.certificate?.id, ...cautionsOf(candidate)].join();

/** Who is to get a certificate. Only taps are kept, so the rest follow marks that arrive meanwhile. */
export function useTicks(candidates: Candidate[]): Ticks {
  const [taps, setTaps] = useState<Record<string, string | false>>({});
  const tapOn = ({ student }: Candidate): string | false | undefined => taps[student.id];
  const doubtful = candidates.filter((it) => standingOf(it) === 'check');
  const ready = candidates.filter((it) => standingOf(it) === 'ready');
  const eligible = [...doubtful, ...ready];
  return {
    eligible,
    ticked: [
      ...doubtful.filter((it) => tapOn(it) === situationOf(it)),
      ...ready.filter((it) => tapOn(it) !== false),
    ],
    heldBack: eligible.filter((it) => tapOn(it) === false),
    set: (tapped, isTicked) =>
      setTaps((earlier) => ({
        ...earlier,
        ...Object.fromEntries(tapped.map((it) => [it.student.id, isTicked && situationOf(it)])),
      })),
  };
}
