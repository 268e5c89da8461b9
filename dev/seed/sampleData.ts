import type { CreateCustomerRequest, MenuItemInput } from '@chanjang/core';

export const OWNER_EMAIL = 'owner@chanjang.test';
export const STAFF_EMAIL = 'staff@chanjang.test';
export const REGIONS = ['중동', '상동', '심곡동', '송내동'];

export const DISHES: MenuItemInput[] = [
  { name: '진미채볶음', price: 5000, closingQty: 30 },
  { name: '멸치볶음', price: 4500, description: '남해 멸치와 견과류' },
  { name: '잡채', price: 7000, closingQty: 25, description: '300g' },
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

/** A large shop's menu. Benchmarks use only DISHES. */
export const ALL_DISHES: MenuItemInput[] = [
  ...DISHES,
  { name: '꽈리고추 돼지고기 메추리알 장조림', price: 8500, closingQty: 20 },
  { name: '콩나물무침', price: 3500 },
  { name: '소불고기(소)', price: 9000, closingQty: 18 },
  { name: '소불고기(대)', price: 14_000, closingQty: 18 },
  { name: '어묵볶음', price: 4000 },
  { name: '육개장', price: 8000, closingQty: 24 },
  { name: '코다리조림', price: 9000, closingQty: 15 },
  { name: '감자채볶음', price: 4000 },
  { name: '수제 등심 돈가스와 양배추 샐러드 세트', price: 11_000, closingQty: 20 },
  { name: '열무김치 1kg', price: 11_000 },
  { name: '오징어볶음', price: 10_000, closingQty: 20 },
  { name: '모둠전', price: 15_000, closingQty: 10, description: '동태전, 호박전, 동그랑땡' },
  { name: '닭볶음탕', price: 13_000, closingQty: 25 },
  { name: '단호박 샐러드', price: 5000 },
];

export const MEMOS = [
  '문 앞에 놓아 주세요',
  '도착하면 전화 주세요',
  '벨 누르지 마세요, 아기가 자요',
  '공동현관 비밀번호는 문자로 보냈어요. 부재중이면 경비실에 맡겨 주세요',
  '수저는 안 주셔도 돼요',
];

export const LINE_NOTES = ['덜 맵게', '반씩 나눠 포장', '깨 빼고'];

export const REQUESTED_TIMES = ['11:30', '12:00', '15:00', '17:00', '17:30', '18:00', '19:00'];

const SURNAMES = ['김', '이', '박', '최', '정', '강', '윤', '조', '장', '임', '한', '오', '서'];
const GIVEN_NAMES = ['민지', '서연', '지우', '하은', '도윤', '수빈', '영숙', '현우', '미경', '준호', '은정'];
const OTHER_NAMES = ['(주)한빛', '푸른마을 103동 쌍둥이네 할머니', '햇살어린이집 원장님', 'Emily Carter', '🌷하율맘'];
const APARTMENTS = ['푸른마을', '햇살마을', '은하아파트', '한빛아파트', '목련마을'];

export function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index % elements.length];
  if (element === undefined) throw new Error('elements must not be empty');
  return element;
}

const PERSONAL_NAMES = Array.from(
  { length: 132 },
  (_, index) => getCyclicElement(SURNAMES, index) + getCyclicElement(GIVEN_NAMES, index),
);

/** Phone numbers are in the unassigned 010-0000 range. */
export const CUSTOMERS: (CreateCustomerRequest & { phone: string })[] = [...PERSONAL_NAMES, ...OTHER_NAMES].map(
  (name, index) => ({
    name,
    phone: `0100000${1001 + index * 61}`,
    aliases: index % 6 === 0 ? [`${getCyclicElement(GIVEN_NAMES, index + 4)}맘`] : [],
    address: `${getCyclicElement(REGIONS, index)} ${getCyclicElement(APARTMENTS, index)} ${101 + (index % 7)}동 ${1 + (index % 15)}0${1 + (index % 3)}호`,
  }),
);
