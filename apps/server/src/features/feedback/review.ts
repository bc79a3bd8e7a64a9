import { summarize } from '@makerspace/domain/feedback/rules';
import type {
  FeedbackNote,
  FeedbackSummary,
  NotesQuery,
  ReviewFilter,
} from '@makerspace/domain/feedback/schemas';
import type { List } from '@makerspace/domain/fields';
import { toIso } from '@makerspace/domain/time';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import { readPage } from '../../platform/db/page';
import type { Tables } from '../../platform/db/tables';
import type { HubRow } from '../../platform/db/tables/people';
import { type Actor, childIds, feedbackScope } from '../../policy';

const PAGE_SIZE = 30;

/** Feedback of either kind. That on a whole course has no session. */
interface Entry {
  id: string;
  studentId: string;
  parentId: string;
  courseId: string;
  sessionId: string | null;
  startsAt: number | null;
  specialTitle: string | null;
  stars: number;
  text: string;
  writtenAt: number;
}
type Entries = SelectQueryBuilder<Tables & { entry: Entry }, 'entry', object>;

/** What this reviewer may read. A rating drops out while its mark or its session does not stand. */
function entries({ db }: Context, actor: Actor, hub: HubRow, filter: ReviewFilter = {}): Entries {
  const own = feedbackScope(actor, hub) === 'own';
  const { courseId, sessionId } = filter;
  const onSessions = db
    .selectFrom('sessions')
    .innerJoin('sessionFeedback as given', 'given.sessionId', 'sessions.id')
    .innerJoin('marks', (join) =>
      join
        .onRef('marks.sessionId', '=', 'given.sessionId')
        .onRef('marks.studentId', '=', 'given.studentId'),
    )
    .select(['given.id', 'given.studentId', 'parentId', 'courseId', 'stars', 'note as text'])
    .select(['given.updatedAt as writtenAt', 'given.sessionId', 'startsAt', 'specialTitle'])
    .where((eb) => eb.and({ hubId: hub.id, courseId, 'sessions.id': sessionId }))
    .where('mark', 'in', ['present', 'late'])
    .where('status', '!=', 'cancelled')
    .$if(own, (query) => query.where('trainerId', '=', actor.userId))
    .$castTo<Entry>();
  const onCourses = db
    .selectFrom('courses')
    .innerJoin('courseFeedback as given', 'given.courseId', 'courses.id')
    .select(['given.id', 'studentId', 'parentId', 'courseId', 'stars', 'text'])
    .select('submittedAt as writtenAt')
    .select([sql<null>`null`.as('sessionId'), sql<null>`null`.as('startsAt')])
    .select(sql<null>`null`.as('specialTitle'))
    .where((eb) => eb.and({ hubId: hub.id, 'courses.id': courseId }));
  const readable = own || sessionId ? onSessions : onSessions.unionAll(onCourses);
  return db.selectFrom(readable.as('entry'));
}

export async function summarizeFeedback(
  ctx: Context,
  actor: Actor,
  hub: HubRow,
  { courseId, sessionId }: ReviewFilter,
): Promise<FeedbackSummary> {
  const groups = await entries(ctx, actor, hub)
    .select(['courseId', 'sessionId', 'startsAt', 'specialTitle', 'stars'])
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .groupBy(['courseId', 'sessionId', 'startsAt', 'specialTitle', 'stars'])
    .orderBy('startsAt', 'desc')
    .execute();
  const courses = await ctx.db
    .selectFrom('courses')
    .select(['id', 'title', 'startDate', 'endDate'])
    .where('id', 'in', anyOf(ctx.db, new Set(groups.map((group) => group.courseId))))
    .orderBy('endDate', 'desc')
    .orderBy('title')
    .execute();

  const chosen = groups.filter(
    (it) => (!courseId || it.courseId === courseId) && (!sessionId || it.sessionId === sessionId),
  );
  const inCourse = groups.filter((it) => it.courseId === courseId && it.sessionId);
  return {
    scope: feedbackScope(actor, hub),
    sessionRatings: summarize(chosen.filter((it) => it.sessionId)),
    courseRatings: summarize(chosen.filter((it) => !it.sessionId)),
    courses,
    sessions: [...groupBy(inCourse, (it) => it.sessionId ?? '')].map(([id, some]) => ({
      id,
      title: some[0]?.specialTitle ?? undefined,
      startsAt: toIso(some[0]?.startsAt ?? 0),
      ratings: summarize(some),
    })),
  };
}

/** Written notes, newest first. Staff never read what another guardian wrote of their own child. */
export async function listNotes(
  ctx: Context,
  actor: Actor,
  hub: HubRow,
  { after, ...filter }: NotesQuery,
): Promise<List<FeedbackNote>> {
  const [before, beforeId = ''] = after?.split('_') ?? [];
  const notes = entries(ctx, actor, hub, filter)
    .innerJoin('students', 'students.id', 'entry.studentId')
    .innerJoin('courses', 'courses.id', 'entry.courseId')
    .selectAll('entry')
    .select(['publicCode', 'avatarKey', 'title as courseTitle'])
    .where('text', '!=', '')
    .where((eb) =>
      eb('parentId', '=', actor.userId).or('studentId', 'not in', anyOf(ctx.db, childIds(actor))),
    )
    .$if(before !== undefined, (query) =>
      query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('writtenAt', 'entry.id'), '<', tuple(Number(before), beforeId)),
      ),
    )
    .orderBy('writtenAt', 'desc')
    .orderBy('entry.id', 'desc');

  const { items, next } = await readPage(
    notes,
    PAGE_SIZE,
    (last) => `${last.writtenAt}_${last.id}`,
  );
  return {
    items: items.map(({ studentId, publicCode, avatarKey, ...row }) => ({
      ...row,
      student: { id: studentId, publicCode, avatarKey },
      title: row.specialTitle ?? undefined,
      sessionStartsAt: row.startsAt === null ? null : toIso(row.startsAt),
      writtenAt: toIso(row.writtenAt),
    })),
    next,
  };
}
