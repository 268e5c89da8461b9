import type { MenuDay } from '@chanjang/core';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useOrderingState } from '@/lib/menu/useOrderingState';

import { CutoffSheet } from './CutoffSheet';

type CutoffRowProps = { menuDay: MenuDay };

export function CutoffRow({ menuDay }: CutoffRowProps): ReactElement {
  const { t } = useTranslation('menu');
  const { formatDateTime } = useFormatters();
  const { isOwner } = useMembership();
  const [isEditing, setIsEditing] = useState(false);
  const hasCutoffPassed = useOrderingState({ ...menuDay, status: 'open' }) === 'closed';

  return (
    <>
      <ListRow
        icon={Clock}
        label={t('cutoff.title')}
        hint={menuDay.cutoffAt ? formatDateTime(menuDay.cutoffAt) : t('cutoff.none')}
        trailing={menuDay.cutoffAt !== null && hasCutoffPassed && <Badge label={t('cutoff.passed')} tone="warning" />}
        onPress={isOwner ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <CutoffSheet menuDay={menuDay} onClose={() => setIsEditing(false)} />}
    </>
  );
}
