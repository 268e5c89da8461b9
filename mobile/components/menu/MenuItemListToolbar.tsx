import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionLink, Button, SectionTitle } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';

type MenuItemListToolbarProps = {
  itemCount: number;
  isReordering: boolean;
  onReorderingChange: (isReordering: boolean) => void;
  onAdd: () => void;
};

export function MenuItemListToolbar({
  itemCount,
  isReordering,
  onReorderingChange,
  onAdd,
}: MenuItemListToolbarProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { isOwner } = useMembership();

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <SectionTitle title={t('list.title')} count={itemCount} className="min-w-24 flex-1 pb-2" />
      {isOwner && isReordering && (
        <Button
          label={t('common:action.done')}
          icon={Check}
          variant="secondary"
          size="small"
          onPress={() => onReorderingChange(false)}
        />
      )}
      {isOwner && !isReordering && (
        <>
          {itemCount > 1 && (
            <ActionLink
              color="textMuted"
              action={{ label: t('reorder.action'), icon: ArrowUpDown, onPress: () => onReorderingChange(true) }}
            />
          )}
          <Button label={t('item.add')} icon={Plus} variant="secondary" size="small" onPress={onAdd} />
        </>
      )}
    </View>
  );
}
