import { formatItemQty, type MenuItem, type OrderIssue, type ParsedLine } from '@chanjang/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, Text } from '@/components/ui';

type ParseIssueListProps = {
  /** The text that was parsed. */
  text: string;
  /** The unresolved issues. */
  issues: OrderIssue[];
  menuItems: Pick<MenuItem, 'id' | 'name'>[];
  /** `line` is the chosen candidate with the likely quantity, or null when the issue is dismissed. */
  onResolve: (issue: OrderIssue, line: ParsedLine | null) => void;
};

/** Explains each issue of a parsed message, and offers its candidates as chips. */
export function ParseIssueList({ text, issues, menuItems, onResolve }: ParseIssueListProps): ReactElement {
  const { t } = useTranslation('orderForm');

  return (
    <View className="gap-2">
      {issues.map((issue) => {
        const issueText = text.slice(issue.start, issue.end);
        const qty = issue.qty ?? 1;
        const candidates = issue.candidateItemIds.flatMap((itemId) => menuItems.find(({ id }) => id === itemId) ?? []);
        return (
          <View key={`${issue.reason}:${issue.start}`} className="gap-0.5">
            <Text color="warning">
              <Text variant="bodyStrong">“{issueText}”</Text> {t(`issue.reason.${issue.reason}`)}
            </Text>
            <ChipRow>
              {candidates.map(({ id, name }) => (
                <Chip
                  key={id}
                  icon={Plus}
                  label={formatItemQty(name, qty)}
                  onPress={() => onResolve(issue, { menuItemId: id, qty })}
                />
              ))}
              <Chip
                label={t('issue.dismiss')}
                accessibilityLabel={t('issue.dismissText', { text: issueText })}
                onPress={() => onResolve(issue, null)}
              />
            </ChipRow>
          </View>
        );
      })}
    </View>
  );
}
