import {
  formatBusinessDate,
  formatOrderNotification,
  formatOrderNumber,
  isOrderPrinted,
  sumLineQty,
  type NotificationKind,
  type Order,
} from '@chanjang/core';
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';

import chimeAsset from '@/assets/sounds/new-order.wav';
import { useToday } from '@/lib/day/useToday';
import { useLocale } from '@/lib/i18n/useLocale';
import { joinDetails } from '@/lib/text/joinDetails';
import { showToast } from '@/lib/toast/showToast';
import { usePreferencesStore } from '@/store/preferencesStore';

import { openOrderDetail } from './navigation';

/** Orders that arrive within this time of an alert update its toast, without another sound or vibration. */
const BURST_DURATION_MS = 5000;

async function playChime(player: AudioPlayer): Promise<void> {
  // Android's vibrate mode counts as silent. isOrderSoundEnabled, not the ringer mode, turns the chime off.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  await player.seekTo(0);
  player.play();
}

type OrderAnnouncers = Record<'announceNewOrders' | 'announceCustomerUpdates', (orders: Order[]) => void>;

/** Returns the functions that announce orders with a toast, a chime and a vibration. */
export function useAnnounceOrders(): OrderAnnouncers {
  const { t } = useTranslation(['orders', 'printer']);
  const locale = useLocale();
  const today = useToday();
  const player = useAudioPlayer(chimeAsset);
  const burstRef = useRef({ endsAt: 0, orderCount: 0 });

  function startBurstUnlessActive(): void {
    if (performance.now() < burstRef.current.endsAt) return;
    burstRef.current = { endsAt: performance.now() + BURST_DURATION_MS, orderCount: 0 };
    Vibration.vibrate();
    if (!usePreferencesStore.getState().isOrderSoundEnabled) return;
    playChime(player).catch((error: unknown) => console.warn('Failed to play the new-order chime.', error));
  }

  function showOrderToast(order: Order, kind: NotificationKind, details: (string | false)[]): void {
    const date = order.businessDate !== today && formatBusinessDate(order.businessDate, locale);
    showToast(formatOrderNotification({ ...order, totalQty: sumLineQty(order.lines), kind, locale }), {
      tone: kind === 'created' ? 'info' : 'warning',
      detail: joinDetails([date, ...details]),
      onPress: () => openOrderDetail(order),
    });
  }

  function announceNewOrders(orders: Order[]): void {
    const latestOrder = orders.at(-1);
    if (!latestOrder) return;
    startBurstUnlessActive();
    burstRef.current.orderCount += orders.length;
    const { orderCount } = burstRef.current;
    showOrderToast(latestOrder, 'created', [orderCount > 1 && t('alert.burst', { count: orderCount })]);
  }

  function announceCustomerUpdates([order, ...otherOrders]: Order[]): void {
    if (!order) return;
    startBurstUnlessActive();
    const kind = order.status === 'cancelled' ? 'cancelled' : 'changed';
    const hasInvalidSlip = order.printedHash !== null && (kind === 'cancelled' || !isOrderPrinted(order));
    showOrderToast(order, kind, [
      hasInvalidSlip && t(`printer:invalidSlip.${kind}`),
      otherOrders.length > 0 && `+ ${otherOrders.map(formatOrderNumber).join(', ')}`,
    ]);
  }

  return { announceNewOrders, announceCustomerUpdates };
}
