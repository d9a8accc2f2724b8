import { rmSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, readFile, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { appRequire, EXPO_ENVIRONMENT, inRoot, isStale, runNode } from './workspace.mjs';

const SHARED_INPUTS = ['package-lock.json', 'domain/src', 'scripts/builds.mjs'];
const SERVER_BUNDLE = 'server/dist/cli.js';
const WEB_FOLDER = 'mobile/dist/web';
const DECODER = 'zxing_reader.wasm';

/** Only the root package's dependencies stay outside the bundle: they hold native code or WebAssembly. */
async function bundleServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(await readFile(inRoot('package.json'), 'utf8'));
  await build({
    absWorkingDir: inRoot(),
    entryPoints: {
      cli: 'server/src/cli.ts',
      cleaningThread: 'server/src/catalogue/cleaning/thread.ts',
      photoChild: 'server/src/products/photoChild.ts',
      workbookChild: 'server/src/catalogue/files/workbookChild.ts',
      feedChild: 'server/src/recalls/feed/child.ts',
    },
    outdir: dirname(SERVER_BUNDLE),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    // The CommonJS packages inside the bundle require Node's own modules.
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
  });
}

async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  const files = names
    .filter((name) => /\.(html|js|css|ttf|wasm)$/.test(name))
    .map((name) => join(folder, name));
  // The two highest qualities would make every rebuild far slower.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}

/** Built aside and then moved in, so that a failed build leaves the last good one. */
async function exportWeb() {
  await mkdir(inRoot('mobile/dist'), { recursive: true });
  const draft = join(await mkdtemp(inRoot('mobile/dist/draft-')), 'web');
  process.once('exit', () => rmSync(join(draft, '..'), { recursive: true }));
  runNode([appRequire.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', draft], {
    cwd: inRoot('mobile'),
    env: { ...EXPO_ENVIRONMENT, WEB_BUILD: '1' },
    stdio: ['ignore', 'ignore', 2],
  });
  // The decoder's script and its WebAssembly must be of one version.
  const detectorRequire = createRequire(appRequire.resolve('barcode-detector/ponyfill'));
  await copyFile(detectorRequire.resolve(`zxing-wasm/reader/${DECODER}`), join(draft, DECODER));
  const { makeInstallable } = await import('./installableWebApp.mjs');
  await makeInstallable(draft);
  await precompress(draft);
  await rm(inRoot(WEB_FOLDER), { recursive: true, force: true });
  await rename(draft, inRoot(WEB_FOLDER));
}

const APP_FILES = [
  'src',
  'assets',
  'public',
  'App.tsx',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
  '.env',
];

const BUILDS = {
  server: { title: 'the server', make: bundleServer, output: SERVER_BUNDLE, inputs: ['server/src'] },
  web: {
    title: 'the web app (about a minute the first time)',
    make: exportWeb,
    output: `${WEB_FOLDER}/index.html`,
    inputs: APP_FILES.map((name) => `mobile/${name}`),
  },
};

export const ALL_BUILDS = Object.keys(BUILDS);

export async function build(names) {
  for (const { title, make, output } of names.map((name) => BUILDS[name])) {
    console.error(`Building ${title}…`);
    const start = new Date();
    await make();
    // A file saved during the build is then newer than it.
    await utimes(inRoot(output), start, start);
  }
}

export function buildIfNeeded(names) {
  return build(
    names.filter((name) => isStale(BUILDS[name].output, [...SHARED_INPUTS, ...BUILDS[name].inputs])),
  );
}
