import type { Member } from '@chanjang/core';
import type { Database } from '@chanjang/server/src/database/connection';
import { upsertUser } from '@chanjang/server/src/modules/auth/queries';
import { changePrepaidBalance } from '@chanjang/server/src/modules/customerDirectory/changePrepaidBalance';
import { createCustomer } from '@chanjang/server/src/modules/customerDirectory/createCustomer';
import { addMember } from '@chanjang/server/src/modules/members/members';
import { createStore } from '@chanjang/server/src/modules/storeSettings/createStore';
import { updateStore } from '@chanjang/server/src/modules/storeSettings/updateStore';
import type { MutationContext } from '@chanjang/server/src/modules/sync/executeMutation';
import { CUSTOMERS, OWNER_EMAIL, REGIONS, STAFF_EMAIL } from './sampleData';
import { runSeedMutation } from './seedMutation';

async function seedStoreData(context: MutationContext): Promise<void> {
  const { transaction, store, now } = context;
  await updateStore(context, {
    phone: '0320000000',
    bankAccount: '농협 000-0000-0000-00 남소담',
    freeDeliveryThreshold: 30_000,
    pickupTimes: ['12:00', '15:00', '17:00', '18:00', '19:00', '20:00'],
    deliveryTimes: ['11:30', '17:30'],
    businessInfo: {
      representativeName: '남소담',
      address: '경기도 부천시 원미구 소담로 1',
      email: OWNER_EMAIL,
      registrationNumber: '000-00-00000',
    },
  });

  const user = { id: await upsertUser(transaction, STAFF_EMAIL, now), email: STAFF_EMAIL };
  await addMember(transaction, { storeId: store.id, user, role: 'staff', displayName: '한지수' });

  for (const [index, customer] of CUSTOMERS.entries()) {
    const customerId = await createCustomer(context, customer);
    if (index % 8 !== 0) continue;
    await changePrepaidBalance(context, customerId, {
      kind: 'top_up',
      amount: 200_000,
      bonus: 10_000,
      method: 'transfer',
    });
  }
}

/** Returns the owner of the sample shop, and creates the shop with its staff and customers unless it exists. */
export async function seedShop(database: Database, createdAt: Date): Promise<Member> {
  const user = { id: await upsertUser(database, OWNER_EMAIL, createdAt), email: OWNER_EMAIL };
  const ownerQuery = database.selectFrom('members').selectAll().where('userId', '=', user.id);
  const existingOwner = await ownerQuery.executeTakeFirst();
  if (existingOwner) return existingOwner;

  await createStore(
    { database, clock: { now: () => createdAt } },
    { user },
    { name: '소담 반찬', regions: REGIONS, defaultDeliveryFee: 3000, locale: 'ko', displayName: '남소담' },
    null,
  );
  const owner = await ownerQuery.executeTakeFirstOrThrow();
  await runSeedMutation(database, owner, createdAt, seedStoreData);
  return owner;
}
