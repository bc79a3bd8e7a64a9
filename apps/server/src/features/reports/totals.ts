import { tally } from '@makerspace/domain/attendance/tally';

import type { HubReport } from './report';

export const TOTALS = [
  'childrenEnrolled',
  'childrenAttending',
  'joiners',
  'leavers',
  'sessionsHeld',
  'sessionsUnmarked',
  'sessionsCancelled',
  'hours',
  'attendances',
  'attendancePct',
  'certificates',
] as const;
export type Total = (typeof TOTALS)[number];

export function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

export function totalsOf({
  sessions,
  children,
  certificates,
}: HubReport): Record<Total, number | null> {
  const attendances = children.map(({ counts }) => counts.present + counts.late);
  return {
    childrenEnrolled: children.filter((child) => child.wasEnrolled).length,
    childrenAttending: attendances.filter(Boolean).length,
    joiners: children.filter((child) => child.joined).length,
    leavers: children.filter((child) => child.left).length,
    sessionsHeld: sessions.filter(({ state }) => state === 'held').length,
    sessionsUnmarked: sessions.filter(({ state }) => state === 'unmarked').length,
    sessionsCancelled: sessions.filter(({ state }) => state === 'cancelled').length,
    hours: roundHours(sessions.reduce((sum, { hours }) => sum + hours, 0)),
    attendances: attendances.reduce((sum, count) => sum + count, 0),
    attendancePct: tally(children.flatMap((child) => child.counted)).percentage,
    certificates: certificates.length,
  };
}
