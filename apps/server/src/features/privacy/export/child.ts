import type { Context } from '../../../platform/context';
import { groupBy } from '../../../platform/db/bulk';
import type { StudentRow } from '../../../platform/db/tables/people';
import { exportApologies } from '../../apologies/queries';
import { aboutStudent, listHistory } from '../../attendance/history';
import { readStudentAttendance } from '../../attendance/student-attendance';
import { certificatesOf, toVerification } from '../../certificates/queries';
import { filesOf } from '../../projects/files';
import { listHubStudents } from '../../students/queries';
import type { ArchiveEntry } from './zip';

type StoredEntry = Extract<ArchiveEntry, { path: string }>;

interface Part {
  records: object[];
  files: StoredEntry[];
}

async function certificatesPart(ctx: Context, studentId: string): Promise<Part> {
  const rows = await certificatesOf(ctx, [studentId]);
  const nameOf = ({ verifyCode }: { verifyCode: string }): string =>
    `certificates/${verifyCode}.pdf`;
  return {
    records: rows.map((row) => ({
      ...toVerification(row),
      issueReason: row.issueReason,
      revokeReason: row.revokeReason,
      file: nameOf(row),
    })),
    files: rows.map((row) => ({ name: nameOf(row), path: row.pdfPath })),
  };
}

/** Folders are numbered, so that no title has to be made safe as a path. */
async function projectsPart(ctx: Context, studentId: string): Promise<Part> {
  const rows = await ctx.db
    .selectFrom('projectMakers')
    .innerJoin('projects', 'projects.id', 'projectId')
    .select(['id', 'title', 'description', 'isPublic', 'createdAt'])
    .where('studentId', '=', studentId)
    .orderBy('createdAt')
    .execute();
  const stored = groupBy(await filesOf(ctx, ...rows.map(({ id }) => id)), (it) => it.projectId);
  const projects = rows.map(({ id, isPublic, ...row }, index) => {
    const files = (stored.get(id) ?? []).map(({ pdf, full }, place) => ({
      name: `projects/${index + 1}/${pdf ? 'project.pdf' : `picture-${place + 1}.jpg`}`,
      path: pdf ?? full,
    }));
    const record = { ...row, isPublic: isPublic === 1, files: files.map(({ name }) => name) };
    return { record, files };
  });
  return {
    records: projects.map(({ record }) => record),
    files: projects.flatMap(({ files }) => files),
  };
}

/** Without who made each mark, which is the trainer's data. */
async function markHistory(ctx: Context, student: StudentRow): Promise<object[]> {
  const items = await listHistory(ctx, aboutStudent(student));
  return items.map(({ sessionId, mark, status, clientMarkedAt, syncedAt }) => ({
    sessionId,
    mark,
    status,
    clientMarkedAt,
    syncedAt,
  }));
}

/** The guardian's own answers and the paper forms, but no other guardian's. */
async function consentsFor({ db }: Context, userId: string, studentId: string): Promise<object[]> {
  const rows = await db
    .selectFrom('consents')
    .select(['purpose', 'granted', 'method', 'noticeVersion', 'language', 'at'])
    .where('studentId', '=', studentId)
    .where((eb) => eb('recordedBy', '=', userId).or('method', '=', 'paper'))
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, granted: row.granted === 1 }));
}

/** One child's folder in a guardian's archive. */
export async function childEntries(
  ctx: Context,
  userId: string,
  student: StudentRow,
): Promise<ArchiveEntry[]> {
  const { db } = ctx;
  const { id, publicCode, avatarKey, createdAt } = student;
  const certificates = await certificatesPart(ctx, id);
  const projects = await projectsPart(ctx, id);
  const [known] = await listHubStudents(ctx, student.hubId, [id]);
  const formerCodes = known?.formerly?.map((former) => former.publicCode);
  const record = {
    student: { publicCode, formerCodes, avatarKey, createdAt },
    hub: await db
      .selectFrom('hubs')
      .select(['name', 'district'])
      .where('id', '=', student.hubId)
      .executeTakeFirst(),
    consents: await consentsFor(ctx, userId, id),
    enrolments: await db
      .selectFrom('enrollments')
      .innerJoin('courses', 'courses.id', 'enrollments.courseId')
      .select(['title as course', 'enrollments.startDate', 'enrollments.endDate'])
      .where('studentId', '=', id)
      .orderBy('enrollments.startDate')
      .execute(),
    attendance: await readStudentAttendance(ctx, id),
    markHistory: await markHistory(ctx, student),
    apologies: await exportApologies(ctx, id),
    invitations: await db
      .selectFrom('invitations')
      .innerJoin('sessions', 'sessions.id', 'invitations.sessionId')
      .innerJoin('courses', 'courses.id', 'sessions.courseId')
      .select(['title as course', 'startsAt', 'invitations.status', 'respondedAt'])
      .where('studentId', '=', id)
      .orderBy('startsAt')
      .execute(),
    certificates: certificates.records,
    certificatesHeldBack: await db
      .selectFrom('certificateHolds')
      .innerJoin('courses', 'courses.id', 'certificateHolds.courseId')
      .select('title as course')
      .where('studentId', '=', id)
      .execute(),
    projects: projects.records,
  };
  return [{ name: 'record.json', record }, ...certificates.files, ...projects.files].map(
    (entry) => ({ ...entry, name: `${publicCode}/${entry.name}` }),
  );
}
