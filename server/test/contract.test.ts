import { beforeEach, expect, test } from 'vitest';

import { contractSuite, KNOWN } from '../../domain/test/contract';
import { testServer } from './server';

const server = testServer();
beforeEach(() => server.addProduct(KNOWN));

contractSuite({ test, expect }, server.call);
