import { byId, listOf } from '@makerspace/domain/fields';
import {
  guardianParamsSchema,
  guardianSchema,
  idCardsQuerySchema,
  newGuardianSchema,
  newStudentSchema,
  studentRecordSchema,
  studentSchema,
} from '@makerspace/domain/students/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { hubFor, studentFor } from '../policy';
import { linkGuardian, listGuardians, unlinkGuardian } from './guardians';
import { printIdCards } from './id-cards';
import { createStudent, listStudents, readStudentRecord } from './queries';

export function studentRoutes(api: Api, ctx: Context): void {
  api.get(
    '/students',
    { schema: { response: { 200: listOf(studentSchema) } } },
    async ({ actor }) => ({ items: await listStudents(ctx, actor) }),
  );

  api.post(
    '/students',
    { schema: { body: newStudentSchema, response: { 201: studentSchema } } },
    async ({ actor, body }, reply) => {
      await hubFor(ctx, actor, body.hubId, 'coordinator');
      return reply.status(201).send(await createStudent(ctx, actor.userId, body));
    },
  );

  api.get(
    '/students/:id',
    { schema: { params: byId, response: { 200: studentRecordSchema } } },
    async ({ actor, params }) =>
      readStudentRecord(ctx, await studentFor(ctx, actor, params.id, 'read')),
  );

  api.get(
    '/students/:id/guardians',
    { schema: { params: byId, response: { 200: listOf(guardianSchema) } } },
    async ({ actor, params }) => {
      const student = await studentFor(ctx, actor, params.id, 'coordinator');
      return { items: await listGuardians(ctx, student.id) };
    },
  );

  api.post(
    '/students/:id/guardians',
    { schema: { params: byId, body: newGuardianSchema, response: { 201: guardianSchema } } },
    async ({ actor, params, body }, reply) => {
      const student = await studentFor(ctx, actor, params.id, 'coordinator');
      return reply.status(201).send(await linkGuardian(ctx, actor.userId, student, body.phone));
    },
  );

  api.delete(
    '/students/:id/guardians/:userId',
    { schema: { params: guardianParamsSchema } },
    async ({ actor, params }, reply) => {
      const student = await studentFor(ctx, actor, params.id, 'coordinator');
      await unlinkGuardian(ctx, actor.userId, student, params.userId);
      return reply.status(204).send();
    },
  );

  api.get(
    '/hubs/:id/id-cards',
    { schema: { params: byId, querystring: idCardsQuerySchema } },
    async ({ actor, params, query }, reply) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      const pdf = await printIdCards(ctx, hub, query);
      return reply
        .type('application/pdf')
        .header('content-disposition', 'inline; filename="id-cards.pdf"')
        .send(pdf);
    },
  );
}
