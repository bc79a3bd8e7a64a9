import type { Mark } from '@makerspace/domain/attendance/marks';
import type { ChildSession } from '@makerspace/domain/family/schemas';
import { t } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import type { Tone } from '@/theme/colors';

export type SessionState = Mark | 'cancelled' | 'upcoming' | 'none';

export const SESSION_LOOK: Record<SessionState, { tone: Tone; icon: IconName }> = {
  ...MARK_LOOK,
  cancelled: { tone: 'neutral', icon: 'ban-outline' },
  upcoming: { tone: 'neutral', icon: 'calendar-clear-outline' },
  none: { tone: 'neutral', icon: 'ellipsis-horizontal' },
};

/** A cancelled session never shows its mark, since that mark does not count. */
export function stateOf(session: ChildSession, now: number): SessionState {
  if (session.status === 'cancelled') return 'cancelled';
  return session.mark ?? (Date.parse(session.startsAt) > now ? 'upcoming' : 'none');
}

export function stateName(state: SessionState): string {
  if (state === 'cancelled') return t('attendance.session.cancelled');
  return state === 'upcoming' ? t('family.calendar.upcoming') : t(`common.marks.${state}`);
}
