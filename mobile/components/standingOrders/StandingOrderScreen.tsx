import { getEffectiveStatus } from '@chanjang/core';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice, IconButton, Notice, Screen } from '@/components/ui';
import { getCustomerRoute } from '@/lib/customer/navigation';
import { useToday } from '@/lib/day/useToday';
import { openStandingOrderEditor } from '@/lib/standingOrder/navigation';
import { useStandingOrderChange } from '@/lib/standingOrder/useStandingOrderChange';

import { ChangePlanSheet } from './ChangePlanSheet';
import { ScheduledDates } from './ScheduledDates';
import { StandingOrderCard } from './StandingOrderCard';
import type { StandingOrderScreenProps } from './StandingOrderRoute';

export function StandingOrderScreen({ standingOrder, customer }: StandingOrderScreenProps): ReactElement {
  const { t } = useTranslation(['standingOrders', 'customers', 'common']);
  const today = useToday();
  const submission = useStandingOrderChange(standingOrder);
  const { requestChange, plan, isSubmitting, submitError } = submission;
  const { fulfilment, address, endsOn } = standingOrder;
  const status = getEffectiveStatus(standingOrder, today);
  const buttonProps = { disabled: isSubmitting, className: 'flex-1' };

  function resumeSchedule(): Promise<void> {
    return requestChange({ status: 'active', endsOn: endsOn !== null && endsOn < today ? null : undefined });
  }

  return (
    <Screen
      title={customer.name}
      subtitle={t('one')}
      actions={
        <>
          <IconButton
            icon={UserRound}
            label={t('customers:customer')}
            onPress={() => router.navigate(getCustomerRoute(customer.id))}
          />
          <IconButton icon={Pencil} label={t('edit')} onPress={() => openStandingOrderEditor(standingOrder.id)} />
        </>
      }
      footer={
        <>
          {!plan && <ErrorNotice error={submitError} />}
          <View className="flex-row gap-2">
            {status !== 'ended' && (
              <Button
                {...buttonProps}
                label={t('end')}
                variant="danger"
                onPress={() => requestChange({ status: 'ended' })}
              />
            )}
            {status === 'active' ? (
              <Button
                {...buttonProps}
                label={t('pause')}
                icon={Pause}
                variant="secondary"
                onPress={() => requestChange({ status: 'paused' })}
              />
            ) : (
              <Button {...buttonProps} label={t('resume')} icon={Play} onPress={resumeSchedule} />
            )}
          </View>
        </>
      }
    >
      {fulfilment === 'delivery' && !address && !customer.address && <Notice tone="danger" message={t('noAddress')} />}
      <StandingOrderCard standingOrder={standingOrder} customer={customer} />
      {status === 'active' ? (
        <ScheduledDates standingOrder={standingOrder} onChange={requestChange} />
      ) : (
        <Notice message={t('inactive')} />
      )}
      {plan && <ChangePlanSheet plan={plan} submission={submission} />}
    </Screen>
  );
}
