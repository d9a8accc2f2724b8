#!/usr/bin/env node
import { APP_NAME } from '@scanner/domain';
import { Command } from 'commander';

import { COMMANDS } from './cli/commands';
import { OperatorError } from './operatorError';

const program = new Command('product-scanner').description(
  `${APP_NAME}: the server and its operator's tools`,
);
const importCommand = program.command('import').description('Load products, recalls or makers');
for (const register of COMMANDS) register({ program, importCommand });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
