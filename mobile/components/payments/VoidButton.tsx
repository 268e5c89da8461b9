import type { Authorship } from '@chanjang/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useCanVoid, useVoidEntry, type VoidInput } from '@/lib/payment/voidHooks';

type VoidButtonProps = { input: VoidInput; entryLabel: string; entryAuthorship: Authorship; className?: string };

/** Renders nothing for an entry that the member may not void. */
export function VoidButton({ input, entryLabel, entryAuthorship, className }: VoidButtonProps): ReactElement | null {
  const { t } = useTranslation('payments');
  const voidEntry = useVoidEntry();
  const guardDoubleTap = useDoubleTapGuard();
  if (!useCanVoid(entryAuthorship)) return null;

  return (
    <Pressable
      role="button"
      aria-label={t('void.label', { entry: entryLabel })}
      className={clsx('min-h-11 min-w-11 items-end justify-center active:opacity-50', className)}
      onPress={() => guardDoubleTap(() => voidEntry(input, entryLabel))}
    >
      <Text variant="label" color="primaryDark">
        {t('void.action')}
      </Text>
    </Pressable>
  );
}
