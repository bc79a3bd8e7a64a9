import type { Course } from '@makerspace/domain/courses/schemas';
import { MINUTE_MS } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { CertificateRow } from '../../platform/db/tables/certificates';

const WORDED = ['courseTitle', 'summary', 'hubName', 'district', 'startDate', 'endDate'] as const;

/** What all of a course's certificates would print if they were issued now. */
export type CourseDetails = Pick<CertificateRow, (typeof WORDED)[number] | 'minutesTaught'>;

export async function readCourseDetails(
  { db }: Context,
  { hubId, title, summary, startDate, endDate }: Course,
  taughtSessionIds: string[],
): Promise<CourseDetails> {
  const hub = await db
    .selectFrom('hubs')
    .select(['name as hubName', 'district'])
    .where('id', '=', hubId)
    .executeTakeFirstOrThrow();
  const taught = await db
    .selectFrom('sessions')
    .select(['startsAt', 'endsAt'])
    .where('id', 'in', anyOf(db, taughtSessionIds))
    .execute();
  const taughtMs = taught.reduce((sum, { startsAt, endsAt }) => sum + endsAt - startsAt, 0);
  const minutesTaught = Math.round(taughtMs / MINUTE_MS) || null;
  return { ...hub, courseTitle: title, summary, startDate, endDate, minutesTaught };
}

type Printed = CourseDetails & Pick<CertificateRow, 'publicCode'>;

/** A student ID changes in a merge. A certificate that prints no hours says nothing wrong of them. */
export function isOutdated(printed: Printed, current: Printed): boolean {
  return (
    printed.publicCode !== current.publicCode ||
    WORDED.some((field) => printed[field] !== current[field]) ||
    (printed.minutesTaught !== null && printed.minutesTaught !== current.minutesTaught)
  );
}
