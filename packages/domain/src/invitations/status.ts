export const ANSWERS = ['accepted', 'declined'] as const;
export type Answer = (typeof ANSWERS)[number];

export const INVITATION_STATUSES = ['pending', ...ANSWERS, 'expired'] as const;
export type InvitationStatus = (typeof INVITATION_STATUSES)[number];

interface Occasion {
  status: string;
  startsAt: number | string;
}

/** Invitations are sent and answered until their session starts, unless it is cancelled. */
export function isOpen(session: Occasion, now: number): boolean {
  return session.status !== 'cancelled' && now < new Date(session.startsAt).getTime();
}

/** Expiry is never stored, so postponing or reinstating a session opens its invitations again. */
export function statusAt(
  status: InvitationStatus,
  session: Occasion,
  now: number,
): InvitationStatus {
  return status === 'pending' && !isOpen(session, now) ? 'expired' : status;
}
