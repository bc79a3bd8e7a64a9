import type { ReportRange } from '@makerspace/domain/reports/schemas';
import type { Day } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import type { EnrollmentRow } from '../../platform/db/tables/timetable';

type Place = EnrollmentRow & { courseEnd: Day };

/** A child's time at a hub, as a range of days sees it. */
export interface Stay {
  wasEnrolled: boolean;
  /** The first day of their first course, so that going on to next term is not joining. */
  joined: Day | null;
  /** The day of a withdrawal after which they were in no course. */
  left: Day | null;
}

export function listPlaces({ db }: Context, hubId: string): Promise<Place[]> {
  return db
    .selectFrom('courses')
    .innerJoin('enrollments', 'enrollments.courseId', 'courses.id')
    .selectAll('enrollments')
    .select('courses.endDate as courseEnd')
    .where('hubId', '=', hubId)
    .execute();
}

export function stayOf(places: Place[], { from, to }: ReportRange): Stay {
  const spans = places
    .map(({ startDate, endDate, courseEnd }) =>
      endDate !== null && endDate < courseEnd
        ? { first: startDate, last: endDate, withdrawnOn: endDate }
        : { first: startDate, last: courseEnd },
    )
    .filter(({ first, last }) => first <= last);
  const inRange = (day?: Day): Day | null => (day && from <= day && day <= to ? day : null);
  return {
    wasEnrolled: from <= to && spans.some(({ first, last }) => first <= to && from <= last),
    joined: inRange(spans.map(({ first }) => first).sort()[0]),
    left: inRange(spans.toSorted((a, b) => b.last.localeCompare(a.last))[0]?.withdrawnOn),
  };
}
