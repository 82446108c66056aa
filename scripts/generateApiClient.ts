// Generates the RTK Query endpoints and the zod response schemas from the server's OpenAPI file.
import { createClient } from '@hey-api/openapi-ts';
import { generateEndpoints } from '@rtk-query/codegen-openapi';

const OPENAPI_FILE = './server/openapi.json';
const OUTPUT_DIRECTORY = './src/services/api/generated';

await generateEndpoints({
  schemaFile: OPENAPI_FILE,
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: `${OUTPUT_DIRECTORY}/endpoints.ts`,
  exportName: 'generatedApi',
  encodePathParams: true,
  useUnknown: true,
  // As mutations, these large responses bypass the query cache.
  endpointOverrides: [{ pattern: /^(list\w+Changes|export\w+)$/, type: 'mutation' }],
});

await createClient({
  input: OPENAPI_FILE,
  output: `${OUTPUT_DIRECTORY}/schemas`,
  plugins: [{ name: 'zod', requests: false }],
  logs: { level: 'silent', file: false },
});
