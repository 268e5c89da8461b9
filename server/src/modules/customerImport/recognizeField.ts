import { COLUMN_FIELDS, LIMITS, type ColumnField } from '@chanjang/core';

/** Matched against the letters of a header cell, in lower case. */
const FIELD_PATTERNS: Record<ColumnField, RegExp[]> = {
  name: [
    /^((customer|client|full|contact|display)?name|customer|client)$/,
    /^((고객|회원|손님|주문자|전체|표시)?(이름|성명|성함)|(고객|회원|손님|주문자|수령인|받는분)명?)$/,
  ],
  familyName: [/^((last|family|sur)name|성)$/],
  givenName: [/^(first|given)name$/],
  middleName: [/^((middle|additional)name|중간이름)$/],
  phone: [
    /^(customer|home|work|business|primary|other)?(phone|telephone|tel|mobile|cell|contact|hp)(phone)?(number|no|value)?$/,
    /^(고객|회원|주문자|집|자택|회사|근무처|기본|기타)?(전화|휴대전화|휴대폰|핸드폰|폰|연락처)(번호)?$/,
    /^(집|회사)번호$/,
  ],
  region: [/^(region|area|district|neighbou?rhood|(배달|배송)?(지역|구역|동네)명?)$/],
  address: [
    /^((customer|delivery|shipping|street|home)?(address|addr)(line|formatted|street|extendedaddress)?|(home)?street)$/,
    /^((고객|배달|배송|배송지|집|자택|기본|상세|도로명)?주소|배송지|배달지|집번지|아파트명?|동|동?호수?)$/,
  ],
  city: [/^((home|address)?city|(집주소)?구군시집?|시군구)$/],
  otherAddress: [
    /^(business|work|other)(street|address(formatted)?)$/,
    /^((근무지|기타)(주소)?번지|(회사|직장)주소|주소회사)$/,
  ],
  aliases: [/^(alias(es)?|nicknames?|(밴드|카톡|카페)?(닉네임|별명|별칭|애칭|대화명))$/],
  note: [/^((note|memo|comment|remark)s?|(고객)?메모|비고|(특이|요청|참고)사항)$/],
  prepaidBalance: [
    /^(prepaid(balance|amount)?|(opening|current|remaining)?balance)(원|won|krw)?$/,
    /^(현재|남은|잔여)?(선불|선결제|선입|예치|충전|적립)금?(액|잔액|잔고)?(원|won|krw)?$/,
    /^((현재|남은)?(잔액|잔고)|(남은|잔여)(금액|돈))(원|won|krw)?$/,
  ],
};

/** A remark can change the meaning of these, as in "잔액(천원)", "Balance (owed)" and "성(남/여)". */
const FIELDS_WITHOUT_REMARK: ColumnField[] = ['prepaidBalance', 'familyName'];

/** Google numbers the addresses of a contact: "Address 2 - Formatted". */
const FURTHER_ADDRESS_PREFIX = /^address [2-9] -/;

function matchField(text: string): ColumnField | null {
  const letters = text.toLowerCase().replace(FURTHER_ADDRESS_PREFIX, 'other address').replace(/\P{L}/gu, '');
  return COLUMN_FIELDS.find((field) => FIELD_PATTERNS[field].some((pattern) => pattern.test(letters))) ?? null;
}

export function recognizeField(header: string): ColumnField | null {
  if (header === '' || header.length > LIMITS.nameLength) return null;
  const text = header.normalize('NFKC');
  const field = matchField(text.replace(/\(.*?\)|\[.*?\]|\/.*/g, ''));
  return matchField(text) ?? (field && FIELDS_WITHOUT_REMARK.includes(field) ? null : field);
}
