import fc from 'fast-check';

const FAMILY_NAMES = [...'김이박최정강조윤장임한오서신권'];
const CUSTOMER_NAMES = ['민지', '서연', '지우', '하은', '수빈', '예린', '다솜', '보람', '미경', '은주'];
const RELATIVE_NAMES = ['철수', '영호', '상훈', '동현', '재민', '성진', '태우', '준혁', '병철', '기태'];

const CUSTOMER_COUNT = 144;

/** The first customers pay in these ways, every day. The others pay in cash. */
const HABIT_COUNTS = {
  ownName: 24,
  phoneDigits: 4,
  unitDigits: 2,
  declaredRelative: 3,
  relative: 7,
  combined: 6,
  short: 4,
  sameName: 3,
  sameNameWithDigits: 3,
};
const HABITS = Object.entries(HABIT_COUNTS).flatMap(([habit, count]) => Array(count).fill(habit));

const NON_CUSTOMERS = ['예금이자', '카카오페이정산', '신한카드', '푸른식자재'];

function buildName(givenNames, index) {
  return FAMILY_NAMES[index % FAMILY_NAMES.length] + givenNames[Math.floor(index / FAMILY_NAMES.length)];
}

export function generateCustomers() {
  return Array.from({ length: CUSTOMER_COUNT }, (_, index) => {
    const habit = HABITS[index] ?? 'cash';
    // A same-name customer has the name of a customer who pays in cash.
    const name = buildName(CUSTOMER_NAMES, habit.startsWith('sameName') ? index + HABITS.length : index);
    const phone = `0105000${7000 + index}`;
    const payerNames = {
      phoneDigits: name + phone.slice(-4),
      sameNameWithDigits: `${name} ${phone.slice(-4)}`,
      unitDigits: `${name}${101 + index}호`,
      relative: buildName(RELATIVE_NAMES, index),
      declaredRelative: buildName(RELATIVE_NAMES, index),
    };
    const profile = { name, phone, address: `중동 은하마을 105동 ${101 + index}호` };
    return { habit, profile, payerName: payerNames[habit] ?? name };
  });
}

/** Enters 150 orders with few distinct totals, and returns 60 transfers, each with the orders that it is meant for. */
export async function generateDay(shop, customers, { date, seed }) {
  const menuDay = await shop.openMenuDay({ date, items: [{ price: 3500 }] });
  const quantities = fc.sample(fc.noBias(fc.integer({ min: 2, max: 13 })), { seed, numRuns: 200 });
  const transfers = NON_CUSTOMERS.map((payerName) => ({
    habit: 'nonCustomer',
    payerName,
    amount: quantities.pop() * 3500,
    orders: [],
  }));

  for (const { id: customerId, habit, payerName } of customers) {
    const orders = [];
    for (const qty of quantities.splice(0, habit === 'combined' ? 2 : 1)) {
      const declaredName = habit === 'declaredRelative' ? payerName : null;
      const { id, total } = await shop.createOrder(menuDay, { customerId, qty, payerName: declaredName });
      orders.push({
        orderId: id,
        ...(habit === 'short' ? { amount: total - 500, waivedAmount: 500 } : { amount: total }),
      });
    }
    const amount = orders.reduce((sum, order) => sum + order.amount, 0);
    if (habit !== 'cash') transfers.push({ habit, payerName, amount, orders });
  }
  return transfers;
}
