import type { Cli } from '../cli/cli';
import { print } from '../cli/printing';
import { withDatabase } from '../cli/withDatabase';
import { recoverFromRestore } from './restore';

export function databaseCommands({ program }: Cli): void {
  program
    .command('restored')
    .description('Run once after going back to a snapshot or a file backup of the database')
    .action(() =>
      withDatabase(async (database) => {
        await recoverFromRestore(database, new Date(), { force: true });
        print(['The database is ready to serve. Phones will send what it has lost.']);
      }),
    );
}
