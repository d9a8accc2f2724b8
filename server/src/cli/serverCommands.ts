import { buildApp } from '../app';
import { readSettings } from '../settings';
import type { Cli } from './cli';
import { openEmbedded } from './withDatabase';

export function serverCommands({ program }: Cli): void {
  program.command('demo').action(async () => {
    const settings = readSettings(process.env);
    const database = await openEmbedded(settings);
    const app = await buildApp({
      database,
      settings,
      clock: () => new Date(),
      mailer: null,
      log: console.log,
    });
    console.log(await app.listen({ host: settings.HOST, port: settings.PORT }));
  });
}
