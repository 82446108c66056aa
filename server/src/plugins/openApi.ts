import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

import { errorSchema } from '../schemas';

/** Makes each route's zod schemas validate its request, filter its response and document it. */
export function registerOpenApi(app: FastifyInstance): void {
  app.setValidatorCompiler(validatorCompiler);
  // The type provider's serializer encodes, which zod can't compile and is ten times slower.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    // Compiling every schema in advance would delay the start.
    let compiledSchema: z.ZodType | undefined;
    return (payload) => {
      compiledSchema ??= z.compile(schema);
      return JSON.stringify(compiledSchema.parse(payload));
    };
  });
  app.addHook('onRoute', ({ schema }) => {
    if (schema?.response) Object.assign(schema.response, { '4xx': errorSchema });
  });

  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tap-In API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}
