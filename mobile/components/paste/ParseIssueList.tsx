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
  const { t } = useTranslation('pasteOrders');

  return (
    <View className="gap-2">
      {issues.map((issue) => {
        const issueText = text.slice(issue.start, issue.end);
        const choices = issue.choices.flatMap((line) => {
          const item = menuItems.find(({ id }) => id === line.menuItemId);
          return item ? { line, label: formatItemQty(item.name, line.qty) } : [];
        });
        return (
          <View key={`${issue.reason}:${issue.start}`} className="gap-0.5">
            <Text color="warning">
              <Text variant="bodyStrong">“{issueText}”</Text> {t(`issue.reason.${issue.reason}`)}
            </Text>
            <ChipRow>
              {choices.map(({ line, label }) => (
                <Chip
                  key={`${line.menuItemId}:${line.qty}`}
                  icon={Plus}
                  label={label}
                  onPress={() => onResolve(issue, line)}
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
