import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import pg from 'pg';

import { freePort } from '../../scripts/freePort.mjs';
import { spawnCli, spawnServer } from '../../scripts/serverProcess.mjs';
import { inRoot } from '../../scripts/workspace.mjs';
import { SAMPLE_FILES } from '../../server/src/demo/sampleFiles';
import { openMailbox } from './mailbox';

export const CLI = inRoot('server/dist/cli.js');

const SIGN_IN_CODE = /^\s*(\d{8})$/m;

/** What both kinds of server offer. The address stays the same across `stop()` and `start()`. */
async function launch(command, folder, ownSettings) {
  const PORT = String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const settings = { PORT, PUBLIC_URL: url, ...ownSettings };
  let running;
  const server = {
    url,
    start: async () => void (running = await spawnServer([CLI, command], settings)),
    stop: (signal = 'SIGTERM') => running.stop(signal),
    output: () => running.output,
    waitFor: (pattern, from = 0) => running.waitFor(pattern, from),

    /** Runs an operator's command, and resolves with what it printed. The demo must be stopped first. */
    async cli(...args) {
      const run = spawnCli([CLI, ...args], settings, folder);
      if ((await run.ended) !== 0) throw new Error(`"${args.join(' ')}" failed:\n${run.output}`);
      return run.output;
    },

    /** Writes a file where `cli` finds it by name. */
    writeFile: (name, content) => writeFile(join(folder, name), content),

    /** One API call, for what a journey does not go through the app for. Resolves with the reply's JSON. */
    async call(method, path, { token, body } = {}) {
      const headers = {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      };
      const reply = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
      return JSON.parse((await reply.text()) || 'null');
    },
  };
  await server.start();
  return server;
}

/** `demo`, with the samples. */
export async function startDemo(folder) {
  const DATA_DIR = join(folder, 'data');
  await cp(process.env.SEEDED_DEMO, DATA_DIR, { recursive: true });
  const server = await launch('demo', folder, { DATA_DIR });
  return {
    ...server,
    close: () => server.stop('SIGKILL'),

    /** Biscuiterie Kervélan's. */
    recoveryCode: (await server.waitFor(/Recovery code +(.+)\n/))[1],

    /** Runs `ask`, and resolves with the sign-in code that it causes. */
    async signInCode(ask) {
      const from = server.output().length;
      await ask();
      return (await server.waitFor(SIGN_IN_CODE, from))[1];
    },
  };
}

async function query(databaseUrl, text) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

async function newDatabase(postgresUrl) {
  const name = `journey_${crypto.randomUUID().replaceAll('-', '')}`;
  await query(postgresUrl, `create database ${name}`);
  return new URL(name, postgresUrl).href;
}

/** `serve` on an empty PostgreSQL database, with a mailbox, and a feed file that starts as the sample recalls. */
export async function startProduction(folder, postgresUrl) {
  const RECALL_FEED = join(folder, 'feed.json');
  const notices = JSON.parse(await readFile(SAMPLE_FILES.recalls, 'utf8'));
  await writeFile(RECALL_FEED, JSON.stringify(notices));
  const { mails, ...mailbox } = await openMailbox();
  const settings = {
    DATABASE_URL: await newDatabase(postgresUrl),
    RECALL_FEED,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'scanner@scanner.example',
    OPERATOR_EMAILS: 'operator@scanner.example',
  };
  const server = await launch('serve', folder, settings);
  const twins = [];
  return {
    ...server,
    mails,
    close: () => Promise.all([server, ...twins].map((one) => one.stop())).then(mailbox.close),

    /** Another process on the same database, for `openPhone({ at })`. */
    async startTwin() {
      twins.push(await launch('serve', folder, settings));
      return twins.at(-1);
    },

    /** Resolves with the statement's rows. */
    sql: (text) => query(settings.DATABASE_URL, text),

    /** The sample makers and products, without the demo's votes, scans and chat key. */
    async importSamples() {
      await server.cli('import', 'makers', SAMPLE_FILES.makers);
      await server.cli('import', 'products', SAMPLE_FILES.products, '--photos', SAMPLE_FILES.photos);
    },

    /** Adds an active notice to the feed and has it read. `fields` are the feed's own, such as `motif_rappel`. */
    async publishRecall(barcode, fields = {}) {
      const id = `journey-${notices.length}`;
      const notice = {
        numero_fiche: id,
        libelle: 'produit rappelé',
        identification_produits: `${barcode}$lot7$$$`,
        motif_rappel: 'présence de morceaux de verre',
        risques_encourus: 'blessures',
        conduites_a_tenir_par_le_consommateur: 'ne plus consommer',
        lien_vers_la_fiche_rappel: `https://rappels.example/fiche/${id}`,
        ...fields,
      };
      notices.push(notice);
      await writeFile(RECALL_FEED, JSON.stringify(notices));
      await server.cli('import', 'recalls');
      return notice;
    },

    async signInCode(ask) {
      const from = mails.length;
      const code = () =>
        SIGN_IN_CODE.exec(
          mails
            .slice(from)
            .map((mail) => mail.text)
            .join('\n'),
        )?.[1];
      await ask();
      await expect.poll(code).toBeDefined();
      return code();
    },
  };
}
