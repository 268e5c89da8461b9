import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge, ListRow } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { more } from '@/locales/en';

type LinkRowProps = { name: keyof typeof more.link; href: Href; icon: LucideIcon; tone?: Tone; badgeCount?: number };

export function LinkRow({ name, href, icon, tone, badgeCount = 0 }: LinkRowProps): ReactElement {
  const { t } = useTranslation('more');

  return (
    <ListRow
      icon={icon}
      tone={tone}
      label={t(`link.${name}.label`)}
      hint={t(`link.${name}.hint`)}
      trailing={<CountBadge count={badgeCount} />}
      onPress={() => router.navigate(href)}
    />
  );
}
