import type { Deposit, DepositSuggestion } from '@chanjang/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui';
import type { DepositActions } from '@/lib/deposit/useDepositActions';

import { SuggestionRow } from './SuggestionRow';

type SuggestionListProps = { deposit: Deposit; suggestions: DepositSuggestion[]; actions: DepositActions };

export function SuggestionList({ deposit, suggestions, actions }: SuggestionListProps): ReactElement | null {
  if (suggestions.length === 0) return null;

  return (
    <ListGroup>
      {suggestions.map((suggestion, index) => (
        <View key={index} className="px-4 py-2.5">
          <SuggestionRow deposit={deposit} suggestion={suggestion} actions={actions} />
        </View>
      ))}
    </ListGroup>
  );
}
