import { parentPort } from 'node:worker_threads';

import { type Batch, cleanBatch } from './batch';

parentPort?.on('message', (batch: Batch) => parentPort?.postMessage(cleanBatch(batch)));
