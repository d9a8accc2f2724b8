import type { Cli } from './cli';
import { serverCommands } from './serverCommands';

/** Each subject adds its own commands. */
export const COMMANDS: ((cli: Cli) => void)[] = [serverCommands];
