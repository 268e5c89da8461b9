import { omitEnded, type Customer } from '@chanjang/core';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice, Screen } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useToday } from '@/lib/day/useToday';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { generateId } from '@/lib/id/generateIds';
import { getStandingOrderRoute, openStandingOrder } from '@/lib/standingOrder/navigation';
import { createFormSchema, type StandingOrderValues } from '@/lib/standingOrder/standingOrderForm';
import { useReplica } from '@/lib/sync/replicaHooks';

import { StandingOrderFields } from './StandingOrderFields';

type NewStandingOrderFormProps = { customer: Customer; initialValues: StandingOrderValues; notice?: ReactNode };

export function NewStandingOrderForm({ customer, initialValues, notice }: NewStandingOrderFormProps): ReactElement {
  const { t } = useTranslation(['standingOrders', 'common']);
  const [id] = useState(generateId);
  const { control, handleSubmit, formState } = useZodForm(createFormSchema(customer), initialValues);
  const { skipPrompt } = useDiscardPrompt(formState.isDirty);
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const standingOrders = useReplica((replica) => replica.standingOrders.listBy('customerId', customer.id));
  const existingId = omitEnded(standingOrders, useToday()).find((standingOrder) => standingOrder.id !== id)?.id;

  function closeForm(): void {
    skipPrompt();
    router.replace(getStandingOrderRoute(id));
  }

  async function saveStandingOrder(values: StandingOrderValues): Promise<void> {
    const body = { ...values, id, customerId: customer.id, at: getCurrentTime().toISOString() };
    await submitMutation(
      { type: 'createStandingOrder', body },
      { onSaved: closeForm, successMessage: t('common:result.saved') },
    );
  }

  return (
    <Screen
      title={t('new')}
      subtitle={customer.name}
      footer={
        <>
          <ErrorNotice error={submitError} />
          <Button label={t('common:action.save')} isLoading={isSubmitting} onPress={handleSubmit(saveStandingOrder)} />
        </>
      }
    >
      {existingId && (
        <Notice
          tone="warning"
          message={t('hasAnother')}
          action={{ label: t('open'), onPress: () => openStandingOrder(existingId) }}
        />
      )}
      {notice}
      <StandingOrderFields control={control} customer={customer} />
    </Screen>
  );
}
