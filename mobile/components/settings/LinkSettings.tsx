import { getMaxLinkOrderTotal } from '@chanjang/core';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';

import { StoreFieldRow } from './StoreFieldRow';
import { StoreSwitchRow } from './StoreSwitchRow';
import { TimeListRow } from './TimeListRow';
import { UsualCutoffRow } from './UsualCutoffRow';

export function LinkSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatWon } = useFormatters();
  const { store } = useMembership();

  return (
    <ListGroup title={t('group.links')}>
      <StoreSwitchRow
        field="areLinksPaused"
        icon={CirclePause}
        tone="success"
        label={t('pause.label')}
        hint={store.areLinksPaused ? t('pause.pausedHint') : t('pause.activeHint')}
      />
      <UsualCutoffRow />
      <StoreFieldRow
        field="maxLinkOrderTotal"
        icon={ShieldCheck}
        tone="success"
        value={formatWon(getMaxLinkOrderTotal(store))}
      />
      <TimeListRow field="pickupTimes" tone="success" />
    </ListGroup>
  );
}
