import type { Context } from '../../platform/context';
import { announceChange } from '../../platform/events/changes';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { writeInHub } from '../../platform/write';
import { isGuardian, staffHubIds, studentFor } from '../../policy';
import { publicConsentOf } from '../consent/public-pages';
import { recordConsent } from '../consent/record';
import { changeProject, createProject, deleteProject } from './changes';
import { fileRoutes } from './file-routes';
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
    const id = await createProject(ctx, actor.userId, staffHubIds(actor), body);
    return readProject(ctx, actor, id);
  });

  route(api, 'GET /projects/:id', async ({ actor, params }) => {
    await projectFor(ctx, actor, params.id, 'read');
    return readProject(ctx, actor, params.id);
  });

  route(api, 'PATCH /projects/:id', async ({ actor, params, body }) => {
    await changeProject(ctx, actor.userId, await projectFor(ctx, actor, params.id, 'staff'), body);
    return readProject(ctx, actor, params.id);
  });

  route(api, 'DELETE /projects/:id', async ({ actor, params }) => {
    await projectFor(ctx, actor, params.id, 'staff');
    await deleteProject(ctx, actor.userId, params.id);
  });
}

function childRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /students/:id/projects', async ({ actor, params }) => {
    const student = await studentFor(ctx, actor, params.id, 'read');
    const consent = await publicConsentOf(ctx, student.id, actor.userId);
    return { student, ...consent, items: await listProjects(ctx, actor, student.id) };
  });

  route(api, 'PUT /students/:id/consents/public-projects', async ({ actor, params, body }) => {
    const student = await studentFor(ctx, actor, params.id, 'guardian');
    await recordConsent(ctx, actor.userId, student, {
      purpose: 'public_projects',
      method: 'app',
      ...body,
    });
    await announceProjects(ctx, ...(await projectIdsOf(ctx, student.id)));
    return publicConsentOf(ctx, student.id, actor.userId);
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
