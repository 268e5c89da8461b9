import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useIsOnline } from '@/lib/sync/hooks';

import { StoreFieldSheet, type StoreField } from './StoreFieldSheet';

type StoreFieldRowProps = { field: StoreField; icon: LucideIcon; tone?: Tone; hint?: string; value?: string };

export function StoreFieldRow({ field, ...rowProps }: StoreFieldRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        {...rowProps}
        label={t(`field.${field}.label`)}
        disabled={!isOnline}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <StoreFieldSheet field={field} onClose={() => setIsEditing(false)} />}
    </>
  );
}
