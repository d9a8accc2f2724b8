import { i18n } from '../i18n';
import { formatsFor } from '../i18n/formats';
import { describeLots } from './lots';

const lot = (fields) => ({ barcode: null, lot: null, dateKind: null, from: null, to: null, ...fields });

test('each distinct lot is one line, with what is known of it', () => {
  const dated = lot({ lot: 'L42A', dateKind: 'bestBefore', from: '2027-03-31', to: '2027-03-31' });
  const range = lot({ dateKind: 'useBy', from: '2027-01-01', to: '2027-01-05' });
  const lots = [dated, dated, range, lot({ lot: 'tous les lots', to: '2027-02-01' }), lot({})];
  expect(describeLots(lots, i18n.getFixedT('en'), formatsFor('en'))).toEqual([
    'Lot L42A · best before 31 Mar 2027',
    'use by 1 Jan 2027 – 5 Jan 2027',
    'tous les lots · dated 1 Feb 2027',
  ]);
});
