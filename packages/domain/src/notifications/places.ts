import type { Day } from '../time';
import { type Place, type Subject, tab } from './kind';

/** That day in the reader's calendar: their child's, or the staff's timetable. */
export function calendarOn(day: Day, { studentId }: Subject): Place {
  return tab(studentId ? `/attendance?child=${studentId}&day=${day}` : `/timetable?day=${day}`);
}
