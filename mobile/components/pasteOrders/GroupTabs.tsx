import { formatNumber } from '@chanjang/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { REVIEW_GROUPS, type ReviewGroup, type ReviewGroups } from '@/lib/pasteOrders/reviewEntries';

const COUNT_COLORS = { ready: 'success', needsReview: 'warning', changes: 'info', skipped: 'textMuted' } as const;

type GroupTabsProps = { groups: ReviewGroups; value: ReviewGroup; onChange: (group: ReviewGroup) => void };

/** The thread's summary, which also selects the group to list. */
export function GroupTabs({ groups, value, onChange }: GroupTabsProps): ReactElement {
  const { t } = useTranslation('pasteOrders');

  return (
    <View role="radiogroup" aria-label={t('group.label')} className="flex-row rounded-xl bg-border p-1">
      {REVIEW_GROUPS.map((group) => {
        const entryCount = groups[group].length;
        const isSelected = group === value;
        return (
          <Pressable
            key={group}
            role="radio"
            aria-label={`${t(`group.${group}`)} ${entryCount}`}
            aria-checked={isSelected}
            onPress={() => onChange(group)}
            className={clsx(
              'flex-auto items-center rounded-lg px-1 py-1.5 active:opacity-60',
              isSelected ? 'bg-card' : 'bg-transparent',
            )}
          >
            <Text variant="title" color={entryCount > 0 ? COUNT_COLORS[group] : 'textMuted'}>
              {formatNumber(entryCount)}
            </Text>
            <Text variant="caption" color={isSelected ? 'text' : 'textMuted'} className="text-center">
              {t(`group.${group}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
