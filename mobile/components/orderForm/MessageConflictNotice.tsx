import type { MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { listDefinedFields, type OrderInput } from '@/lib/orderForm/orderInput';

type MessageConflictNoticeProps = { conflicts: OrderInput; menuItems: MenuItem[]; onAccept: () => void };

export function MessageConflictNotice({
  conflicts,
  menuItems,
  onAccept,
}: MessageConflictNoticeProps): ReactElement | null {
  const { t } = useTranslation('orderForm');
  const names = [
    ...menuItems.filter(({ id }) => id in conflicts.quantities).map(({ name }) => name),
    ...listDefinedFields(conflicts).map((name) => t(`field.${name}`)),
  ];
  if (names.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title={t('message.conflictTitle')}
      message={t('message.conflict', { names: names.join(', ') })}
      action={{ label: t('message.useMessage'), onPress: onAccept }}
    />
  );
}
