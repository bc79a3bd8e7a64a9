import {
  courseRegisterSchema,
  heldDecisionSchema,
  heldSessionSchema,
  missingRegisterSchema,
} from '@makerspace/domain/attendance/report-schemas';
import { byId, listOf } from '@makerspace/domain/fields';
import { LANGUAGES } from '@makerspace/domain/people';
import * as z from 'zod';

import { audit } from '../audit';
import type { Context } from '../context';
import { XLSX_TYPE } from '../files/spreadsheet';
import type { Api } from '../http/api';
import { courseFor, hubFor } from '../policy';
import { readCourseRegister } from './course-register';
import { decideHeld, listHeld } from './held';
import { listMissingRegisters } from './missing-registers';
import { writeRegisterWorkbook } from './register-workbook';

export function attendanceReportRoutes(api: Api, ctx: Context): void {
  api.get(
    '/hubs/:id/held-marks',
    { schema: { params: byId, response: { 200: listOf(heldSessionSchema) } } },
    async ({ actor, params }) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      return { items: await listHeld(ctx, hub.id) };
    },
  );

  api.post(
    '/hubs/:id/held-marks/decision',
    {
      schema: {
        params: byId,
        body: heldDecisionSchema,
        response: { 200: z.object({ decided: z.int() }) },
      },
    },
    async ({ actor, params, body }) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      return { decided: await decideHeld(ctx, actor, hub.id, body) };
    },
  );

  api.get(
    '/hubs/:id/missing-registers',
    { schema: { params: byId, response: { 200: listOf(missingRegisterSchema) } } },
    async ({ actor, params }) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      return { items: await listMissingRegisters(ctx, hub.id) };
    },
  );

  api.get(
    '/courses/:id/register',
    { schema: { params: byId, response: { 200: courseRegisterSchema } } },
    async ({ actor, params }) =>
      readCourseRegister(ctx, await courseFor(ctx, actor, params.id, 'staff')),
  );

  api.get(
    '/courses/:id/register.xlsx',
    {
      schema: {
        params: byId,
        querystring: z.object({ language: z.enum(LANGUAGES).default('en') }),
      },
    },
    async ({ actor, params, query }, reply) => {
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
    },
  );
}
