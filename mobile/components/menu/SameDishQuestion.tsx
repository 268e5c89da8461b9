import { formatNumber, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '@/components/ui';

type SameDishQuestionProps = { item: MenuItem; disabled: boolean; onSameDish: () => void; onDifferentDish: () => void };

/** Asks whether the orders of `item` also apply under its new name. */
export function SameDishQuestion({ item, disabled, onSameDish, onDifferentDish }: SameDishQuestionProps): ReactElement {
  const { t } = useTranslation('menu');
  const buttonProps = { variant: 'secondary', className: 'flex-1', disabled } as const;

  return (
    <>
      <Notice
        tone="warning"
        title={t('rename.question')}
        message={t('rename.explanation', { name: item.name, qty: formatNumber(item.orderedQty) })}
      />
      <View className="flex-row gap-2">
        <Button {...buttonProps} label={t('rename.sameDish')} onPress={onSameDish} />
        <Button {...buttonProps} label={t('rename.differentDish')} onPress={onDifferentDish} />
      </View>
    </>
  );
}
