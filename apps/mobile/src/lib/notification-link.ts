import type { Place } from '@makerspace/domain/notifications/kind';
import { placeOf } from '@makerspace/domain/notifications/kinds';
import type { Notification } from '@makerspace/domain/notifications/schemas';
import type { Role } from '@makerspace/domain/people';

/** Where a tap on a notification leads. It is plain data, so that a system alert can carry it. */
export interface NotificationLink extends Place {
  id: string;
  userId: string;
  audience: 'family' | 'staff';
}

export function linkOf(notification: Notification): NotificationLink {
  const { id, userId, studentId } = notification;
  return { id, userId, audience: studentId ? 'family' : 'staff', ...placeOf(notification) };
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
