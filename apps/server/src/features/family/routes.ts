import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { studentFor } from '../../policy';
import { listSessions } from '../sessions/queries';
import { readCalendar } from './calendar';
import { listChildSessions } from './child-sessions';
import { listChildren } from './home';

export function familyRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /family', async ({ actor, query }) => ({
    items: await listChildren(ctx, actor, query.latest),
  }));

  route(api, 'GET /students/:id/calendar', async ({ actor, params, query }) => {
    const student = await studentFor(ctx, actor, params.id, 'read');
    return readCalendar(ctx, { studentId: student.id, parentId: actor.userId }, query.before);
  });

  route(api, 'GET /students/:id/sessions', async ({ actor, params }) => {
    const student = await studentFor(ctx, actor, params.id, 'read');
    return { items: await listChildSessions(ctx, student.id, listSessions) };
  });
}
