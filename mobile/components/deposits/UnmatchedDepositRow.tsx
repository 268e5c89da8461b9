import { isNonCustomer, toPayerKey, type Deposit } from '@chanjang/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, Icon, Text, type Action } from '@/components/ui';
import type { DepositActions } from '@/lib/deposit/useDepositActions';
import { useDepositLabels } from '@/lib/deposit/useDepositLabels';
import { useFormatters } from '@/lib/i18n/useFormatters';

import { DepositHeading } from './DepositHeading';
import { SuggestionRow } from './SuggestionRow';

type UnmatchedDepositRowProps = { deposit: Deposit; actions: DepositActions; onOpen: () => void };

/** Offers the most likely answer as one tap. The heading opens all the others. */
export function UnmatchedDepositRow({ deposit, actions, onOpen }: UnmatchedDepositRowProps): ReactElement {
  const { t } = useTranslation('deposits');
  const { formatDateTime } = useFormatters();
  const { formatPayer } = useDepositLabels();
  const { id, payerName, duplicateOfTime } = deposit;
  const [suggestion, ...otherSuggestions] = deposit.suggestions;

  function renderPrompt(message: string, action: Action): ReactElement {
    return (
      <View className="flex-row items-center gap-3">
        <Text variant="caption" color="warning" className="flex-1">
          {message}
        </Text>
        <Button
          {...action}
          accessibilityLabel={`${action.label}: ${formatPayer(deposit)}`}
          variant="secondary"
          size="small"
          className="max-w-[50%]"
          disabled={actions.isDisabled}
        />
      </View>
    );
  }

  function renderAnswer(): ReactElement {
    if (suggestion) {
      return (
        <SuggestionRow
          deposit={deposit}
          suggestion={suggestion}
          actions={actions}
          hiddenCount={otherSuggestions.length}
        />
      );
    }
    return isNonCustomer(toPayerKey(payerName ?? ''))
      ? renderPrompt(t('nonCustomer'), { label: t('ignore.payer'), onPress: () => actions.ignoreDeposit(id, 'payer') })
      : renderPrompt(t('noSuggestion'), { label: t('findCustomer'), onPress: onOpen });
  }

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('openHint')}
        onPress={onOpen}
        className="min-h-11 flex-row items-center gap-1 py-1.5 pl-4 pr-2 active:bg-background"
      >
        <View className="flex-1">
          <DepositHeading deposit={deposit} />
        </View>
        <Icon icon={ChevronRight} size={18} color="placeholder" />
      </Pressable>
      <View className="gap-2 px-4 pb-3">
        {duplicateOfTime !== null &&
          renderPrompt(t('duplicate.question', { time: formatDateTime(duplicateOfTime) }), {
            label: t('duplicate.same'),
            onPress: () => actions.ignoreDeposit(id, 'deposit'),
          })}
        {renderAnswer()}
      </View>
    </>
  );
}
