import type { z } from 'zod';

import { generatedApi } from './generated/endpoints';
import * as generatedSchemas from './generated/schemas/zod.gen';

const schemasByName: Record<string, z.ZodType> = generatedSchemas;

function findResponseSchema(operationId: string): z.ZodType | undefined {
  const schema =
    schemasByName[`z${operationId.charAt(0).toUpperCase()}${operationId.slice(1)}Response`];
  return schema?.type === 'void' ? undefined : schema;
}

/** The generated endpoints, each validating its response with the generated schema. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(generatedApi.endpoints).map((operationId) => [
      operationId,
      { responseSchema: findResponseSchema(operationId) },
    ]),
  ),
});

export type * from './generated/endpoints';
