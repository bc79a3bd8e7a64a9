import { listOf } from '@makerspace/domain/fields';
import { newStudentSchema, studentSchema } from '@makerspace/domain/students/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { hubFor } from '../policy';
import { createStudent, listStudents } from './queries';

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
}
