import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import { useServices } from '@/lib/services/ServicesProvider';

type PhotoProps = {
  /** Relative to the server. */
  url: string;
  size: number;
  /** Without it, screen readers skip the photo. */
  label?: string;
};

export function Photo({ url, size, label }: PhotoProps): ReactElement {
  const { apiUrl } = useServices();
  return (
    <Image
      source={apiUrl + url}
      recyclingKey={url}
      accessible={label !== undefined}
      accessibilityLabel={label}
      style={{ width: size, height: size, borderRadius: 12, backgroundColor: colors.background }}
    />
  );
}
