import { installIfNeeded } from './workspace.mjs';

installIfNeeded();
