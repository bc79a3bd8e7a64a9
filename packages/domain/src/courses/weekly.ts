import { closureOn } from '../closures/rules';
import type { SessionSummary } from '../sessions/schemas';
import { isRegular, overlap, slotOf } from '../sessions/slots';
import { addDays, type Day, dayOf, instantOn, timeOf, weekdayOf } from '../time';
import { startsLeftBehind } from './moved-away';
import type { Weekly } from './schemas';

/** More than this from one weekly pattern is a mistyped year. */
export const MAX_WEEKLY_SESSIONS = 400;

/** The days from `first` to `last` that fall on the weekdays, where 0 is Monday. */
export function weeklyDays(first: Day, last: Day, weekdays: number[]): Day[] {
  const days: Day[] = [];
  for (const weekday of new Set(weekdays)) {
    const firstOne = addDays(first, (weekday - weekdayOf(first) + 7) % 7);
    for (let day = firstOne; day <= last; day = addDays(day, 7)) days.push(day);
  }
  return days.sort();
}

function slotSpanOf(session: SessionSummary): { startsAt: number; endsAt: number } {
  const length = Date.parse(session.endsAt) - Date.parse(session.startsAt);
  return { startsAt: slotOf(session), endsAt: slotOf(session) + length };
}

/** Those days that lack their session. One that was cancelled or moved away still counts as theirs. */
export function vacantDays(
  days: Day[],
  { startTime, endTime }: Pick<Weekly, 'startTime' | 'endTime'>,
  ofCourse: SessionSummary[],
  closures: { from: Day; to: Day }[],
): Day[] {
  const taken = ofCourse.flatMap((it) => (it.isSpecial ? [] : [it, slotSpanOf(it)]));
  const vacant = days
    .map((day) => ({ startsAt: instantOn(day, startTime), endsAt: instantOn(day, endTime) }))
    .filter((span) => !taken.some((other) => overlap(span, other)))
    .map(({ startsAt }) => startsAt);
  const left = startsLeftBehind(vacant, ofCourse);
  return vacant
    .filter((start) => !left.has(start))
    .map(dayOf)
    .filter((day) => !closureOn(closures, day));
}

/** The weekly pattern that a course ends with, and since when, if any of its sessions recur. */
export function weeklyOf(ofCourse: SessionSummary[]): (Weekly & { from: Day }) | undefined {
  const slots = ofCourse.filter(isRegular).map((session) => {
    const { startsAt, endsAt } = slotSpanOf(session);
    const { trainerId } = session;
    return {
      day: dayOf(startsAt),
      startTime: timeOf(startsAt),
      endTime: timeOf(endsAt),
      trainerId,
    };
  });
  const starts = new Set(slots.map(({ day, startTime }) => day + startTime));
  const recurring = slots.filter(({ day, startTime }) => starts.has(addDays(day, -7) + startTime));
  const last = recurring.at(-1);
  if (!last) return undefined;
  const { day: lastDay, ...pattern } = last;
  const weekdays = recurring
    .filter(({ day, startTime }) => startTime === last.startTime && day > addDays(lastDay, -14))
    .map(({ day }) => weekdayOf(day));
  const first = slots.find(
    ({ day, startTime }) => startTime === last.startTime && weekdays.includes(weekdayOf(day)),
  );
  return { ...pattern, from: (first ?? last).day, weekdays: [...new Set(weekdays)].sort() };
}
