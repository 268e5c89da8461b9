import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo, Text } from '@/components/ui';
import { colors } from '@/constants/colors';
import { GUTTER } from '@/constants/layout';

/** Space in dp between the focused input and the keyboard, enough for the field's error and the submit button. */
const KEYBOARD_MARGIN = 128;

type AuthScreenProps = { title: string; message: string; children: ReactNode };

/** The frame of the screens that precede membership: the brand header and a panel for a form. */
export function AuthScreen({ title, message, children }: AuthScreenProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[colors.primaryDark, colors.primary, colors.primaryLight]}
      locations={[0.1, 0.4, 1]}
      style={{ flex: 1, paddingTop: insets.top }}
    >
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="items-center gap-1 px-6 py-8">
          <Logo size={56} />
          <Text variant="display" color="white">
            {t('common:appName')}
          </Text>
          <Text variant="bodyStrong" color="white" className="text-center">
            {t('tagline')}
          </Text>
        </View>
        <View
          className="grow gap-4 rounded-t-[40px] bg-card px-6 pt-8"
          style={{ paddingBottom: insets.bottom + GUTTER }}
        >
          <View className="gap-1.5">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}
