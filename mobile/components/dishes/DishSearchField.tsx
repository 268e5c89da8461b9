import { startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui';

type DishSearchFieldProps = { onChangeQuery: (query: string) => void; className?: string };

/** A keystroke renders only this field. The list follows in a transition, which the next keystroke interrupts. */
export function DishSearchField({ onChangeQuery, className }: DishSearchFieldProps): ReactElement {
  const { t } = useTranslation('dishes');
  const [text, setText] = useState('');

  function changeText(newText: string): void {
    setText(newText);
    startTransition(() => onChangeQuery(newText));
  }

  return <SearchField label={t('search')} value={text} className={className} onChangeText={changeText} />;
}
