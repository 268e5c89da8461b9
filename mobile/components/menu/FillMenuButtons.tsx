import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useDishes } from '@/lib/dish/hooks';
import { openChooseDishes, openPastePost } from '@/lib/menu/navigation';

type FillMenuButtonsProps = { date: string };

const BUTTON_PROPS = { variant: 'secondary', size: 'compact', className: 'grow' } as const;

/** The ways to add many items at once. */
export function FillMenuButtons({ date }: FillMenuButtonsProps): ReactElement {
  const { t } = useTranslation(['menu', 'dishes']);
  const hasDishes = useDishes().length > 0;

  return (
    <View className="flex-row flex-wrap gap-2">
      {hasDishes && (
        <Button
          {...BUTTON_PROPS}
          label={t('dishes:choose.title')}
          icon={ListChecks}
          onPress={() => openChooseDishes(date)}
        />
      )}
      <Button {...BUTTON_PROPS} label={t('post.action')} icon={ClipboardPaste} onPress={() => openPastePost(date)} />
    </View>
  );
}
