import { describe, expect, it } from 'vitest';
import { parseOrderMessage } from './parseOrderMessage';

const NAMES = ['잡채', '멸치볶음', '김치찌개', '된장찌개', '삼치조림', '제육볶음(대)', '제육볶음(소)', '콩나물국'];

/** Each item's id is its name. */
function parseMessage(text, names = NAMES, context = undefined) {
  return parseOrderMessage(
    text,
    names.map((name) => ({ id: name, name })),
    context,
  );
}

describe('quantities', () => {
  it.each([
    ['하나', 1],
    ['두 팩', 2],
    ['세개', 3],
    ['네 개요', 4],
    ['다섯', 5],
    ['여섯 통', 6],
    ['일곱 개', 7],
    ['여덟개', 8],
    ['아홉 팩', 9],
    ['열 개', 10],
    ['열일곱 개', 17],
    ['스무 개', 20],
    ['x3', 3],
    ['２개', 2],
    ['120개', 120],
  ])('reads "%s" as %i', (quantity, qty) => {
    expect(parseMessage(`잡채 ${quantity}`).lines).toEqual([{ menuItemId: '잡채', qty }]);
  });

  it('does not take the first syllable of an item for a unit', () => {
    expect(parseMessage('잡채2통마늘장아찌1', ['잡채', '통마늘장아찌']).lines).toEqual([
      { menuItemId: '잡채', qty: 2 },
      { menuItemId: '통마늘장아찌', qty: 1 },
    ]);
  });

  it('reads two sizes of one dish', () => {
    expect(parseMessage('제육 큰거 1 작은거 2').lines).toEqual([
      { menuItemId: '제육볶음(대)', qty: 1 },
      { menuItemId: '제육볶음(소)', qty: 2 },
    ]);
  });
});

describe('issues', () => {
  it('offers both items that an abbreviation fits', () => {
    expect(parseMessage('잡채 1 찌개 2개요').issues).toEqual([
      {
        reason: 'ambiguousItem',
        aliasCandidate: '찌개',
        start: 5,
        end: 10,
        choices: [
          { menuItemId: '김치찌개', qty: 2 },
          { menuItemId: '된장찌개', qty: 2 },
        ],
      },
    ]);
  });

  it('keeps the clear lines of a message with an issue', () => {
    expect(parseMessage('잡채 1 찌개 2개요').lines).toEqual([{ menuItemId: '잡채', qty: 1 }]);
  });

  it('gives offsets into the original text when normalization changes its length', () => {
    const text = '😀   잡채\u200B 1\r\n호박죽 ２개'.normalize('NFD');

    const [issue] = parseMessage(text).issues;

    expect(text.slice(issue.start, issue.end).normalize('NFC')).toBe('호박죽 ２개');
  });

  it('offers a similar item for a dish that is not on the menu', () => {
    expect(parseMessage('참치조림 1').issues).toMatchObject([
      { reason: 'unknownItem', choices: [{ menuItemId: '삼치조림', qty: 1 }] },
    ]);
  });

  it.each([
    ['콩나물무침 2', 'unknownItem'],
    ['잡채랑 진미채 하나씩', 'unknownItem'],
    ['고추잡채 1', 'unknownItem'],
    ['잡채밥 1', 'unknownItem'],
    ['9번 1개', 'unknownItem'],
    ['2번 잡채 1개', 'unknownItem'],
    ['김치 한 통', 'ambiguousItem'],
    ['잡채 2~3개', 'unclearQty'],
    ['잡채 1000개', 'unclearQty'],
    ['잡채랑 멸치볶음 2개', 'unclearQty'],
    ['잡채 있으면 2개 주세요', 'conditional'],
    ['잡채 2개 없으면 취소해 주세요', 'conditional'],
    ['잡채 2개 남았나요?', 'unknownWords'],
    ['잡채 2 배달 픽업', 'unclearFulfilment'],
    ['잡채 2개 주세요 내일 찾을게요', 'otherDay'],
    ['잡채 2개요 아 잠시만요', 'unknownWords'],
    ['잡채 2개 주세요 라고 했는데', 'unknownWords'],
    ['잡채 2개요. 안 맵다면요', 'conditional'],
    ['삼치조림 5마리', 'unclearQty'],
    ['냉장고에 잡채 두 개 아직 있어요', 'unknownWords'],
    ['잡채 2개는 제 거 아니에요', 'unknownWords'],
    ['잡채는 빼주세요', 'change'],
    ['아까 픽업이라 했는데 배달로 해주세요', 'change'],
    ['오늘은 못 갈 것 같아요', 'change'],
    ['주소 바뀌었어요 102동 501호로 보내주세요', 'change'],
  ])('reports "%s" as %s', (text, reason) => {
    expect(new Set(parseMessage(text).issues.map((issue) => issue.reason))).toEqual(new Set([reason]));
  });

  it('returns no lines for a change', () => {
    expect(parseMessage('잡채 말고 멸치볶음 2개요').lines).toEqual([]);
  });
});

