import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { studentFor } from '../../policy';
import { listSessions } from '../sessions/queries';
import { listChildSessions } from './child-sessions';
import { listChildren } from './home';

export function familyRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /family', async ({ actor }) => ({
    items: await listChildren(ctx, actor),
  }));

  route(api, 'GET /students/:id/sessions', async ({ actor, params }) => {
    const student = await studentFor(ctx, actor, params.id, 'read');
    return { items: await listChildSessions(ctx, student.id, listSessions) };
  });
}
