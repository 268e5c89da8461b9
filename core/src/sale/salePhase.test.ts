import { expect, it } from 'vitest';
import { getSalePhase } from './salePhase';

it.each([
  ['open', '07:59', 'scheduled'],
  ['open', '08:00', 'running'],
  ['open', '11:00', 'ended'],
  ['draft', '09:00', 'draft'],
  ['draft', '11:00', 'ended'],
  ['closed', '09:00', 'ended'],
])('a sale from 08:00 to 11:00 with status %s is, at %s, %s', (status, time, expectedPhase) => {
  const sale = {
    kind: 'sale',
    status,
    fulfilmentDate: null,
    startsAt: '2027-03-10T08:00:00.000Z',
    endsAt: '2027-03-10T11:00:00.000Z',
  };

  expect(getSalePhase(sale, new Date(`2027-03-10T${time}:00Z`))).toBe(expectedPhase);
});
