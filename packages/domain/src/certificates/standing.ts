import type { Shortfall } from './eligibility';

/** In the order that they need a coordinator's attention. */
export const STANDINGS = ['review', 'ready', 'check', 'ineligible', 'issued'] as const;
export type CandidateStatus = (typeof STANDINGS)[number];

interface Facts {
  certificate: { status: 'valid' | 'revoked'; source: 'attendance' | 'manual' } | null;
  shortfall: Shortfall | null;
  unmarkedSessions: unknown[];
  isWithdrawn: boolean;
}

/**
 * - `review`: holds a certificate from attendance that the marks no longer support.
 * - `ready`: eligible on a complete register.
 * - `check`: eligible, but with unmarked sessions, a withdrawal or a revoked certificate.
 */
export function standingOf(facts: Facts): CandidateStatus {
  const { certificate, shortfall, unmarkedSessions, isWithdrawn } = facts;
  if (certificate?.status === 'valid') {
    return certificate.source === 'attendance' && shortfall ? 'review' : 'issued';
  }
  if (shortfall) return 'ineligible';
  return certificate || isWithdrawn || unmarkedSessions.length > 0 ? 'check' : 'ready';
}
