import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useMembership } from '@/lib/auth/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useIsOnline } from '@/lib/sync/hooks';

import { TimeListSheet, type TimeListField } from './TimeListSheet';

type TimeListRowProps = { field: TimeListField; tone: Tone };

export function TimeListRow({ field, tone }: TimeListRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { formatTimeOfDay } = useFormatters();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const labels = useMembership().store[field].map((time) => formatTimeOfDay(time));
  const summary = labels.length > 2 ? `${labels[0]} – ${labels.at(-1)}` : labels.join(', ');

  return (
    <>
      <ListRow
        icon={Clock}
        tone={tone}
        label={t(`times.${field}`)}
        hint={summary || t('times.none')}
        disabled={!isOnline}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <TimeListSheet field={field} onClose={() => setIsEditing(false)} />}
    </>
  );
}
