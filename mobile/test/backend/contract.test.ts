import { addressOf } from '@scanner/domain';

import { aProduct, backend } from '.';
import { contractSuite, KNOWN } from '../../../domain/test/contract';

beforeEach(() => backend.addProducts(aProduct(KNOWN, { scoreAvg: null, voteCount: 0 })));

contractSuite({ test, expect }, async (endpoint, { token, body, ...address }) => {
  const response = await fetch(process.env.EXPO_PUBLIC_API_URL + addressOf(endpoint, address), {
    method: endpoint.method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    body: body && JSON.stringify(body),
  });
  return { status: response.status, body: response.status === 204 ? '' : await response.json() };
});
