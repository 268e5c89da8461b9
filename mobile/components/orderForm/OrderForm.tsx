import {
  formatOrderNumber,
  STAFF_ORDER_SOURCES,
  type DaySnapshot,
  type Menu,
  type Mutation,
  type Order,
} from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Notice, Screen, TextField } from '@/components/ui';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { buildAdditionInput, type OrderInput } from '@/lib/orderForm/orderInput';
import { useOrderForm } from '@/lib/orderForm/useOrderForm';
import { useSaveOrder } from '@/lib/orderForm/useSaveOrder';
import { joinDetails } from '@/lib/text/joinDetails';
import { usePreferencesStore } from '@/store/preferencesStore';

import { BillSection } from './BillSection';
import { ChangeRequestNotice } from './ChangeRequestNotice';
import { CustomerSection } from './CustomerSection';
import { ExistingOrderNotice } from './ExistingOrderNotice';
import { FulfilmentSection } from './FulfilmentSection';
import { ItemSection, type MenuChoice } from './ItemSection';
import { MessageConflictNotice } from './MessageConflictNotice';
import { MessageSection } from './MessageSection';
import { PasteButton } from './PasteButton';
import { PayerSection } from './PayerSection';
import { SaveBar } from './SaveBar';

/** Height in dp of two results under the customer or item search, which the keyboard must not cover. */
const SEARCH_RESULTS_HEIGHT = 160;

export type OrderFormProps = {
  day: DaySnapshot;
  menu: Menu;
  /** The order to edit. Without it the form creates one. */
  order?: Order;
  initialInput: OrderInput;
  /** The items that initialInput would have if they were on `menu`. */
  missingItemNames?: string[];
  rejectedMutation?: Mutation;
  menuChoice?: MenuChoice;
  /** Continues with `input` as an edit of the customer's other order. */
  onAddToOrder?: (orderId: string, input: OrderInput) => void;
  onSaved: (order: Order) => void;
};

export function OrderForm({
  day,
  menu,
  order,
  initialInput,
  missingItemNames = [],
  rejectedMutation,
  menuChoice,
  onAddToOrder,
  onSaved,
}: OrderFormProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common']);
  const { formatBusinessDate } = useFormatters();
  const rejectedOrder = rejectedMutation?.type === 'createOrder' ? rejectedMutation.expectedOrder : undefined;
  const controls = useOrderForm({ menu, order, initialInput, rejectedOrder });
  const { review, changeInput, changeMessage } = controls;
  const { skipPrompt } = useDiscardPrompt(controls.isDirty);
  const setLastOrderSource = usePreferencesStore((state) => state.setLastOrderSource);
  const hasOpenIssues = review.openIssues.length > 0;
  const saving = useSaveOrder({
    form: controls.form,
    hasOpenIssues,
    rejectedMutation,
    onSaved: (savedOrder) => {
      if (!order) setLastOrderSource(controls.form.values.source);
      skipPrompt();
      onSaved(savedOrder);
    },
  });

  const form = saving.submittedForm ?? controls.form;
  const { values, customer, preview } = form;
  const { fieldErrors } = saving;
  const returningCustomer = order || form.isNewCustomer ? null : customer;
  const existingOrders = day.orders.filter(
    ({ id, customerId, status }) => customerId === returningCustomer?.id && id !== preview.id && status !== 'cancelled',
  );
  const isChangeRequest = review.parsedOrder?.kind === 'change';
  const hasMessageField = controls.hasMessage || preview.source === 'comment' || preview.source === 'text';

  function addToOrder(existingOrder: Order): void {
    onAddToOrder?.(existingOrder.id, buildAdditionInput(existingOrder, controls.input, preview));
  }

  return (
    <Screen
      title={t(order ? 'editTitle' : 'newTitle')}
      subtitle={joinDetails([
        order && formatOrderNumber(order),
        formatBusinessDate(preview.businessDate),
        menu.kind === 'sale' && menu.title,
      ])}
      actions={!order && <PasteButton text={values.rawMessage} onChange={changeMessage} />}
      footer={<SaveBar form={form} saving={saving} />}
      caretMargin={SEARCH_RESULTS_HEIGHT}
    >
      {missingItemNames.length > 0 && (
        <Notice tone="warning" message={t('lastOrder.missing', { names: missingItemNames.join(', ') })} />
      )}
      {preview.source !== 'link' && (
        <ChipGroup
          label={t('field.source')}
          options={STAFF_ORDER_SOURCES.map((value) => ({ value, label: t(`common:source.${value}`) }))}
          value={values.source}
          onChange={(source) => changeInput({ source })}
          isScrollable
        />
      )}
      {hasMessageField && (
        <MessageSection form={form} review={review} error={fieldErrors.rawMessage} onChange={changeMessage} />
      )}
      <MessageConflictNotice
        conflicts={controls.conflicts}
        menuItems={menu.items}
        onAccept={controls.acceptConflicts}
      />
      {isChangeRequest && existingOrders.length === 0 && <ChangeRequestNotice customer={returningCustomer} />}
      <CustomerSection
        form={form}
        errors={fieldErrors}
        initialQuery={review.parsedOrder?.phoneSuffix ?? ''}
        onChange={(choice) => changeInput({ customer: choice })}
        onClear={controls.clearCustomer}
      />
      {existingOrders.map((existingOrder) => (
        <ExistingOrderNotice
          key={existingOrder.id}
          order={existingOrder}
          menuId={menu.id}
          onAdd={isChangeRequest || hasOpenIssues ? undefined : addToOrder}
        />
      ))}
      <ItemSection form={form} menuChoice={menuChoice} onChange={changeInput} />
      <FulfilmentSection form={form} errors={fieldErrors} onChange={changeInput} />
      <TextField
        label={t('field.memo')}
        placeholder={t('memoPlaceholder')}
        value={values.memo}
        error={fieldErrors.memo}
        onChangeText={(memo) => changeInput({ memo })}
        isOptional
        multiline
      />
      <PayerSection values={values} errors={fieldErrors} onChange={changeInput} />
      <BillSection form={form} onChange={changeInput} />
    </Screen>
  );
}
