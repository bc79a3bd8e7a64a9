import type { Role } from '@makerspace/domain/people';
import { dayOf } from '@makerspace/domain/time';

import { seedDemo } from '../../apps/server/src/demo/seed';
import { DEMO_PHONES } from '../../apps/server/src/features/auth/demo-accounts';
import type { TestServer } from '../../apps/server/test/support/server';

export type Viewer = Role | 'nobody' | 'parentAndTrainer';

/** Seeds the demo, and gives each viewer's route files with an address that shows each one filled. */
export async function demoScreens(
  server: TestServer,
): Promise<Record<Viewer, Record<string, string>>> {
  const { home, children } = await seedDemo(server.ctx);
  const parent = await server.signIn(DEMO_PHONES.parent);
  const child = children[0].id;
  const first = async (path: string) => (await parent.ok('GET', path)).items[0].id;
  const certificate = await first(`/certificates?studentId=${child}`);
  const project = await first(`/students/${child}/projects`);
  const [running, ended] = [home.courses[0]!, home.courses.at(-1)!];
  const today = running.sessions.find(
    ({ startsAt }) => dayOf(startsAt) === dayOf(server.clock.now()),
  )!;
  const invitation = await server.ctx.db
    .selectFrom('invitations')
    .select('sessionId')
    .where('studentId', '=', child)
    .executeTakeFirstOrThrow();
  const bulletin = await server.ctx.db
    .selectFrom('bulletins')
    .select('id')
    .executeTakeFirstOrThrow();
  const future = running.sessions.at(-1)!;

  return {
    nobody: {
      '(auth)/sign-in': '/sign-in',
      'privacy-notice': '/privacy-notice',
      '+not-found': '/no/such/screen',
    },
    parentAndTrainer: { '(account)/choose-role': '/choose-role' },
    parent: {
      '(family)/(tabs)/home': '/home',
      '(family)/(tabs)/attendance': '/attendance',
      '(family)/(tabs)/work': '/work',
      '(family)/(tabs)/certificates': '/certificates',
      '(account)/certificate/[id]': `/certificate/${certificate}`,
      '(account)/project/[id]': `/project/${project}`,
      '(account)/inbox': '/inbox',
      '(account)/profile': '/profile',
      '(account)/account': '/account',
      '(account)/my-data': '/my-data',
    },
    trainer: {
      '(staff)/(tabs)/today': '/today',
      '(staff)/(tabs)/timetable': '/timetable',
      '(staff)/(tabs)/students': '/students',
      '(staff)/session/[id]': `/session/${today.id}`,
      '(staff)/sync': '/sync',
      '(staff)/portfolio/[studentId]': `/portfolio/${child}`,
      '(staff)/project-editor': `/project-editor?studentId=${child}&id=${project}`,
    },
    coordinator: {
      '(staff)/(tabs)/hub': '/hub',
      '(staff)/student/[id]': `/student/${child}`,
      '(staff)/absentees': '/absentees',
      '(staff)/feedback': '/feedback',
      '(coordinator)/announce': '/announce',
      '(coordinator)/audit-log': '/audit-log',
      '(coordinator)/closures': '/closures',
      '(coordinator)/course-register/[id]': `/course-register/${running.course.id}`,
      '(coordinator)/courses/index': '/courses',
      '(coordinator)/courses/new': '/courses/new',
      '(coordinator)/courses/[id]': `/courses/${running.course.id}`,
      '(coordinator)/data-requests': '/data-requests',
      '(coordinator)/edit-session': `/edit-session?id=${future.id}`,
      '(coordinator)/extra-classes': '/extra-classes',
      '(coordinator)/family-notices/index': '/family-notices',
      '(coordinator)/family-notices/[id]': `/family-notices/${bulletin.id}`,
      '(coordinator)/held-marks': '/held-marks',
      '(coordinator)/id-cards': '/id-cards',
      '(coordinator)/import-roster': '/import-roster',
      '(coordinator)/invite/[sessionId]': `/invite/${invitation.sessionId}`,
      '(coordinator)/issue-certificates/index': '/issue-certificates',
      '(coordinator)/issue-certificates/[courseId]': `/issue-certificates/${ended.course.id}`,
      '(coordinator)/missing-registers': '/missing-registers',
      '(coordinator)/newcomers': '/newcomers',
      '(coordinator)/report': '/report',
      '(coordinator)/staff': '/staff',
    },
  };
}
