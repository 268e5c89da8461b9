import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card, Text } from '@/components/ui';
import { colors } from '@/constants/colors';
import { useMembership } from '@/lib/auth/hooks';

const QR_CODE_SIZE = 168;

type LinkCardProps = { url: string; title: string; hint: string; badges?: ReactNode };

export function LinkCard({ url, title, hint, badges }: LinkCardProps): ReactElement {
  const { t } = useTranslation('share');
  const { store } = useMembership();

  return (
    <Card className="gap-4">
      <View className="pt-2">
        <Text variant="label" color="textMuted" className="text-center">
          {store.name}
        </Text>
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {badges ? <View className="mt-2 flex-row flex-wrap justify-center gap-1.5">{badges}</View> : null}
      </View>
      <View accessible role="img" aria-label={t('qrCode')} className="self-center rounded-2xl border border-border p-5">
        <QRCode value={url} size={QR_CODE_SIZE} color={colors.text} backgroundColor={colors.card} />
      </View>
      <View className="rounded-xl bg-background px-4 py-3">
        <Text selectable className="text-center">
          {url}
        </Text>
      </View>
      <Text variant="caption" color="textMuted" className="text-center">
        {hint}
      </Text>
    </Card>
  );
}
