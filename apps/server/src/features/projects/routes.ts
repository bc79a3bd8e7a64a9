import type { PublicConsentState } from '@makerspace/domain/projects/schemas';

import type { Context } from '../../platform/context';
import { announceChange } from '../../platform/events/changes';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { writeInHub } from '../../platform/write';
import { isGuardian, staffHubIds, studentFor } from '../../policy';
import { recordConsent } from '../consent/record';
import { readConsents } from '../consent/standing';
import { changeProject, createProject, deleteProject } from './changes';
import { fileRoutes } from './file-routes';
import { withCurrentIds } from './former-ids';
import { announceProjects, projectIdsOf } from './makers';
import { listProjects, projectFor, readProject } from './queries';

export async function projectRoutes(api: Api, ctx: Context): Promise<void> {
  recordRoutes(api, ctx);
  childRoutes(api, ctx);
  await fileRoutes(api, ctx);
}

function recordRoutes(api: Api, ctx: Context): void {
  route(api, 'POST /projects', async ({ actor, body }) => {
    // A guardian may read their child, and so is told that this is forbidden.
    if (isGuardian(actor, body.studentId)) await studentFor(ctx, actor, body.studentId, 'staff');
    const id = await createProject(
      ctx,
      actor.userId,
      staffHubIds(actor),
      await withCurrentIds(ctx, body),
    );
    return readProject(ctx, actor, id);
  });

  route(api, 'GET /projects/:id', async ({ actor, params }) => {
    await projectFor(ctx, actor, params.id, 'read');
    return readProject(ctx, actor, params.id);
  });

  route(api, 'PATCH /projects/:id', async ({ actor, params, body }) => {
    const project = await projectFor(ctx, actor, params.id, 'staff');
    await changeProject(ctx, actor.userId, project, await withCurrentIds(ctx, body));
    return readProject(ctx, actor, params.id);
  });

  route(api, 'DELETE /projects/:id', async ({ actor, params }) => {
    await projectFor(ctx, actor, params.id, 'staff');
    await deleteProject(ctx, actor.userId, params.id);
  });
}

function childRoutes(api: Api, ctx: Context): void {
  const publicConsentOf = async (studentId: string, userId: string): Promise<PublicConsentState> =>
    (await readConsents(ctx, [studentId], userId))(studentId).publicProjects;

  route(api, 'GET /students/:id/projects', async ({ actor, params, query }) => {
    const student = await studentFor(ctx, actor, params.id, 'read');
    const consent = await publicConsentOf(student.id, actor.userId);
    return { student, ...consent, ...(await listProjects(ctx, actor, student.id, query)) };
  });

  route(api, 'PUT /students/:id/consents/public-projects', async ({ actor, params, body }) => {
    const student = await studentFor(ctx, actor, params.id, 'guardian');
    await recordConsent(ctx, actor.userId, student, {
      purpose: 'public_projects',
      method: 'app',
      ...body,
    });
    return publicConsentOf(student.id, actor.userId);
  });

  route(api, 'PUT /students/:id/avatar', async ({ actor, params, body }) => {
    const student = await studentFor(ctx, actor, params.id, 'read');
    await writeInHub(ctx, student.hubId, ['students'], ({ db }) =>
      db.updateTable('students').set(body).where('id', '=', student.id).execute(),
    );
    announceChange(ctx, ['students'], { studentIds: [student.id] });
    await announceProjects(ctx, ...(await projectIdsOf(ctx, student.id)));
    return { ...student, ...body };
  });
}
