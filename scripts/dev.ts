// Builds the catalog when it is stale, then runs the server's dev entry and Expo until either exits.
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

function buildCatalog(): void {
  const { status } = spawnSync('npm run --silent catalog:dev', { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}

function linkExit(child: ChildProcess): void {
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
}

/** Resolves once the server listens. When it can't start, it prints why and this script exits. */
function startServer(): Promise<void> {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  linkExit(server);
  server.stdout.pipe(process.stdout);
  return new Promise((resolve) => {
    server.stdout.on('data', (output: Buffer) => output.includes('is listening') && resolve());
  });
}

/** Expo gets the terminal, for its key commands and the QR code that opens a development build. */
function startExpo(): void {
  linkExit(
    spawn(process.execPath, [EXPO_CLI, 'start', '--dev-client', ...process.argv.slice(2), 'dev'], {
      stdio: 'inherit',
    }),
  );
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run `npm ci --prefix server` first.");
  process.exit(1);
}
process.on('SIGTERM', () => process.exit());

buildCatalog();
await startServer();
startExpo();
