import { expect, it } from 'vitest';
import { searchCustomers, splitCustomerQuery } from './searchCustomers';

function searchNames(customers, query) {
  const defaults = { aliases: [], phone: null, lastOrderAt: null };
  const completeCustomers = customers.map((customer) => ({ ...defaults, ...customer }));
  return searchCustomers(completeCustomers, query).map(({ name }) => name);
}

it.each([
  ['민지', '김민지'],
  ['ㄱㅁㅈ', '김민지'],
  ['김ㅁㅈ', '김민지'],
  ['ㄳㅎ', '김수현'],
  ['김미', '김민지'],
  ['김믽', '김민지'],
  ['임', '이미영'],
  ['초', '최수진'],
  ['달', '닭강정집'],
  ['김ㅅㆍ', '김서연'],
  ['김 민지 ', '김민지'],
  ['민지맘', '민지 맘'],
  ['김민지'.normalize('NFD'), '김민지'],
  ['KIM', 'Anna Kim'],
  ['(2층', '미용실(2층)'],
  ['101', '101동 할머니'],
  ['🌸', '봄🌸'],
])('matches the query %s to the name %s', (query, name) => {
  expect(searchNames([{ name }, { name: '박철호' }], query)).toEqual([name]);
});

it.each(['5678', '1234', '010-1234-5678', '010 1234', '+82 10-1234-5678', '５６７８', '34-56'])(
  'matches the query %s to a phone number',
  (query) => {
    const customers = [
      { name: 'Kim', phone: '01012345678' },
      { name: 'Park', phone: '01099990000' },
    ];

    expect(searchNames(customers, query)).toEqual(['Kim']);
  },
);

it('matches an alias', () => {
  expect(searchNames([{ name: '김민지', aliases: ['하늘맘'] }], 'ㅎㄴㅁ')).toEqual(['김민지']);
});

it('requires both parts of a query with a name and digits', () => {
  const customers = [
    { name: '김민지', phone: '01011115678' },
    { name: '박철호', phone: '01022225678' },
    { name: '김수현', phone: '01033330000' },
  ];

  expect(searchNames(customers, '김 5678')).toEqual(['김민지']);
});

it('ranks the last four digits above the middle four', () => {
  const customers = [
    { name: 'Middle', phone: '01056780000', lastOrderAt: '2027-03-10T00:00:00.000Z' },
    { name: 'Last', phone: '01000005678' },
  ];

  expect(searchNames(customers, '5678')).toEqual(['Last', 'Middle']);
});

it('ranks a whole name above a prefix, and a prefix above a substring', () => {
  expect(searchNames([{ name: '김민지' }, { name: '민지맘' }, { name: '민지' }], '민지')).toEqual([
    '민지',
    '민지맘',
    '김민지',
  ]);
});

it('ranks equal matches by their last order', () => {
  const customers = [
    { name: 'Kim A' },
    { name: 'Kim B', lastOrderAt: '2027-03-01T00:00:00.000Z' },
    { name: 'Kim C', lastOrderAt: '2027-03-09T00:00:00.000Z' },
  ];

  expect(searchNames(customers, 'kim')).toEqual(['Kim C', 'Kim B', 'Kim A']);
});

it('returns every customer for a blank query', () => {
  expect(searchNames([{ name: 'Kim' }, { name: 'Park' }], ' ')).toEqual(['Kim', 'Park']);
});

it('treats regular expression syntax as text', () => {
  expect(searchNames([{ name: 'Kim' }], '.*[\\')).toEqual([]);
});

it('splits a query into a name and phone digits', () => {
  expect(splitCustomerQuery('101동 김민지 010 1234-5678')).toEqual({ name: '101동 김민지', phone: '01012345678' });
});
