import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['{config,packages}/**/*.test.ts'], testTimeout: 30_000 },
});
