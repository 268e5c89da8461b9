import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useIsOnline } from '@/lib/sync/hooks';

import { UsualCutoffSheet } from './UsualCutoffSheet';

export function UsualCutoffRow(): ReactElement {
  const { t } = useTranslation('menu');
  const { formatTimeOfDay } = useFormatters();
  const { usualCutoff } = useMembership().store;
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon={Clock}
        tone="success"
        label={t('usualCutoff.title')}
        hint={
          usualCutoff
            ? `${t('usualCutoff.daysBefore', { count: usualCutoff.daysBefore })} ${formatTimeOfDay(usualCutoff.time)}`
            : t('cutoff.none')
        }
        disabled={!isOnline}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <UsualCutoffSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
