import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { ALL_BUILDS, buildIfNeeded } from './builds.mjs';
import { LISTENING } from './serverProcess.mjs';
import { appRequire, EXPO_ENVIRONMENT, inRoot, installIfNeeded, stopWithNpm } from './workspace.mjs';

stopWithNpm();
installIfNeeded();
await buildIfNeeded(ALL_BUILDS);

const server = spawn(process.execPath, [inRoot('server/dist/cli.js'), 'demo'], {
  cwd: process.env.INIT_CWD,
  env: { HOST: '0.0.0.0', ...process.env },
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.once('exit', (code) => process.exit(code ?? 1));
process.once('exit', () => server.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill());

const port = await new Promise((resolve) => {
  createInterface(server.stdout).on('line', (line) => {
    console.log(line);
    const listening = LISTENING.exec(line);
    if (listening) resolve(listening[1]);
  });
});

// The app finds the server on this port of the machine that it was loaded from.
const expo = spawn(
  process.execPath,
  [appRequire.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)],
  {
    cwd: inRoot('mobile'),
    env: { ...EXPO_ENVIRONMENT, ...process.env, EXPO_PUBLIC_API_PORT: port },
    stdio: 'inherit',
  },
);
process.once('exit', () => expo.kill());
await once(expo, 'exit');
server.kill();
