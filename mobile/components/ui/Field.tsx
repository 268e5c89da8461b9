import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** Screen readers still read a hidden label. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  className?: string;
};

/** Puts a label above a control, and a hint or an error below it. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <View className="flex-row items-center gap-1.5">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="textMuted">
              {t('optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
