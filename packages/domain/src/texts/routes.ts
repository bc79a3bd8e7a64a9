import type { RouteTable } from '../api/declare';
import {
  bulletinReportSchema,
  hubTextsSchema,
  textChoiceSchema,
  textSettingSchema,
} from './schemas';

export const TEXT_ROUTES = {
  'GET /bulletins/:id': { reply: bulletinReportSchema },
  'POST /bulletins/:id/texts': { reply: bulletinReportSchema },
  'GET /hubs/:id/texts': { reply: hubTextsSchema },
  'GET /me/texts': { reply: textSettingSchema },
  'PUT /me/texts': { body: textChoiceSchema, reply: textSettingSchema },
} as const satisfies RouteTable;
