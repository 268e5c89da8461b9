import { randomUUID } from 'node:crypto';
import {
  getAuthorship,
  toBusinessDate,
  type CreateStandingOrderRequest,
  type MutationRequest,
  type UpdateStandingOrderRequest,
} from '@chanjang/core';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { getStandingOrder, listStandingOrders } from './queries';
import { loadRuleRows, saveRuleChanges, type RuleTarget } from './ruleRows';

async function changeStandingOrder(
  context: MutationContext,
  target: RuleTarget,
  request: MutationRequest<'createStandingOrder' | 'updateStandingOrder'>,
): Promise<string> {
  const today = toBusinessDate(getAuthorship(context, request.body.at).at);
  const standingOrders = await listStandingOrders(context.transaction, context.store.id);
  const rows = await loadRuleRows(context, [target], { from: today, to: 'infinity' });
  await saveRuleChanges(context, rows, applyRule(context, request, { ...rows, standingOrders }));
  return target.id;
}

export function createStandingOrder(context: MutationContext, request: CreateStandingOrderRequest): Promise<string> {
  const body = { ...request, id: request.id ?? randomUUID() };
  return changeStandingOrder(context, body, { type: 'createStandingOrder', body });
}

export async function updateStandingOrder(
  context: MutationContext,
  standingOrderId: string,
  body: UpdateStandingOrderRequest,
): Promise<string> {
  const standingOrder = await getStandingOrder(context.transaction, context.store.id, standingOrderId);
  const target = { ...standingOrder, lines: [...standingOrder.lines, ...(body.lines ?? [])] };
  return changeStandingOrder(context, target, { type: 'updateStandingOrder', standingOrderId, body });
}
