import type { Candidate } from './schemas';

/** In the order that they need a coordinator's attention. */
export const STANDINGS = ['review', 'ready', 'check', 'ineligible', 'issued'] as const;
export type Standing = (typeof STANDINGS)[number];

/**
 * - `review`: holds a certificate from attendance that the marks no longer support.
 * - `ready`: eligible on a complete register.
 * - `check`: eligible, but sessions are unmarked or an earlier certificate was revoked.
 */
export function standingOf({ certificate, shortfall, unmarkedSessions }: Candidate): Standing {
  if (certificate?.status === 'valid') {
    return certificate.source === 'attendance' && shortfall ? 'review' : 'issued';
  }
  if (shortfall) return 'ineligible';
  return certificate || unmarkedSessions.length > 0 ? 'check' : 'ready';
}
