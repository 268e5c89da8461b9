import { formatNumber, LIMITS, parseMenuPost, type ParsedMenuPost } from '@chanjang/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Notice, Screen, TextField } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { readClipboard } from '@/lib/services/readClipboard';

type PostTextStepProps = {
  date: string;
  text: string;
  onChangeText: (text: string) => void;
  onParsed: (post: ParsedMenuPost) => void;
};

export function PostTextStep({ date, text, onChangeText, onParsed }: PostTextStepProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { formatBusinessDate } = useFormatters();
  const [error, setError] = useState<string>();
  const hasText = text.trim() !== '';

  /** Returns false, and leaves the field as it is, when newText exceeds the limit. */
  function updateText(newText: string): boolean {
    const isWithinLimit = newText.length <= LIMITS.pastedThreadLength;
    setError(isWithinLimit ? undefined : t('post.error.tooLong', { max: formatNumber(LIMITS.pastedThreadLength) }));
    if (isWithinLimit) onChangeText(newText);
    return isWithinLimit;
  }

  function findItems(post: string): void {
    const parsedPost = parseMenuPost(post);
    const { items } = parsedPost;
    if (items.length === 0) setError(t('post.error.noItems'));
    else if (items.length > LIMITS.itemsPerMenu) setError(t('post.error.tooManyItems', { max: LIMITS.itemsPerMenu }));
    else onParsed(parsedPost);
  }

  async function pastePost(): Promise<void> {
    const post = await readClipboard();
    if (post.trim() === '') setError(t('post.error.emptyClipboard'));
    else if (updateText(post)) findItems(post);
  }

  return (
    <Screen
      title={t('post.action')}
      subtitle={formatBusinessDate(date)}
      footer={
        <View className="flex-row gap-2">
          <Button
            label={t('common:action.paste')}
            icon={ClipboardPaste}
            variant={hasText ? 'secondary' : 'primary'}
            className="flex-1"
            onPress={pastePost}
          />
          {hasText && <Button label={t('post.findItems')} className="flex-1" onPress={() => findItems(text)} />}
        </View>
      }
    >
      <Notice message={t('post.explanation')} />
      <Card>
        <TextField
          label={t('post.label')}
          placeholder={t('post.placeholder')}
          value={text}
          onChangeText={updateText}
          error={error}
          autoCorrect={false}
          multiline
        />
      </Card>
    </Screen>
  );
}
