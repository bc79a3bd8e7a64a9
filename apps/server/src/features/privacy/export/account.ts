import type { Context } from '../../../platform/context';
import { anyOf } from '../../../platform/db/bulk';
import type { Actor } from '../../../policy';
import { readUser } from '../../auth/users';
import { readTextSetting } from '../../texts/queries';
import { listOwnRequests } from '../requests';

async function feedbackBy({ db }: Context, parentId: string): Promise<object> {
  return {
    sessions: await db
      .selectFrom('sessionFeedback')
      .innerJoin('students', 'students.id', 'sessionFeedback.studentId')
      .innerJoin('sessions', 'sessions.id', 'sessionFeedback.sessionId')
      .innerJoin('courses', 'courses.id', 'sessions.courseId')
      .select(['publicCode as student', 'title as course', 'startsAt', 'stars', 'note'])
      .select('sessionFeedback.updatedAt')
      .where('parentId', '=', parentId)
      .orderBy('startsAt')
      .execute(),
    courses: await db
      .selectFrom('courseFeedback')
      .innerJoin('students', 'students.id', 'courseFeedback.studentId')
      .innerJoin('courses', 'courses.id', 'courseFeedback.courseId')
      .select(['publicCode as student', 'title as course', 'stars', 'text', 'submittedAt'])
      .where('parentId', '=', parentId)
      .orderBy('submittedAt')
      .execute(),
  };
}

/** What a member of staff did. The marks that they made are the children's data, and stay out. */
async function workOf({ db }: Context, { userId, staffRoles }: Actor): Promise<object> {
  const hubIds = anyOf(
    db,
    staffRoles.map(({ hubId }) => hubId),
  );
  const { vacatedAt } = await db
    .selectFrom('users')
    .select('vacatedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  // What came before that may be the work of the number's last holder.
  const since = vacatedAt ?? 0;
  return {
    roles: staffRoles.filter(({ removedAt }) => removedAt === null || removedAt > since),
    sessions: await db
      .selectFrom('sessions')
      .innerJoin('courses', 'courses.id', 'sessions.courseId')
      .select(['title as course', 'startsAt', 'endsAt', 'status'])
      .where('sessions.hubId', 'in', hubIds)
      .where('trainerId', '=', userId)
      .where('startsAt', '>', since)
      .orderBy('startsAt')
      .execute(),
    coverRequests: await db
      .selectFrom('coverRequests')
      .innerJoin('sessions', 'sessions.id', 'coverRequests.sessionId')
      .select(['startsAt', 'coverRequests.status', 'coverRequests.createdAt'])
      .where('coverRequests.hubId', 'in', hubIds)
      .where((eb) => eb('requestedBy', '=', userId).or('acceptedBy', '=', userId))
      .where('coverRequests.createdAt', '>', since)
      .execute(),
    announcements: await db
      .selectFrom('announcements')
      .select(['title', 'body', 'createdAt'])
      .where('hubId', 'in', hubIds)
      .where('authorId', '=', userId)
      .where('createdAt', '>', since)
      .execute(),
  };
}

/** The caller's own data: nothing here was written by another guardian. */
export async function accountRecord(ctx: Context, actor: Actor): Promise<object> {
  const { db } = ctx;
  const { userId } = actor;
  const account = await readUser(ctx, userId);
  const notifications = await db
    .selectFrom('notifications')
    .select(['content', 'createdAt', 'readAt'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  return {
    exportedAt: ctx.now(),
    account,
    texts: await readTextSetting(ctx, userId),
    devices: await db
      .selectFrom('tokens')
      .select(['deviceId', 'platform', 'lastUsedAt', 'replacedAt'])
      .where('userId', '=', userId)
      // On an account with nothing in it, the other sign-ins may be its last holder's.
      .$if(account.roles.length === 0, (own) => own.where('hash', '=', actor.tokenHash))
      .execute(),
    notifications: notifications.map(({ content, ...row }) => ({ ...JSON.parse(content), ...row })),
    feedback: await feedbackBy(ctx, userId),
    requests: await listOwnRequests(ctx, actor),
    work: await workOf(ctx, actor),
  };
}
