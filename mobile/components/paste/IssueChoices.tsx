import { formatItemQty, type MenuItem, type OrderIssue, type ParsedLine } from '@chanjang/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, Chip, ChipRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDispatchMutation } from '@/lib/sync/hooks';

type IssueChoicesProps = {
  issue: OrderIssue;
  issueText: string;
  menuItems: MenuItem[];
  /** `line` is null when the issue is closed without adding one. */
  onResolve: (line: ParsedLine | null) => void;
};

/** The owner can have the answer stored as an alias of the chosen dish. */
export function IssueChoices({ issue, issueText, menuItems, onResolve }: IssueChoicesProps): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'dishes']);
  const { isOwner } = useMembership();
  const dispatchMutation = useDispatchMutation();
  const [isAliasRequested, setIsAliasRequested] = useState(false);
  const { choices, aliasCandidate } = issue;
  const findItem = (line: ParsedLine): MenuItem | undefined => menuItems.find(({ id }) => id === line.menuItemId);

  function chooseLine(line: ParsedLine): void {
    const item = findItem(line);
    onResolve(line);
    if (isAliasRequested && item?.dishId) {
      dispatchMutation({
        type: 'updateDish',
        dishId: item.dishId,
        dishName: item.name,
        body: { addedAlias: aliasCandidate },
      });
    }
  }

  return (
    <>
      {isOwner && aliasCandidate !== undefined && (
        <Checkbox
          label={t('dishes:rememberAlias', { alias: aliasCandidate })}
          value={isAliasRequested}
          onChange={setIsAliasRequested}
        />
      )}
      <ChipRow>
        {choices.map((line) => (
          <Chip
            key={`${line.menuItemId}:${line.qty}`}
            icon={Plus}
            label={formatItemQty(findItem(line)?.name ?? '', line.qty)}
            onPress={() => chooseLine(line)}
          />
        ))}
        <Chip
          label={t('issue.dismiss')}
          accessibilityLabel={t('issue.dismissText', { text: issueText })}
          onPress={() => onResolve(null)}
        />
      </ChipRow>
    </>
  );
}
