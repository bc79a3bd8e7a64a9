import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { problems } from '../../platform/http/problems';
import { route } from '../../platform/http/route';
import { hubFor, staffHubIds, studentFor } from '../../policy';
import { reserveSpareCodes } from './codes';
import { linkGuardian, listGuardians } from './guardians';
import { printIdCards } from './id-cards';
import { createStudent, listStudents, readStudentRecord } from './queries';
import { unlinkGuardian } from './unlinking';

export function studentRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /students', async ({ actor }) => ({ items: await listStudents(ctx, actor) }));

  route(api, 'POST /students', async ({ actor, body }) => {
    await hubFor(ctx, actor, body.hubId, 'coordinator');
    return createStudent(ctx, actor.userId, body);
  });

  route(api, 'POST /spare-student-ids', async ({ actor }) => {
    if (staffHubIds(actor).length === 0) throw problems.forbidden();
    return { items: await reserveSpareCodes(ctx, actor.userId) };
  });

  route(api, 'GET /students/:id', async ({ actor, params }) =>
    readStudentRecord(ctx, await studentFor(ctx, actor, params.id, 'read')),
  );

  route(api, 'GET /students/:id/guardians', async ({ actor, params }) => {
    const student = await studentFor(ctx, actor, params.id, 'coordinator');
    return { items: await listGuardians(ctx, student.id) };
  });

  route(api, 'POST /students/:id/guardians', async ({ actor, params, body }) => {
    const student = await studentFor(ctx, actor, params.id, 'coordinator');
    return linkGuardian(ctx, actor.userId, student, body.phone);
  });

  route(api, 'DELETE /students/:id/guardians/:userId', async ({ actor, params, query }) => {
    const student = await studentFor(ctx, actor, params.id, 'coordinator');
    await unlinkGuardian(ctx, actor.userId, student, params.userId, query);
  });

  route(api, 'GET /hubs/:id/id-cards', async ({ actor, params, query }, reply) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    const pdf = await printIdCards(ctx, hub, query);
    return reply
      .type('application/pdf')
      .header('content-disposition', 'inline; filename="id-cards.pdf"')
      .send(pdf);
  });
}
