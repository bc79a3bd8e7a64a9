import swagger from '@fastify/swagger';
import { problemSchema } from '@makerspace/domain/fields';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { Api } from './api';

const upload = z.object({ file: z.file() });
const problem = problemSchema.describe('A failure');

/** Serves an OpenAPI description, made from the schemas of the routes that are added after this. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Makerspace Learning Companion', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema = {}, ...rest }) {
      const { config } = rest.route;
      return jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          body: config?.upload ? upload : (config?.describedBody ?? schema.body),
          ...(config?.upload && { consumes: ['multipart/form-data'] }),
          response: { ...(schema.response ?? { '2XX': z.unknown() }), default: problem },
          security: config?.public ? [] : [{ token: [] }],
        },
      });
    },
  });
  api.get('/openapi.json', { config: { public: true } }, () => api.swagger());
}
