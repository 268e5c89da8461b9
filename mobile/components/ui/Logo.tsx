import type { ReactElement } from 'react';
import { Image } from 'react-native';

import logoImage from '@/assets/images/logo.png';

type LogoProps = { size: number };

/** The white mark, for an orange background. */
export function Logo({ size }: LogoProps): ReactElement {
  return <Image aria-hidden source={logoImage} style={{ width: size, height: size }} />;
}
