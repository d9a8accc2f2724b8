import { barcodePageRoute } from '../demo/barcodePage';
import { SAMPLE_FILES } from '../demo/sampleFiles';
import { loadSamples } from '../demo/samples';
import { printMail, printWelcome, SAMPLE_OPERATOR } from '../demo/terminal';
import { smtpMailer } from '../makers/mailer';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import type { Cli } from './cli';
import { runServer } from './runServer';
import { openDatabase, openEmbedded } from './withDatabase';

/** Under the 8 seconds that the app waits, so that a query never outlives the request for it. */
const QUERY_LIMIT_MS = 6000;

const NEEDED_TO_SERVE = [
  ['DATABASE_URL', 'such as postgres://scanner:secret@localhost/scanner'],
  ['PUBLIC_URL', 'the address that people use, such as https://scanner.example'],
] as const;

function demo(): Promise<void> {
  const settings = readSettings({ OPERATOR_EMAILS: SAMPLE_OPERATOR, ...process.env });
  const { RECALL_FEED } = settings;
  return runServer({
    settings,
    mailer: printMail,
    feed: { location: RECALL_FEED ?? SAMPLE_FILES.recalls, samples: RECALL_FEED === undefined },
    openDatabase: openEmbedded,
    beforeListening: (app) => {
      barcodePageRoute(app);
      return loadSamples(app.deps);
    },
    onListening: printWelcome,
  });
}

function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const missing = NEEDED_TO_SERVE.filter(([name]) => settings[name] === undefined);
  if (missing.length > 0) {
    const lines = missing.map(([name, hint]) => `${name}: must be set, ${hint}`);
    throw new OperatorError([...lines, 'To try the app without any setting, run "demo".'].join('\n'));
  }
  return runServer({
    settings,
    mailer: smtpMailer(settings),
    feed: { location: settings.RECALL_FEED ?? 'official', samples: false },
    openDatabase: () => openDatabase(settings, { queryLimitMs: QUERY_LIMIT_MS }),
  });
}

export function serverCommands({ program }: Cli): void {
  program
    .command('demo')
    .description('Try the app on an embedded database with sample products')
    .action(demo);
  program.command('serve').description('Run in production; needs DATABASE_URL and PUBLIC_URL').action(serve);
}
