import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { XLSX_TYPE } from '../../platform/files/spreadsheet';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { courseFor, hubFor, sessionFor } from '../../policy';
import { printBlankRegister } from './blank-register';
import { readCourseRegister } from './course-register';
import { decideHeld } from './decisions';
import { countExtraClass, listExtraClasses } from './extra-classes';
import { countReviews, listHeld } from './held';
import { listMissingRegisters } from './missing-registers';
import { writeRegisterWorkbook } from './register-workbook';

export function attendanceReportRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /hubs/:id/reviews', async ({ actor, params }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return countReviews(ctx, hub.id);
  });

  route(api, 'GET /hubs/:id/extra-classes', async ({ actor, params }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return { items: await listExtraClasses(ctx, hub.id) };
  });

  route(api, 'PUT /sessions/:id/counted', async ({ actor, params, body }) => {
    const session = await sessionFor(ctx, actor, params.id, 'coordinator');
    return countExtraClass(ctx, session, body.counted);
  });

  route(api, 'GET /hubs/:id/held-marks', async ({ actor, params, query }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return listHeld(ctx, hub.id, query.before);
  });

  route(api, 'POST /hubs/:id/held-marks/decision', async ({ actor, params, body }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return decideHeld(ctx, actor, hub.id, body);
  });

  route(api, 'GET /hubs/:id/missing-registers', async ({ actor, params }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return { items: await listMissingRegisters(ctx, hub.id) };
  });

  route(api, 'GET /courses/:id/register', async ({ actor, params }) =>
    readCourseRegister(ctx, await courseFor(ctx, actor, params.id, 'staff')),
  );

  route(api, 'GET /courses/:id/blank-register', async ({ actor, params }, reply) => {
    const pdf = await printBlankRegister(ctx, await courseFor(ctx, actor, params.id, 'staff'));
    return reply
      .type('application/pdf')
      .header('content-disposition', 'inline; filename="blank-register.pdf"')
      .send(pdf);
  });

  route(api, 'GET /courses/:id/register.xlsx', async ({ actor, params, query }, reply) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    const register = await readCourseRegister(ctx, course);
    const workbook = await writeRegisterWorkbook(register, query.language);
    await audit(ctx, {
      action: 'register_exported',
      actorId: actor.userId,
      hubId: course.hubId,
      subjectId: course.id,
    });
    return reply
      .type(XLSX_TYPE)
      .header('content-disposition', 'attachment; filename="attendance.xlsx"')
      .send(workbook);
  });
}
