import type { MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch, Text } from '@/components/ui';
import { buildSoldOutMutation } from '@/lib/menu/menuMutations';
import { useDispatchMutation } from '@/lib/sync/hooks';

type SoldOutSwitchProps = { item: MenuItem };

export function SoldOutSwitch({ item }: SoldOutSwitchProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const dispatchMutation = useDispatchMutation();

  return (
    <Switch
      label={t('item.soldOutSwitch', { name: item.name })}
      value={item.soldOut}
      onChange={(soldOut) => dispatchMutation(buildSoldOutMutation(item, soldOut))}
    >
      <Text
        variant={item.soldOut ? 'label' : 'caption'}
        color={item.soldOut ? 'danger' : 'textMuted'}
        className="-mr-1.5"
      >
        {t('common:stock.soldOut')}
      </Text>
    </Switch>
  );
}
