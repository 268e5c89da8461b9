import type { Deposit, IgnoreScope } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import type { DepositActions } from '@/lib/deposit/useDepositActions';
import { useConfirm } from '@/lib/services/useConfirm';

type IgnoreButtonsProps = { deposit: Deposit; actions: DepositActions };

export function IgnoreButtons({ deposit, actions }: IgnoreButtonsProps): ReactElement {
  const { t } = useTranslation('deposits', { keyPrefix: 'ignore' });
  const { isOwner } = useMembership();
  const confirm = useConfirm();
  const scopes = deposit.payerName ? (['deposit', 'payer'] as const) : (['deposit'] as const);

  // A scope has a warning if the user cannot undo it in one step.
  const warnings = {
    deposit: null,
    payer: isOwner ? null : t('payerHint', { payerName: deposit.payerName }),
    earlier: t('earlierHint'),
  };

  async function ignoreDeposit(scope: IgnoreScope): Promise<void> {
    const message = warnings[scope];
    const isConfirmed = !message || (await confirm({ title: t(scope), message, confirmLabel: t('deposit') }));
    if (isConfirmed) actions.ignoreDeposit(deposit.id, scope);
  }

  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        {scopes.map((scope) => (
          <Button
            key={scope}
            label={t(scope)}
            variant="secondary"
            size="compact"
            className="flex-1"
            disabled={actions.isDisabled}
            onPress={() => ignoreDeposit(scope)}
          />
        ))}
      </View>
      {isOwner && (
        <Button
          label={t('earlier')}
          variant="text"
          size="small"
          disabled={actions.isDisabled}
          onPress={() => ignoreDeposit('earlier')}
        />
      )}
    </View>
  );
}
