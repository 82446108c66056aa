import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: 'src/services/storage/schema.ts',
  out: 'src/services/storage/migrations',
});
