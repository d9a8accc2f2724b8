import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const inRoot = (...path) => join(ROOT, ...path);

/** Resolves packages as the app does. */
export const appRequire = createRequire(inRoot('mobile/package.json'));

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a Node program to its end, and leaves with its exit code if it fails. */
export function runNode(args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  const { status } = spawnSync(process.execPath, args, { cwd, stdio, env: { ...process.env, ...env } });
  if (status !== 0) process.exit(status ?? 1);
}

/** Set-up writes to stderr, so that a command's own output can be piped. */
const TO_STDERR = ['ignore', 2, 2];

/** A folder's own time counts too: it moves when a file is deleted. */
function lastChange(path) {
  const stats = statSync(path);
  const children = stats.isDirectory() ? readdirSync(path).filter((name) => !name.includes('.test.')) : [];
  return Math.max(stats.mtimeMs, ...children.map((name) => lastChange(join(path, name))));
}

export function isStale(output, inputs) {
  if (!existsSync(inRoot(output))) return true;
  const made = statSync(inRoot(output)).mtimeMs;
  return inputs.some((input) => existsSync(inRoot(input)) && lastChange(inRoot(input)) > made);
}

export function installIfNeeded() {
  if (!isStale('node_modules/.package-lock.json', ['package-lock.json'])) return;
  console.error('Installing dependencies…');
  // No dependency needs its install script, and our own would build what may not be wanted.
  const flags = [
    '--include=dev',
    '--ignore-scripts',
    '--no-save',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  ];
  const { status } = spawnSync(['npm install', ...flags].join(' '), {
    cwd: ROOT,
    shell: true,
    stdio: TO_STDERR,
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** npm passes SIGTERM only to the shell that runs a script, which dies and would leave a server behind. */
export function stopWithNpm() {
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && process.kill(process.pid), 250).unref();
}
