import { createMemoryStorage } from '@/test/createMemoryStorage';

import { createReview } from './pasteReview';
import { readReviews, writeReviews } from './reviewStorage';

const NOW = '2027-03-10T01:00:00.000Z';

function buildReview(date, text = '가은: 잡채 1') {
  return { ...createReview(date, 'menu-1'), text, pastedAt: NOW };
}

async function createStorage(reviews) {
  const storage = createMemoryStorage();
  await writeReviews(storage, 'member-1', reviews);
  return storage;
}

it('stores only the first of two reviews of the maximum length', async () => {
  const text = '가'.repeat(200_000);
  const storage = await createStorage([buildReview('2027-03-11', text), buildReview('2027-03-10', text)]);

  expect((await readReviews(storage, 'member-1', NOW)).map(({ date }) => date)).toEqual(['2027-03-11']);
});

it("ignores another member's reviews", async () => {
  expect(await readReviews(await createStorage([buildReview('2027-03-10')]), 'member-2', NOW)).toEqual([]);
});

it('ignores a review after 14 days', async () => {
  const storage = await createStorage([buildReview('2027-03-10')]);

  expect(await readReviews(storage, 'member-1', '2027-03-24T01:00:01.000Z')).toEqual([]);
});

it('ignores another format version', async () => {
  const storage = await createStorage([buildReview('2027-03-10')]);
  storage.rows.set('paste-reviews', storage.rows.get('paste-reviews').replace('"version":1', '"version":2'));

  expect(await readReviews(storage, 'member-1', NOW)).toEqual([]);
});
