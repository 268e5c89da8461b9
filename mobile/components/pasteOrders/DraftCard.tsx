import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactOffer } from '@/components/paste/ContactOffer';
import { ParseIssueList } from '@/components/paste/ParseIssueList';
import { Button, Card } from '@/components/ui';
import type { FindCustomer } from '@/lib/pasteOrders/draftCustomers';
import { buildIssueChanges, type CorrectionChanges } from '@/lib/pasteOrders/pasteReview';
import type { OrderEntry } from '@/lib/pasteOrders/reviewEntries';

import { DraftProblems } from './DraftProblems';
import { DraftSummary } from './DraftSummary';
import { OriginalMessage } from './OriginalMessage';
import { RequestedDayNotice } from './RequestedDayNotice';
import { SenderCandidates } from './SenderCandidates';

type DraftCardProps = {
  entry: OrderEntry;
  findCustomer: FindCustomer;
  onCorrect: (changes: CorrectionChanges) => void;
  onEdit: () => void;
};

export function DraftCard({ entry, findCustomer, onCorrect, onEdit }: DraftCardProps): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'common']);
  const { draft, form, openIssues } = entry;
  const name = draft.sender ?? t('card.noSender');

  return (
    <Card className="gap-3">
      <OriginalMessage draft={draft} issues={openIssues} />
      <DraftSummary entry={entry} isNewCustomer={form.customer !== null && !findCustomer(form.customer.id)} />
      <RequestedDayNotice entry={entry} onMove={(isMoved) => onCorrect({ isMoved, isPromoted: entry.isPromoted })} />
      {openIssues.length > 0 && (
        <ParseIssueList
          text={draft.text}
          issues={openIssues}
          menuItems={form.menu.items}
          onResolve={(issues, line) => onCorrect(buildIssueChanges(issues, line, form.values.quantities))}
        />
      )}
      {form.customer === null && (
        <SenderCandidates
          draft={draft}
          findCustomer={findCustomer}
          onChoose={(customer) => onCorrect({ input: { customer } })}
        />
      )}
      <ContactOffer key={draft.messageKey} order={form.preview} details={draft.parsedOrder} />
      <DraftProblems entry={entry} onCorrect={onCorrect} />
      <View className="flex-row gap-2">
        <Button
          label={t('card.exclude')}
          accessibilityLabel={`${t('card.exclude')}: ${name}`}
          variant="secondary"
          size="small"
          className="flex-1"
          // A promoted message returns to its own group.
          onPress={() => onCorrect(entry.isPromoted ? { isPromoted: false } : { isExcluded: true })}
        />
        <Button
          label={t('common:action.edit')}
          accessibilityLabel={`${t('common:action.edit')}: ${name}`}
          icon={Pencil}
          variant="tinted"
          size="small"
          className="flex-1"
          onPress={onEdit}
        />
      </View>
    </Card>
  );
}
