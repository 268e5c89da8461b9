import { isCustomerAddress, type Menu, type Order } from '@chanjang/core';
import { useCallback, useMemo, useState } from 'react';

import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { createTemporaryNumber, generateId } from '@/lib/id/generateIds';
import { usePreferencesStore } from '@/store/preferencesStore';

import {
  convertOrderToInput,
  diffInputs,
  EMPTY_INPUT,
  intersectInputs,
  isEmptyInput,
  mergeInputs,
  type OrderInput,
} from './orderInput';
import { resolveOrderForm, type OrderFormIds, type ResolvedOrderForm } from './resolveOrderForm';
import { useMessageReview, type MessageReview } from './useMessageReview';

type OrderFormOptions = {
  menu: Menu;
  order?: Order;
  initialInput: OrderInput;
  /** A rejected order keeps its id, and the temporary number that may be on a printed slip. */
  rejectedOrder?: Order;
};

export type ChangeInput = (changes: Partial<OrderInput>) => void;

type OrderFormControls = {
  form: ResolvedOrderForm;
  /** The user's input over that of the message, without defaults. */
  input: OrderInput;
  review: MessageReview;
  /** The fields of the message that were not applied, because the user had entered other values before pasting. */
  conflicts: OrderInput;
  /** Stays true when the user clears the message. */
  hasMessage: boolean;
  isDirty: boolean;
  /** Changes its identity only with `order`. */
  changeInput: ChangeInput;
  changeMessage: (rawMessage: string) => void;
  acceptConflicts: () => void;
  clearCustomer: () => void;
};

/** The saved address does not apply to another customer if it is the previous customer's own. */
function getSavedInput(order: Order, hasCustomerAddress: boolean, { customer: choice }: OrderInput): OrderInput {
  const savedInput = convertOrderToInput(order);
  const isSameCustomer = choice === undefined || (choice.kind === 'existing' && choice.id === order.customerId);
  return hasCustomerAddress && !isSameCustomer ? { ...savedInput, address: undefined } : savedInput;
}

/** Holds only what the user entered, so every other field follows the message, the customer and other devices. */
export function useOrderForm({ menu, order, initialInput, rejectedOrder }: OrderFormOptions): OrderFormControls {
  const { store, user } = useMembership();
  const { customers, findCustomer } = useCustomerDirectory();
  const [userInput, setUserInput] = useState(initialInput);
  const [defaultSource] = useState(() => usePreferencesStore.getState().lastOrderSource);
  const [inputBeforeMessage, setInputBeforeMessage] = useState(EMPTY_INPUT);
  const [ids, setIds] = useState<OrderFormIds>(() => ({
    orderId: rejectedOrder?.id ?? generateId(),
    temporaryNumber: rejectedOrder?.temporaryNumber ?? createTemporaryNumber(),
    newCustomerId: generateId(),
  }));

  // The message of a saved or rejected order has been reviewed already.
  const isNewMessage = !order && userInput.rawMessage !== initialInput.rawMessage;
  const review = useMessageReview(isNewMessage ? (userInput.rawMessage ?? '') : '', menu.items, customers);
  const hasCustomerAddress = useMemo(
    () => order !== undefined && isCustomerAddress(order.address, findCustomer(order.customerId)),
    [order, findCustomer],
  );
  const baseInput = order
    ? getSavedInput(order, hasCustomerAddress, userInput)
    : { ...review.input, source: defaultSource };
  const input = mergeInputs(baseInput, userInput);
  const context = { menu, order, store, userId: user.id, ids, customers, findCustomer };
  const conflicts = diffInputs(intersectInputs(review.input, inputBeforeMessage), inputBeforeMessage);

  const changeInput = useCallback<ChangeInput>(
    (changes) =>
      setUserInput((previousInput) => {
        const nextInput = mergeInputs(previousInput, changes);
        // A field that is set back to its saved value follows other devices again.
        return order ? diffInputs(nextInput, getSavedInput(order, hasCustomerAddress, nextInput)) : nextInput;
      }),
    [order, hasCustomerAddress],
  );

  function changeMessage(rawMessage: string): void {
    setInputBeforeMessage(userInput);
    const messageSource = defaultSource === 'comment' ? 'comment' : 'text';
    changeInput({ rawMessage, source: order ? undefined : (userInput.source ?? messageSource) });
  }

  function acceptConflicts(): void {
    setInputBeforeMessage(EMPTY_INPUT);
    changeInput(conflicts);
  }

  function clearCustomer(): void {
    setIds({ ...ids, newCustomerId: generateId() });
    changeInput({ customer: { kind: 'none' } });
  }

  return {
    form: resolveOrderForm(input, context, getCurrentTime().toISOString()),
    input,
    review,
    conflicts,
    hasMessage: userInput.rawMessage !== undefined || Boolean(order?.rawMessage),
    isDirty: !isEmptyInput(diffInputs(userInput, { ...EMPTY_INPUT, customer: initialInput.customer })),
    changeInput,
    changeMessage,
    acceptConflicts,
    clearCustomer,
  };
}
