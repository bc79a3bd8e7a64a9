import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';

/** What a feature adds its routes to. Their zod schemas validate input and filter replies. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no token. */
    public?: boolean;
    /** The route also serves a phone that another has replaced, during its grace. */
    replacedPhone?: boolean;
    /** What the OpenAPI description shows, where the route checks its body in its own way. */
    describedBody?: ZodType;
    /** The body is multipart, with one `file`. */
    upload?: boolean;
  }
}
