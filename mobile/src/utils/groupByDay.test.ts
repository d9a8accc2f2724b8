import { groupByDay, newestFirst } from './groupByDay';

test('scans are grouped by the phone’s own day, across a change of clocks', () => {
  // Paris goes from UTC+1 to UTC+2 on 28 March 2027.
  const times = [
    '2027-03-27T22:59:00Z',
    '2027-03-28T22:00:00Z',
    '2027-03-27T23:00:00Z',
    '2027-03-28T21:59:00Z',
  ];
  const scans = newestFirst(times.map((scannedAt) => ({ scannedAt })));
  const slots = groupByDay(scans, new Date('2027-03-29T06:00:00Z'));
  expect(slots.map((slot) => slot.daysAgo ?? times.indexOf(slot.scan.scannedAt).toString())).toEqual([
    ...[0, '1'],
    ...[1, '3', '2'],
    ...[2, '0'],
  ]);
});
