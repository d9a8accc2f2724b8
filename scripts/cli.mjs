import { ALL_BUILDS, buildIfNeeded } from './builds.mjs';
import { installIfNeeded, stopWithNpm } from './workspace.mjs';

stopWithNpm();
installIfNeeded();
await buildIfNeeded(['demo', 'serve'].includes(process.argv[2]) ? ALL_BUILDS : ['server']);

// npm runs scripts in the project's root, but file names are meant from where they were typed.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../server/dist/cli.js');
