import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { A, backend } from '../../../test/backend';
import { signInAt } from '../../../test/maker';
import { fill, press } from '../../../test/touch';

test('an operator signs in, corrects and approves a submission, and signs out', async () => {
  const summary = { id: randomUUID(), kind: 'product', barcode: A, title: 'miel', photoUrl: null };
  const fields = { name: 'miel', maker: '', kind: 'food' };
  const items = [{ ...summary, submittedAt: '2027-01-06T10:00:00Z', fields, catalogued: null }];
  backend.operatorTokens.add('operator-token');
  backend.override('operatorLogin', () => undefined);
  backend.override('operatorVerify', () => ({ token: 'operator-token' }));
  backend.override('operatorLogout', () => backend.operatorTokens.clear());
  backend.override('getReviewItems', () => ({ items, next: null }));
  backend.override('getReviewItem', () => items[0]);
  backend.override('approveReviewItem', () => void items.pop());

  await signInAt('review');
  await press(/^miel/);
  await fill('Name', 'Miel de fleurs');
  await press('Approve');
  expect(backend.requestsTo('approveReviewItem')).toMatchObject([
    { body: { product: { ...fields, name: 'Miel de fleurs' } } },
  ]);
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();

  await press('Sign out');
  expect([screen.getByLabelText('Work e-mail').props.value, backend.operatorTokens.size]).toEqual(['', 0]);
});
