// Exports the production entry for iOS and Android, and fails if development code is in a bundle.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/native';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|server|packages\/[^/]+\/(test|build|fetch))\//;

function listBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

execSync(`npx expo export --source-maps --no-bytecode --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
  env: {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    ALLOW_INCOMPLETE_CATALOG: '1',
    ...process.env,
  },
});

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`${platform} source map lacks /src/App.tsx`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
