import type { Shortfall } from './eligibility';

/** In the order that they need a coordinator's attention. */
export const STANDINGS = ['review', 'ready', 'check', 'ineligible', 'issued'] as const;
export type CandidateStatus = (typeof STANDINGS)[number];

export const CAUTIONS = [
  'unmarked',
  'few_sessions',
  'correction_waiting',
  'withdrawn',
  'revoked',
  'held_back',
] as const;
export type Caution = (typeof CAUTIONS)[number];

interface Facts {
  certificate: {
    status: 'valid' | 'revoked';
    source: 'attendance' | 'manual';
    isOutdated: boolean;
  } | null;
  shortfall: Shortfall | null;
  isRefused: boolean;
  unmarkedSessions: unknown[];
  hasFewSessions: boolean;
  hasDecisiveCorrection: boolean;
  isWithdrawn: boolean;
  isHeldBack: boolean;
}

/** The reasons to look twice before issuing on the percentage. */
export function cautionsOf(facts: Facts): Caution[] {
  const applies: Record<Caution, boolean> = {
    unmarked: facts.unmarkedSessions.length > 0,
    few_sessions: facts.hasFewSessions,
    correction_waiting: facts.hasDecisiveCorrection,
    withdrawn: facts.isWithdrawn,
    revoked: facts.certificate?.status === 'revoked',
    held_back: facts.isHeldBack,
  };
  return CAUTIONS.filter((caution) => applies[caution]);
}

/**
 * - `review`: holds a certificate from attendance that the marks no longer support.
 * - `ready`: eligible, with nothing to doubt.
 * - `check`: eligible, but with a caution.
 */
export function standingOf(facts: Facts): CandidateStatus {
  const { certificate, shortfall, isRefused } = facts;
  if (certificate?.status === 'valid') {
    return certificate.source === 'attendance' && shortfall ? 'review' : 'issued';
  }
  if (shortfall || isRefused) return 'ineligible';
  return cautionsOf(facts).length > 0 ? 'check' : 'ready';
}

/** It prints details that have since changed, and a corrected one may be issued. */
export function needsReplacing({ certificate, isRefused }: Facts): boolean {
  return certificate?.isOutdated === true && !isRefused;
}

export function isHolder({ certificate }: Facts): boolean {
  return certificate?.status === 'valid';
}
