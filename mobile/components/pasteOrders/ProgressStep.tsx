import { formatNumber } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Screen, Spinner, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import type { Progress } from '@/lib/pasteOrders/useParsedThread';

type ProgressStepProps = { date: string; label: string; progress: Progress };

export function ProgressStep({ date, label, progress: { doneCount, totalCount } }: ProgressStepProps): ReactElement {
  const { t } = useTranslation('pasteOrders');
  const { formatBusinessDate } = useFormatters();

  return (
    <Screen title={t('title')} subtitle={formatBusinessDate(date)}>
      <View className="grow justify-center gap-3 px-8">
        <Text variant="heading" className="text-center">
          {label}
        </Text>
        {totalCount === 0 ? (
          <Spinner />
        ) : (
          <>
            <ProgressBar label={label} value={doneCount} max={totalCount} />
            <Text color="textMuted" className="text-center">
              {formatNumber(doneCount)} / {formatNumber(totalCount)}
            </Text>
          </>
        )}
      </View>
    </Screen>
  );
}
