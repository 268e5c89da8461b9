import { clsx } from 'clsx';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

type SearchFieldProps = InputProps & {
  /** Read by screen readers, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
};

export function SearchField({ label, value, onChangeText, className, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <View className={clsx('flex-row items-center rounded-xl border border-border-strong bg-card', className)}>
      <View className="-mr-1.5 pl-3.5">
        <Icon icon={Search} size={18} />
      </View>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          color="placeholder"
          label={t('clearField', { label })}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
