/** A session can change hands until it ends, since a trainer may fall ill on the way to it. */
export function canBeCovered(
  session: { status: string; endsAt: number | string },
  now: number,
): boolean {
  return session.status !== 'cancelled' && new Date(session.endsAt).getTime() > now;
}

/** Who may ask for cover for a session, and withdraw the request. */
export function mayArrangeCover(
  session: { trainerId: string },
  member: { id: string; isCoordinator: boolean },
): boolean {
  return member.isCoordinator || member.id === session.trainerId;
}
