import type { Command } from 'commander';

export interface Cli {
  program: Command;
  importCommand: Command;
}
