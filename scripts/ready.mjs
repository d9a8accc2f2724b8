import { ALL_BUILDS, buildIfNeeded } from './builds.mjs';
import { installIfNeeded } from './workspace.mjs';

installIfNeeded();
await buildIfNeeded(ALL_BUILDS);
