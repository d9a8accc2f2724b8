import { ALL_BUILDS, build } from './builds.mjs';
import { installIfNeeded } from './workspace.mjs';

const names = process.argv.slice(2);
installIfNeeded();
await build(names.length > 0 ? names : ALL_BUILDS);
