import type { MenuItem, OrderIssue, OrderIssueReason, ParsedLine } from '@chanjang/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, Text } from '@/components/ui';

import { IssueChoices } from './IssueChoices';

type ParseIssueListProps = {
  /** The text that was parsed. */
  text: string;
  /** The unresolved issues. */
  issues: OrderIssue[];
  menuItems: MenuItem[];
  /** `line` is the chosen line, or null when `issues` are closed without adding one. */
  onResolve: (issues: OrderIssue[], line: ParsedLine | null) => void;
};

/** Offers the choices of each issue that has some. One tap accepts the reading behind all the others. */
export function ParseIssueList({ text, issues, menuItems, onResolve }: ParseIssueListProps): ReactElement {
  const { t } = useTranslation('pasteOrders');
  const getIssueText = ({ start, end }: OrderIssue): string => text.slice(start, end).trim();
  const choiceIssues = issues.filter(({ choices }) => choices.length > 0);
  const wordingIssues = issues.filter(({ choices }) => choices.length === 0);
  const wordingReasons = [...new Set(wordingIssues.map(({ reason }) => reason))];

  function renderReason(reason: OrderIssueReason, quotedIssues: OrderIssue[]): ReactElement {
    const quotes = quotedIssues.filter((issue) => issue.reason === reason).map((issue) => `“${getIssueText(issue)}”`);
    return (
      <Text key={reason} color="warning">
        <Text variant="bodyStrong">{quotes.join(' ')}</Text> {t(`issue.reason.${reason}`)}
      </Text>
    );
  }

  return (
    <View className="gap-2">
      {choiceIssues.map((issue) => (
        <View key={`${issue.reason}:${issue.start}:${text}`} className="gap-0.5">
          {renderReason(issue.reason, [issue])}
          <IssueChoices
            issue={issue}
            issueText={getIssueText(issue)}
            menuItems={menuItems}
            onResolve={(line) => onResolve([issue], line)}
          />
        </View>
      ))}
      {wordingIssues.length > 0 && (
        <View className="gap-0.5">
          {wordingReasons.map((reason) => renderReason(reason, wordingIssues))}
          <ChipRow>
            <Chip icon={Check} label={t('issue.accept')} onPress={() => onResolve(wordingIssues, null)} />
          </ChipRow>
        </View>
      )}
    </View>
  );
}
