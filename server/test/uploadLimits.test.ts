import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { api, LIMITS } from '@scanner/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { spawnServer } from '../../scripts/serverProcess.mjs';
import { SAMPLE_FILES } from '../src/demo/sampleFiles';
import { joinedMaker } from './chat';
import { POSTGRES_URL } from './database';
import { times } from './fixtures';
import { A, testServer } from './server';

const CLI = fileURLToPath(new URL('../dist/cli.js', import.meta.url));
const HEAP_MEGABYTES = 200;
const PEAK_MEGABYTES = 600;

describe.skipIf(!POSTGRES_URL || process.platform !== 'linux')(
  'uploads (needs TEST_DATABASE_URL and Linux)',
  () => {
    const server = testServer();

    test('past a limit are refused by a server with a small heap, which goes on serving', async () => {
      const { token } = await joinedMaker({ ...server, now: new Date() }, [A]);
      const capped = await spawnServer([`--max-old-space-size=${HEAP_MEGABYTES}`, CLI, 'serve'], {
        DATABASE_URL: server.database.url,
        PUBLIC_URL: 'https://scanner.example',
        RECALL_FEED: SAMPLE_FILES.recalls,
      });
      onTestFinished(() => capped.stop('SIGKILL'));

      const files = [
        // 100 MB of cells.
        await writeExcelFile(times(3300, (row) => [A, String(row).padEnd(30_000, 'x')])).toBuffer(),
        // One line of 2 GB.
        Buffer.concat([gzipSync('barcode;name\n'), ...Array(200).fill(gzipSync('x'.repeat(1e7)))]),
        Buffer.from(`barcode;name\n${`${A};Miel\n`.repeat(250_000)}`),
      ];
      const replies = await Promise.all(
        files.map(async (file) => {
          expect(file.length).toBeLessThan(LIMITS.uploadBytes);
          const response = await fetch(capped.url + api.uploadMakerProducts.path, {
            method: 'POST',
            headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
            body: JSON.stringify({ file: file.toString('base64'), confirm: true }),
          });
          return response.json();
        }),
      );

      expect(replies).toMatchObject(files.map(() => ({ error: expect.stringMatching(/^file_/) })));
      expect(await (await fetch(`${capped.url}/products/${A}`)).json()).toMatchObject({ name: 'Sablés' });
      const [, peakKilobytes] = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${capped.pid}/status`, 'utf8'));
      expect(peakKilobytes / 1024).toBeLessThan(PEAK_MEGABYTES);
    }, 180_000);
  },
);
