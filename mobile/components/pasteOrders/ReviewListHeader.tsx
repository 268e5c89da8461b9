import { FULFILMENTS, type Fulfilment } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup, Notice, Text } from '@/components/ui';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';
import type { PasteReview } from '@/lib/pasteOrders/pasteReview';
import {
  findEarlierOrders,
  listOpenDrafts,
  type ReviewGroup,
  type ReviewGroups,
} from '@/lib/pasteOrders/reviewEntries';

type ReviewListHeaderProps = {
  group: ReviewGroup;
  groups: ReviewGroups;
  defaultFulfilment: Fulfilment;
  onChange: (fields: Partial<Pick<PasteReview, 'defaultFulfilment' | 'sinceDate'>>) => void;
};

export function ReviewListHeader({ group, groups, defaultFulfilment, onChange }: ReviewListHeaderProps): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'common']);
  const { formatBusinessDate } = useFormatters();
  const earlierOrders = findEarlierOrders(groups);
  const directory = useCustomerDirectory();
  const defaultedCount = [...groups.ready, ...groups.needsReview].filter((entry) => entry.isFulfilmentDefault).length;
  const fulfilmentLabel = t('defaultFulfilment', { count: defaultedCount });
  const hasSavedMessages = groups.skipped.some(({ draft }) => draft.status === 'alreadySaved');

  return (
    <>
      {directory.error && directory.customers.length === 0 && (
        <Notice
          tone="warning"
          message={t('error.noCustomers')}
          action={{ label: t('common:action.retry'), onPress: directory.refetch }}
          className="mb-3"
        />
      )}
      {earlierOrders && (
        <Notice
          tone="warning"
          message={t('earlier.message', { count: earlierOrders.count, date: formatBusinessDate(earlierOrders.date) })}
          action={{ label: t('earlier.include'), onPress: () => onChange({ sinceDate: earlierOrders.date }) }}
          className="mb-3"
        />
      )}
      {!earlierOrders && listOpenDrafts(groups).length === 0 && (
        <Notice
          tone={hasSavedMessages ? 'success' : 'info'}
          title={t(hasSavedMessages ? 'finished.title' : 'finished.noOrders')}
          message={t('finished.message')}
          className="mb-3"
        />
      )}
      {(group === 'ready' || group === 'needsReview') && defaultedCount > 0 && (
        <View className="-mt-2 mb-2 flex-row items-center gap-2">
          <Text variant="caption" color="textMuted" className="flex-1">
            {fulfilmentLabel}
          </Text>
          <ChipGroup
            label={fulfilmentLabel}
            options={FULFILMENTS.map((value) => ({ value, label: t(`common:fulfilment.${value}`) }))}
            value={defaultFulfilment}
            onChange={(fulfilment) => onChange({ defaultFulfilment: fulfilment })}
          />
        </View>
      )}
    </>
  );
}
