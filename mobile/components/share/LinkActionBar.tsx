import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useTextActions } from '@/lib/services/useTextActions';

type LinkActionBarProps = { text: string };

export function LinkActionBar({ text }: LinkActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextActions();

  return (
    <View className="flex-row gap-2">
      <Button
        label={t('action.share')}
        icon={Share2}
        variant="secondary"
        className="flex-1"
        onPress={() => shareText(text)}
      />
      <Button label={t('action.copy')} icon={Copy} className="flex-1" onPress={() => copyText(text)} />
    </View>
  );
}
