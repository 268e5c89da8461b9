import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Screen } from '@/components/ui';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useZodForm } from '@/lib/form/useZodForm';
import { getStandingOrderRoute } from '@/lib/standingOrder/navigation';
import { createFormSchema, getChangedValues } from '@/lib/standingOrder/standingOrderForm';
import { useStandingOrderChange } from '@/lib/standingOrder/useStandingOrderChange';

import { ChangePlanSheet } from './ChangePlanSheet';
import { StandingOrderFields } from './StandingOrderFields';
import type { StandingOrderScreenProps } from './StandingOrderRoute';

export function EditStandingOrderScreen({ standingOrder, customer }: StandingOrderScreenProps): ReactElement {
  const { t } = useTranslation(['standingOrders', 'common']);
  const [initialValues] = useState(standingOrder);
  const { control, handleSubmit, formState } = useZodForm(createFormSchema(customer), initialValues);
  const { skipPrompt } = useDiscardPrompt(formState.isDirty);
  const submission = useStandingOrderChange(standingOrder, () => {
    skipPrompt();
    router.dismissTo(getStandingOrderRoute(standingOrder.id));
  });
  const { requestChange, plan, isSubmitting, submitError } = submission;
  const submitForm = handleSubmit((values) => requestChange(getChangedValues(values, initialValues)));

  return (
    <Screen
      title={t('edit')}
      subtitle={customer.name}
      footer={
        <>
          {!plan && <ErrorNotice error={submitError} />}
          <Button label={t('common:action.save')} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <StandingOrderFields control={control} customer={customer} />
      {plan && <ChangePlanSheet plan={plan} submission={submission} />}
    </Screen>
  );
}
