import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import logoImage from '@/assets/images/logo.png';

type LogoProps = {
  size?: number;
  /** 'mark' is white on transparent, for an orange background. 'tile' is the app icon. */
  variant?: 'mark' | 'tile';
};

const TILE_MARK_RATIO = 0.625;

export function Logo({ size = 64, variant = 'tile' }: LogoProps): ReactElement {
  const markSize = variant === 'tile' ? size * TILE_MARK_RATIO : size;

  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center', variant === 'tile' && 'bg-primary')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Image source={logoImage} style={{ width: markSize, height: markSize }} />
    </View>
  );
}
