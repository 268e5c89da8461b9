import { formatBusinessDate, formatOrderNotification, sumLineQty, type Order } from '@chanjang/core';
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

/** Returns a function that announces new orders with a toast, a chime and a vibration. */
export function useAnnounceOrders(): (orders: Order[]) => void {
  const { t } = useTranslation('orders');
  const locale = useLocale();
  const today = useToday();
  const player = useAudioPlayer(chimeAsset);
  const burstRef = useRef({ endsAt: 0, orderCount: 0 });

  function startBurst(): void {
    burstRef.current = { endsAt: performance.now() + BURST_DURATION_MS, orderCount: 0 };
    Vibration.vibrate();
    if (!usePreferencesStore.getState().isOrderSoundEnabled) return;
    playChime(player).catch((error: unknown) => console.warn('Failed to play the new-order chime.', error));
  }

  return (orders) => {
    const latestOrder = orders.at(-1);
    if (!latestOrder) return;
    if (performance.now() >= burstRef.current.endsAt) startBurst();
    burstRef.current.orderCount += orders.length;

    const { orderCount } = burstRef.current;
    const details = [
      latestOrder.businessDate !== today && formatBusinessDate(latestOrder.businessDate, locale),
      orderCount > 1 && t('alert.burst', { count: orderCount }),
    ];
    showToast(
      formatOrderNotification({ ...latestOrder, totalQty: sumLineQty(latestOrder.lines), kind: 'created', locale }),
      {
        tone: 'info',
        detail: joinDetails(details),
        onPress: () => openOrderDetail(latestOrder),
      },
    );
  };
}
