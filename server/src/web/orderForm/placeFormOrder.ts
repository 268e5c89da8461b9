import { DomainError, isFinalStatus, type Order } from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import type { LinkAddress, LinkService } from '../../modules/links/linkService';
import { getRecordedLinkOrder } from '../../modules/links/queries';
import { toLinkSubmission, type PostedForm } from './formValues';

const DUPLICATE_WINDOW_MS = 60 * 60 * 1000;

type FormOrderServices = Pick<Dependencies, 'database' | 'clock'> & { linkService: LinkService };

function isRecentActiveOrder(order: Order, now: Date): boolean {
  return !isFinalStatus(order.status) && now.getTime() - Date.parse(order.createdAt) < DUPLICATE_WINDOW_MS;
}

/**
 * Throws 'idempotency_key_reused' only when `form` repeats a recent, active order. A repeat of any other order takes
 * the id of that order as its nonce, so every post of the repeat derives the same idempotency key.
 */
export async function placeFormOrder(
  services: FormOrderServices,
  address: LinkAddress,
  form: PostedForm,
  clientAddress: string,
): Promise<Order> {
  const { database, clock, linkService } = services;
  const submission = { ...toLinkSubmission(form), clientAddress };
  const placeRepeat = ({ id }: Order): Promise<Order> =>
    placeFormOrder(services, address, { ...form, values: { ...form.values, nonce: id } }, clientAddress);

  return linkService.placeOrder(address, submission).then(
    // Back can restore the page with its formId after the customer has cancelled its order.
    (order) => (order.status === 'cancelled' ? placeRepeat(order) : order),
    async (error: unknown) => {
      if (!(error instanceof DomainError && error.code === 'idempotency_key_reused')) throw error;
      const earlierOrder = await getRecordedLinkOrder(database, address.token, submission.idempotencyKey.key);
      if (isRecentActiveOrder(earlierOrder, clock.now())) throw error;
      return placeRepeat(earlierOrder);
    },
  );
}
