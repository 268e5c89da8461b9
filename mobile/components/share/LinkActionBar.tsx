import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, showToast } from '@/components/ui';
import { useServices } from '@/lib/services/ServicesProvider';

type LinkActionBarProps = { text: string };

export function LinkActionBar({ text }: LinkActionBarProps): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  const { shareText } = useServices();

  async function copyText(): Promise<void> {
    try {
      await Clipboard.setStringAsync(text);
      showToast(t('common:result.copied'));
    } catch {
      showToast(t('copyFailed'), { tone: 'danger' });
    }
  }

  async function openShareSheet(): Promise<void> {
    try {
      await shareText(text);
    } catch {
      showToast(t('shareFailed'), { tone: 'danger' });
    }
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label={t('common:action.share')}
        icon={Share2}
        variant="secondary"
        className="flex-1"
        onPress={openShareSheet}
      />
      <Button label={t('common:action.copy')} icon={Copy} className="flex-1" onPress={copyText} />
    </View>
  );
}
