import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateScreen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { generateId } from '@/lib/id/generateIds';
import { proposeItems, type ItemProposal } from '@/lib/menu/itemProposals';
import { getMenuEditorRoute } from '@/lib/menu/navigation';

import { PostReviewStep } from './PostReviewStep';
import { PostTextStep } from './PostTextStep';

export function PastePostScreen(): ReactElement {
  const { t } = useTranslation('menu');
  const { isOwner } = useMembership();
  const date = useDateParam();
  const { day, error, refetch } = useDay(date);
  const [text, setText] = useState('');
  const [proposals, setProposals] = useState<ItemProposal[] | null>(null);
  const { skipPrompt } = useDiscardPrompt(text !== '');
  const editorHref = getMenuEditorRoute(date);

  function returnToEditor(): void {
    skipPrompt();
    router.dismissTo(editorHref);
  }

  if (!isOwner) return <Redirect href={editorHref} />;
  if (!day) return <LoadStateScreen title={t('post.action')} error={error} onRetry={refetch} />;
  if (!proposals) {
    return (
      <PostTextStep
        date={date}
        text={text}
        onChangeText={setText}
        onParsed={(items) => setProposals(proposeItems(items, generateId))}
      />
    );
  }
  return (
    <PostReviewStep
      day={day}
      initialProposals={proposals}
      onEditText={() => setProposals(null)}
      onSaved={returnToEditor}
    />
  );
}
