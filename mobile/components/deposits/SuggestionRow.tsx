import { buildWaivingRequest, isSmallShortfall, type Deposit, type DepositSuggestion } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import type { DepositActions } from '@/lib/deposit/useDepositActions';
import { useDepositLabels } from '@/lib/deposit/useDepositLabels';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

/** The end of the phone number tells same-name customers apart. */
const PHONE_DIGIT_COUNT = 4;

type SuggestionRowProps = {
  deposit: Deposit;
  suggestion: DepositSuggestion;
  actions: DepositActions;
  /** The number of other suggestions that are not displayed. */
  hiddenCount?: number;
};

export function SuggestionRow({ deposit, suggestion, actions, hiddenCount = 0 }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation('deposits');
  const { formatWon } = useFormatters();
  const { formatCustomer, formatOrders } = useDepositLabels();
  const { isCertain, reason, customerName, customerPhone, orders, topUp, shortfall } = suggestion;
  const isRecorded = [...orders, topUp].every((share) => share?.isRecorded !== false);
  const label = t(isRecorded ? 'link' : 'confirm');
  const description = joinDetails([
    formatCustomer(customerName) + (customerPhone ? ` (${customerPhone.slice(-PHONE_DIGIT_COUNT)})` : ''),
    formatOrders(orders),
    topUp && t('topUp', { amount: formatWon(topUp.amount) }),
  ]);

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text>{description}</Text>
          <Text variant="caption" color={isCertain ? 'success' : 'warning'}>
            {joinDetails([
              t(`reason.${reason}`),
              isRecorded && reason !== 'recorded' && t('reason.recorded'),
              shortfall > 0 && t('shortfall', { amount: formatWon(shortfall) }),
              !isCertain && hiddenCount > 0 && t('otherSuggestions', { count: hiddenCount }),
            ])}
          </Text>
        </View>
        <Button
          label={label}
          accessibilityLabel={`${label}: ${description}`}
          variant={isCertain ? 'tinted' : 'secondary'}
          size="small"
          disabled={actions.isDisabled}
          onPress={() => actions.allocateDeposit(deposit.id, suggestion)}
        />
      </View>
      {isSmallShortfall(shortfall, deposit.remainingAmount) && (
        <Button
          label={t('waive', { amount: formatWon(shortfall) })}
          variant="secondary"
          size="small"
          disabled={actions.isDisabled}
          onPress={() => actions.allocateDeposit(deposit.id, buildWaivingRequest(suggestion))}
        />
      )}
    </View>
  );
}
