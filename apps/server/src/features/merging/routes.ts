import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor, studentFor } from '../../policy';
import { readStudentRecord } from '../students/queries';
import { mergeStudents } from './merge';
import { admitNewcomer, listNewcomers } from './newcomers';
import { mergingProblems } from './problems';

export function mergingRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /hubs/:id/newcomers', async ({ actor, params }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return { items: await listNewcomers(ctx, hub.id) };
  });

  route(api, 'POST /students/:id/admission', async ({ actor, params, body }) => {
    const student = await studentFor(ctx, actor, params.id, 'staff');
    await hubFor(ctx, actor, student.hubId, 'coordinator');
    const { id, publicCode } = student;
    if (id !== params.id) throw mergingProblems.already_merged({ publicCode });
    await admitNewcomer(ctx, actor, student, body);
    return readStudentRecord(ctx, student);
  });

  route(api, 'POST /students/:id/merge', async ({ actor, params, body }) => {
    const kept = await studentFor(ctx, actor, body.intoId, 'staff');
    await hubFor(ctx, actor, kept.hubId, 'coordinator');
    if (params.id === body.intoId) throw mergingProblems.cannot_merge();
    return readStudentRecord(ctx, await mergeStudents(ctx, actor, params.id, kept));
  });
}
