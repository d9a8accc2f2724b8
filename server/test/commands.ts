import { Command } from 'commander';
import { vi } from 'vitest';

/** Runs these subjects' commands in this process, and resolves with the last thing printed. */
export function commandRunner(...subjects) {
  return async (...args) => {
    const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
    const program = new Command().exitOverride();
    const cli = { program, importCommand: program.command('import') };
    for (const register of subjects) register(cli);
    await program.parseAsync(args, { from: 'user' });
    return log.mock.lastCall[0];
  };
}
