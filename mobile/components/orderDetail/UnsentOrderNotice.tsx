import type { Order } from '@chanjang/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui';
import { useSyncEngine } from '@/lib/sync/contexts';

type UnsentOrderNoticeProps = { order: Order };

/** Renders only for an order whose creation the server rejected. */
export function UnsentOrderNotice({ order }: UnsentOrderNoticeProps): ReactElement | null {
  const { t } = useTranslation('sync');
  const isRejected = useStore(useSyncEngine().queue.store, ({ rejected }) =>
    rejected.some(({ mutation }) => mutation.type === 'createOrder' && mutation.body.id === order.id),
  );
  if (!isRejected) return null;

  const action = { label: t('unsentOrder.action'), onPress: () => router.navigate('/pending-changes') };
  return <Notice tone="danger" message={t('unsentOrder.message')} action={action} />;
}
