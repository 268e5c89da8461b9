import { countCorrectedQty, countRefundableQty, formatItemQty, type Order, type OrderLine } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox, Stepper, Text } from '@/components/ui';
import { joinDetails } from '@/lib/text/joinDetails';

type CorrectionLineRowProps = { order: Order; line: OrderLine; selectedQty: number; onChange: (qty: number) => void };

export function CorrectionLineRow({ order, line, selectedQty, onChange }: CorrectionLineRowProps): ReactElement {
  const { t } = useTranslation('payments');
  const refundableQty = countRefundableQty(order, line);
  const correctedQty = countCorrectedQty(order, line.menuItemId);

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Checkbox
          label={formatItemQty(line.nameSnapshot, line.qty)}
          value={selectedQty > 0}
          disabled={refundableQty === 0}
          onChange={(isChecked) => onChange(isChecked ? 1 : 0)}
        />
      </View>
      {selectedQty > 0 && refundableQty > 1 ? (
        <Stepper label={line.nameSnapshot} value={selectedQty} max={refundableQty} onChange={onChange} />
      ) : (
        <Text variant="caption" color="textMuted">
          {joinDetails([
            line.freeQty > 0 && t('correction.freeQty', { qty: line.freeQty }),
            correctedQty > 0 && t('correction.correctedQty', { qty: correctedQty }),
          ])}
        </Text>
      )}
    </View>
  );
}
