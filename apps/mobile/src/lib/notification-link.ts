import type { Notification } from '@makerspace/domain/notifications/schemas';
import type { Role } from '@makerspace/domain/people';
import { dayOf } from '@makerspace/domain/time';

/** Where a tap on a notification leads. It is plain data, so that a system alert can carry it. */
export interface NotificationLink {
  id: string;
  userId: string;
  audience: 'family' | 'staff';
  href: string;
  /** A tab is returned to, and any other screen is opened on top. */
  isTab: boolean;
}

function placeOf(notification: Notification, now: number): { href: string; isTab: boolean } {
  const { kind, values, refId, studentId } = notification;
  const familyHome = { href: `/home?child=${studentId}`, isTab: true };
  switch (kind) {
    case 'announcement':
      return { href: '/today', isTab: true };
    case 'certificate':
      return { href: `/certificate/${refId}`, isTab: false };
    case 'cover_request':
      return { href: `/session/${values.sessionId}`, isTab: false };
    case 'invitation':
      return familyHome;
    case 'session_change':
      if (!studentId) return { href: `/session/${refId}`, isTab: false };
      if (Date.parse(values.endsAt) > now) return familyHome;
      return { href: `/attendance?child=${studentId}&day=${dayOf(values.startsAt)}`, isTab: true };
  }
}

export function linkOf(notification: Notification, now: number): NotificationLink {
  const { id, userId, studentId } = notification;
  return { id, userId, audience: studentId ? 'family' : 'staff', ...placeOf(notification, now) };
}

/** The role in use if it can follow the link, or else another that the account holds. */
export function roleFor(
  { audience }: NotificationLink,
  roles: Role[],
  activeRole: Role | null,
): Role | undefined {
  const fitting = roles.filter((role) => (role === 'parent') === (audience === 'family'));
  return fitting.find((role) => role === activeRole) ?? fitting[0];
}
