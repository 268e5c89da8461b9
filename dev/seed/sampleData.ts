import type { CreateCustomerRequest, MenuItemInput } from '@chanjang/core';

export const OWNER_EMAIL = 'owner@chanjang.test';
export const STAFF_EMAIL = 'staff@chanjang.test';
export const REGIONS = ['중동', '상동', '심곡동', '송내동'];

export const DISHES: MenuItemInput[] = [
  { name: '진미채볶음', price: 5000, closingQty: 30 },
  { name: '멸치볶음', price: 4500, description: '남해 멸치 · 호두, 아몬드 함유' },
  { name: '잡채', price: 7000, closingQty: 25, description: '300g · 국내산 돼지고기' },
  { name: '한우장조림', price: 12_000, closingQty: 12, description: '200g · 메추리알 포함' },
  { name: '무생채', price: 3500 },
  { name: '두부조림', price: 4000, closingQty: 20 },
  { name: '제육볶음', price: 9000, closingQty: 20, description: '2인분 · 조금 매워요' },
  { name: '소고기미역국', price: 7000, closingQty: 15 },
  { name: '3색나물', price: 6000, description: '시금치, 고사리, 도라지' },
  { name: '배추김치 1kg', price: 13_000 },
  { name: '된장찌개', price: 6500, closingQty: 15 },
  { name: '계란말이', price: 5000, closingQty: 20 },
  { name: '고등어무조림', price: 9500, closingQty: 12 },
  { name: '깻잎장아찌', price: 4000 },
  { name: '김치찌개', price: 7000, closingQty: 15 },
  { name: '오이소박이', price: 6000 },
  { name: '연근조림', price: 4500 },
  { name: '불고기 도시락', price: 9500, closingQty: 20 },
];

export const MEMOS = [
  '문 앞에 놓아 주세요',
  '6시쯤 찾으러 갈게요',
  '덜 맵게 부탁드려요',
  '벨 누르지 마세요, 아기가 자요',
];

const SURNAMES = ['김', '이', '박', '최', '정', '강', '윤'];
const GIVEN_NAMES = ['민지', '서연', '지우', '하은', '도윤', '수빈', '영숙', '현우', '미경', '준호', '은정'];
const APARTMENTS = ['푸른마을', '햇살마을', '은하아파트', '한빛아파트', '목련마을'];

export function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index % elements.length];
  if (element === undefined) throw new Error('elements must not be empty');
  return element;
}

/** Phone numbers are in the unassigned 010-0000 range. */
export const CUSTOMERS: (CreateCustomerRequest & { phone: string })[] = Array.from({ length: 60 }, (_, index) => ({
  name: getCyclicElement(SURNAMES, index) + getCyclicElement(GIVEN_NAMES, index),
  phone: `0100000${1001 + index * 137}`,
  aliases: index % 6 === 0 ? [`${getCyclicElement(GIVEN_NAMES, index + 4)}맘`] : [],
  address: `${getCyclicElement(REGIONS, index)} ${getCyclicElement(APARTMENTS, index)} ${101 + (index % 7)}동 ${1 + (index % 15)}0${1 + (index % 3)}호`,
}));
