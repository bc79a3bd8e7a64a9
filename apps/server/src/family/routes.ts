import { childSchema, childSessionSchema } from '@makerspace/domain/family/schemas';
import { byId, listOf } from '@makerspace/domain/fields';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { studentFor } from '../policy';
import { listSessions } from '../sessions/queries';
import { listChildSessions } from './child-sessions';
import { listChildren } from './home';

export function familyRoutes(api: Api, ctx: Context): void {
  api.get('/family', { schema: { response: { 200: listOf(childSchema) } } }, async ({ actor }) => ({
    items: await listChildren(ctx, actor),
  }));

  api.get(
    '/students/:id/sessions',
    { schema: { params: byId, response: { 200: listOf(childSessionSchema) } } },
    async ({ actor, params }) => {
      const student = await studentFor(ctx, actor, params.id, 'read');
      return { items: await listChildSessions(ctx, student.id, listSessions) };
    },
  );
}
