import { formatPhone, type ImportAnswer, type ImportQuestion } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, Text } from '@/components/ui';
import { joinDetails } from '@/lib/text/joinDetails';

import { ImportRowCard } from './ImportRowCard';

type ImportQuestionCardProps = { question: ImportQuestion; onAnswer: (answer: ImportAnswer) => void };

function getCustomerId(answer: ImportAnswer): string | null {
  return answer.action === 'create' ? null : answer.customerId;
}

export function ImportQuestionCard({ question, onAnswer }: ImportQuestionCardProps): ReactElement {
  const { t } = useTranslation('customers');
  const { code, message, candidates, answer: selectedAnswer, ...row } = question;
  const { rowNumber } = row;
  const isDeleted = code === 'deleted_customer';

  function renderChoice(label: string, answer: ImportAnswer): ReactElement {
    const isSelected =
      selectedAnswer?.action === answer.action && getCustomerId(selectedAnswer) === getCustomerId(answer);
    return <Chip key={label} role="radio" label={label} isSelected={isSelected} onPress={() => onAnswer(answer)} />;
  }

  function renderCandidate({
    id: customerId,
    name,
    phone,
    address,
  }: ImportQuestion['candidates'][number]): ReactElement {
    return (
      <View key={customerId} className="rounded-xl bg-background px-3 pb-1.5 pt-2.5">
        <Text variant="bodyStrong">{t('import.candidate', { name })}</Text>
        <Text color="textMuted">{joinDetails([phone ? formatPhone(phone) : t('noPhone'), address])}</Text>
        <ChipRow>
          {renderChoice(t('import.answer.keep'), { rowNumber, action: 'keep', customerId })}
          {renderChoice(t('import.answer.update'), { rowNumber, action: 'update', customerId })}
        </ChipRow>
      </View>
    );
  }

  return (
    <ImportRowCard row={row}>
      <View role="radiogroup" aria-label={message} className="gap-2 pt-2">
        <Text variant="label" color="warning">
          {message}
        </Text>
        {!isDeleted && candidates.map(renderCandidate)}
        <ChipRow>
          {isDeleted &&
            candidates.map(({ id }) =>
              renderChoice(t('import.answer.skip'), { rowNumber, action: 'keep', customerId: id }),
            )}
          {code !== 'different_values' && renderChoice(t('import.answer.create'), { rowNumber, action: 'create' })}
        </ChipRow>
      </View>
    </ImportRowCard>
  );
}