describe('likely readings', () => {
  it('fills in the lines of a clause with unknown words', () => {
    expect(parseMessage('잡채 2개 겟할게요').lines).toEqual([{ menuItemId: '잡채', qty: 2 }]);
  });

  it('marks only the unknown words', () => {
    expect(parseMessage('잡채 2개 겟할게요').issues).toEqual([
      { reason: 'unknownWords', start: 6, end: 10, choices: [] },
    ]);
  });

  it.each([
    ['잡채 두세 개', [2, 3]],
    ['잡채 4~5팩', [4, 5]],
    ['삼치조림 5마리', [1, 5]],
    ['만두 20개', [2, 20]],
  ])('offers the likely quantities of "%s"', (text, expectedQtys) => {
    const [issue] = parseMessage(text, [...NAMES, '만두 10개']).issues;

    expect(issue.choices.map(({ qty }) => qty)).toEqual(expectedQtys);
  });
});

describe('short names', () => {
  const names = ['육개장', '연근조림', '깻잎장아찌', '소고기미역국', '청국장찌개', '잡채', '멸치볶음'];

  it.each([
    ['멸치 1', '멸치볶음'],
    ['청국장 1', '청국장찌개'],
  ])('matches "%s" to %s', (text, menuItemId) => {
    expect(parseMessage(text, names)).toMatchObject({ lines: [{ menuItemId }], needsReview: false });
  });

  it.each(['게장 2개 주세요', '아이고 (근조)', '학예회는 10시부터 입장', '와 고기ㅎㅎ'])(
    'finds no item in "%s"',
    (text) => {
      expect(parseMessage(text, names).lines).toEqual([]);
    },
  );

  it('does not read a locker number as a menu number', () => {
    expect(parseMessage('잡채 2개 보관함 7번에 넣어주세요', names).lines).toEqual([{ menuItemId: '잡채', qty: 2 }]);
  });
});

describe('hasExistingOrder', () => {
  it.each(['감사합니다~', '네 잘 먹겠습니다^^'])('skips the courtesy "%s"', (text) => {
    expect(parseMessage(text, NAMES, { hasExistingOrder: true })).toMatchObject({ kind: 'other', needsReview: false });
  });

  it.each(['멸치 하나 추가요', '잡채 1개도 같이 배달해주세요', '집에 있었네요'])('reads "%s" as a change', (text) => {
    expect(parseMessage(text, NAMES, { hasExistingOrder: true })).toMatchObject({ kind: 'change', needsReview: true });
  });

  it('requires a review of a second order', () => {
    expect(parseMessage('잡채 2개', NAMES, { hasExistingOrder: true }).issues).toMatchObject([
      { reason: 'existingOrder' },
    ]);
  });
});

describe('details', () => {
  it('normalizes the phone number', () => {
    expect(parseMessage('잡채 1 +82 10-0000-3158').phone).toBe('01000003158');
  });

  it('reads four digits on their own as the phone suffix', () => {
    expect(parseMessage('도담맘 4172 잡채 1').phoneSuffix).toBe('4172');
  });

  it('does not read a unit number or a door code as the phone suffix', () => {
    expect(parseMessage('잡채 1 107동 1203호 비번 2580').phoneSuffix).toBeNull();
  });

  it('reads an address with its district and building', () => {
    expect(parseMessage('잡채 1 부천시 길주로 210, 은하마을 503동 1201호 배달').address).toBe(
      '부천시 길주로 210, 은하마을 503동 1201호',
    );
  });

  it('puts times, door codes and requests in the memo, but not greetings', () => {
    expect(parseMessage('안녕하세요~ 잡채 2개 덜 달게 해주세요\n6시 배달\n공동현관 #2580\n감사합니다').memo).toBe(
      '덜 달게 해주세요 / 6시 배달 / 공동현관 #2580',
    );
  });
});

describe('aliases', () => {
  const items = [
    { id: 'stirFry', name: '제육볶음', aliases: ['제육', '빨간 고기', '잡채'] },
    { id: 'riceBowl', name: '제육덮밥' },
    { id: 'japchae', name: '잡채' },
  ];

  it.each(['제육 2개', '빨간고기 두 개 주세요'])('reads "%s" without a question', (text) => {
    expect(parseOrderMessage(text, items)).toMatchObject({ lines: [{ menuItemId: 'stirFry', qty: 2 }], issues: [] });
  });

  it.each([
    ['잡채 1개', 'japchae'],
    ['제육 덮밥 1개', 'riceBowl'],
  ])('prefers the name of an item to an alias in "%s"', (text, menuItemId) => {
    expect(parseOrderMessage(text, items).lines).toEqual([{ menuItemId, qty: 1 }]);
  });

  it('proposes an ambiguous name as an alias', () => {
    expect(parseMessage('제육 2개', ['제육볶음', '제육덮밥']).issues[0].aliasCandidate).toBe('제육');
  });

  it('proposes no alias when only the size is unclear', () => {
    expect(parseMessage('제육 2개').issues[0]).not.toHaveProperty('aliasCandidate');
  });
});
