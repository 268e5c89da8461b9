import { deriveMenuDayId } from '../../id/derivedIds';
import { createDueOrdersRequestSchema } from '../../standingOrder/requests';
import { applyDueOrders } from '../dueOrderRules';
import { findOrBuildMenuDay } from '../menuRules';
import type { MutationDefinition } from '../mutationDefinition';

/** Creates the due orders of a date without opening its link. A date without a menu day gets a draft. */
export const createDueOrders: MutationDefinition<{ date: string; body: { linkToken: string } }> = {
  bodySchema: createDueOrdersRequestSchema,
  getRoute: ({ date }) => ({ method: 'POST', path: `/menu-days/${date}/due-orders` }),
  listCreatedIds: ({ date }, storeId) => [deriveMenuDayId(storeId, date)],
  listReferencedIds: () => [],

  applyMutation({ date, body }, context) {
    const { changes, errors } = applyDueOrders(findOrBuildMenuDay(context.entities, date, body.linkToken), context);
    const [firstError] = errors;
    if (firstError && changes.orders?.length === 0) throw firstError;
    return changes;
  },
};
