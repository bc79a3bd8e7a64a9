import type { RouteTable } from '../api/declare';
import { cacheAnswerSchema, cacheQuestionSchema } from './schemas';

export const CACHE_ROUTES = {
  'POST /cache/check': { body: cacheQuestionSchema, reply: cacheAnswerSchema },
} as const satisfies RouteTable;
