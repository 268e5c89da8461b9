import type { MenuDay } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

const PREVIEW_ITEM_COUNT = 3;

type CopySourceRowProps = { menuDay: MenuDay; disabled: boolean; onPress: () => void };

export function CopySourceRow({ menuDay, disabled, onPress }: CopySourceRowProps): ReactElement {
  const { t } = useTranslation('menu');
  const { formatBusinessDate } = useFormatters();
  const itemNames = menuDay.items
    .slice(0, PREVIEW_ITEM_COUNT)
    .map((item) => item.name)
    .join(', ');
  const hiddenCount = menuDay.items.length - PREVIEW_ITEM_COUNT;

  return (
    <ListRow
      label={formatBusinessDate(menuDay.date)}
      hint={hiddenCount > 0 ? t('copy.preview', { itemNames, hiddenCount }) : itemNames}
      disabled={disabled}
      onPress={onPress}
    />
  );
}
