import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ListRow, Switch } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useMembership } from '@/lib/auth/hooks';
import { useUpdateStore } from '@/lib/settings/hooks';
import { useIsOnline } from '@/lib/sync/hooks';

type StoreSwitchRowProps = {
  field: 'isDeliveryEnabled' | 'isDeliveryRestricted' | 'areLinksPaused' | 'notifiesCounterSales';
  icon: LucideIcon;
  tone: Tone;
  label: string;
  hint: string;
};

export function StoreSwitchRow({ field, ...rowProps }: StoreSwitchRowProps): ReactElement {
  const { store } = useMembership();
  const isOnline = useIsOnline();
  const { mutate: updateStore, isPending, variables } = useUpdateStore({ hasErrorToast: true });

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          label={rowProps.label}
          value={(isPending ? variables : store)[field] === true}
          disabled={!isOnline || isPending}
          onChange={(value) => updateStore({ [field]: value })}
        />
      }
    />
  );
}
