import { catalogueCommands } from '../catalogue/commands';
import { databaseCommands } from '../database/commands';
import { makerCommands } from '../makers/commands';
import { recallCommands } from '../recalls/commands';
import { pendingCommands } from '../review/commands';
import type { Cli } from './cli';
import { serverCommands } from './serverCommands';

/** Each subject adds its own commands. */
export const COMMANDS: ((cli: Cli) => void)[] = [
  serverCommands,
  databaseCommands,
  catalogueCommands,
  recallCommands,
  pendingCommands,
  makerCommands,
];
