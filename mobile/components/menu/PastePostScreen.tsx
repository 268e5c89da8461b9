import type { ParsedMenuPost } from '@chanjang/core';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateScreen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { getMenuEditorRoute } from '@/lib/menu/navigation';

import { PostReviewStep } from './PostReviewStep';
import { PostTextStep } from './PostTextStep';

export function PastePostScreen(): ReactElement {
  const { t } = useTranslation('menu');
  const { isOwner } = useMembership();
  const date = useDateParam();
  const { day, error, refetch } = useDay(date);
  const [text, setText] = useState('');
  const [post, setPost] = useState<ParsedMenuPost | null>(null);
  const { skipPrompt } = useDiscardPrompt(text !== '');
  const editorHref = getMenuEditorRoute(date);

  function returnToEditor(): void {
    skipPrompt();
    router.dismissTo(editorHref);
  }

  if (!isOwner) return <Redirect href={editorHref} />;
  if (!day) return <LoadStateScreen title={t('post.action')} error={error} onRetry={refetch} />;
  if (!post) {
    return <PostTextStep date={date} text={text} onChangeText={setText} onParsed={setPost} />;
  }
  return <PostReviewStep day={day} post={post} onEditText={() => setPost(null)} onSaved={returnToEditor} />;
}
