import { toBusinessDate, type MenuDay } from '@chanjang/core';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CutoffSheet } from '@/components/menu/CutoffSheet';
import { ORDERING_STATE_TONES } from '@/components/menu/OrderingStateBadge';
import { usePhonePrompt } from '@/components/settings/usePhonePrompt';
import { Card, IconTile, Switch, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useToday } from '@/lib/day/useToday';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { useOrderingState } from '@/lib/menu/useOrderingState';
import { useDispatchMutation } from '@/lib/sync/hooks';

type MenuStatusCardProps = { menuDay: MenuDay; onPress: () => void };

export function MenuStatusCard({ menuDay, onPress }: MenuStatusCardProps): ReactElement {
  const { t } = useTranslation(['today', 'common', 'menu']);
  const { formatTime, formatDateTime } = useFormatters();
  const { store, isOwner } = useMembership();
  const dispatchMutation = useDispatchMutation();
  const orderingState = useOrderingState(menuDay);
  const { status, cutoffAt, date, items } = menuDay;
  const hasCutoffPassed = useOrderingState({ ...menuDay, status: 'open' }) === 'closed';
  const isPaused = store.areLinksPaused && orderingState === 'open';
  const isPastDate = date < useToday();
  const unreviewedCount = items.filter((item) => item.hiddenReason === 'unreviewed').length;
  const [isReopening, setIsReopening] = useState(false);
  const { promptForPhone, phoneSheet } = usePhonePrompt();

  function changeOrdering(isOpen: boolean): void {
    if (isOpen && hasCutoffPassed) {
      setIsReopening(true);
      return;
    }
    dispatchMutation(buildMenuMutation(menuDay, { status: isOpen ? 'open' : 'closed' }));
    if (isOpen) promptForPhone();
  }

  function describeOrdering(): string {
    if (isPastDate) return t('ordering.pastDate');
    if (status !== 'open') return t(`ordering.${status}`);
    if (cutoffAt === null) return t('ordering.noCutoff');
    const time = toBusinessDate(cutoffAt) === date ? formatTime(cutoffAt) : formatDateTime(cutoffAt);
    return t(orderingState === 'open' ? 'ordering.beforeCutoff' : 'ordering.afterCutoff', { time });
  }

  return (
    <Card isPadded={false} className="flex-row items-center pr-4">
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 px-4 py-3.5 active:opacity-60"
      >
        <IconTile icon={Store} tone={isPaused ? 'warning' : ORDERING_STATE_TONES[orderingState]} size={44} />
        <View className="flex-1">
          <Text variant="heading">{isPaused ? t('ordering.paused') : t(`common:menuStatus.${orderingState}`)}</Text>
          <Text variant="caption" color="textMuted">
            {describeOrdering()}
          </Text>
          {unreviewedCount > 0 && (
            <Text variant="label" color="warning">
              {t('menu:review.title', { count: unreviewedCount })}
            </Text>
          )}
        </View>
      </Pressable>
      {isOwner && !isPastDate && !isPaused && (
        <Switch
          label={t('ordering.switch')}
          value={orderingState === 'open'}
          disabled={status !== 'open' && items.length === 0}
          onChange={changeOrdering}
        />
      )}
      {isReopening && <CutoffSheet menuDay={menuDay} isReopening onClose={() => setIsReopening(false)} />}
      {phoneSheet}
    </Card>
  );
}
