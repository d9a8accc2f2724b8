import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { printedBarcode } from '@scanner/domain';
import { onTestFinished } from 'vitest';

import { importRecallFile } from '../src/recalls/importing';

export const REAL_FILES = fileURLToPath(new URL('../../../shared/data/recalls/', import.meta.url));

export const caseFile = (name) => fileURLToPath(new URL(`recallCases/recall-${name}.json`, import.meta.url));

/** A record as RappelConso writes it. */
export function feedRecord(id, barcodes, fields = {}) {
  return {
    numero_fiche: id,
    numero_version: 1,
    libelle: 'sablés au beurre',
    marque_produit: 'maison exemple',
    identification_produits: barcodes
      .map((barcode) => `${printedBarcode(barcode)}$a17$date limite de consommation$2027-02-01$`)
      .join('|'),
    motif_rappel: 'présence de listeria',
    risques_encourus: 'listeria monocytogenes',
    date_publication: '2027-01-04T09:00:00+00:00',
    date_de_fin_de_la_procedure_de_rappel: null,
    lien_vers_la_fiche_rappel: 'https://rappel.example/fiche/1',
    ...fields,
  };
}

export async function feedFile(records) {
  const folder = await mkdtemp(join(tmpdir(), 'scanner-feed-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'feed.json'), JSON.stringify(records));
  return join(folder, 'feed.json');
}

export async function importRecords(server, ...records) {
  return importRecallFile(server.database, server.deps.clock, await feedFile(records));
}

/** A feed on loopback. `answer` is its records, or a function that writes the response. */
export async function feedServer(answer) {
  const feed = { answer, requests: 0, samples: false };
  const http = createServer((request, response) => {
    feed.requests++;
    if (typeof feed.answer === 'function') feed.answer(response, request);
    else response.end(JSON.stringify(feed.answer));
  });
  await new Promise((resolve) => http.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => http.close().closeAllConnections());
  feed.location = `http://127.0.0.1:${http.address().port}/feed?key=secret`;
  return feed;
}
