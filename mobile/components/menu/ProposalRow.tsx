import { formatNumber, type ItemValues } from '@chanjang/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Card, Checkbox, Icon, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useFormatters } from '@/lib/i18n/useFormatters';
import type { ProposalReview, ProposalStatus } from '@/lib/menu/itemProposals';
import { joinDetails } from '@/lib/text/joinDetails';

const STATUS_TONES: Record<ProposalStatus, Tone> = {
  new: 'success',
  changed: 'info',
  unchanged: 'neutral',
  duplicate: 'warning',
  invalid: 'danger',
};

type ProposalRowProps = {
  review: ProposalReview;
  onSelectedChange: (isSelected: boolean) => void;
  onEdit: () => void;
};

export function ProposalRow({ review, onSelectedChange, onEdit }: ProposalRowProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { formatWon } = useFormatters();
  const { proposal, dish, existingItem, status } = review;
  const labels = joinDetails([proposal.category, proposal.origin]);

  function formatValues({ price, closingQty }: ItemValues): string {
    const limit =
      closingQty === null ? t('common:stock.unlimited') : t('item.closingQtyValue', { qty: formatNumber(closingQty) });
    return `${formatWon(price)} · ${limit}`;
  }

  return (
    <Card isPadded={false} className="flex-row items-center pl-1.5">
      <Checkbox label={dish.name} isLabelHidden value={proposal.isSelected} onChange={onSelectedChange} />
      <Pressable
        role="button"
        accessibilityHint={t('item.edit')}
        onPress={onEdit}
        className="flex-1 flex-row items-center gap-3 py-3 pl-1 pr-4 active:opacity-60"
      >
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="heading" color={proposal.isSelected ? 'text' : 'placeholder'} className="shrink">
              {dish.name}
            </Text>
            <Badge label={t(`post.status.${status}`)} tone={proposal.isSelected ? STATUS_TONES[status] : 'neutral'} />
          </View>
          <Text color={proposal.isSelected ? 'text' : 'placeholder'}>{formatValues(dish)}</Text>
          {dish.description !== null && (
            <Text variant="caption" color="textMuted">
              {dish.description}
            </Text>
          )}
          {labels !== '' && (
            <Text variant="caption" color="textMuted">
              {labels}
            </Text>
          )}
          {existingItem && status === 'changed' && (
            <Text variant="caption" color="textMuted">
              {t('post.currentValues', { values: formatValues(existingItem) })}
            </Text>
          )}
        </View>
        <Icon icon={Pencil} size={18} color="placeholder" />
      </Pressable>
    </Card>
  );
}
