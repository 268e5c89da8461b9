import { LIMITS, toDishKey, type DishItem, type StandingLine } from '@chanjang/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field, ListGroup, ListRow, Sheet, Stepper } from '@/components/ui';
import type { StandingOrderValues } from '@/lib/standingOrder/standingOrderForm';
import { useStandingOrderText } from '@/lib/standingOrder/useStandingOrderText';

import { DishPicker } from './DishPicker';
import { StandingLineForm } from './StandingLineForm';
import { StandingLineText } from './StandingLineText';

type LinesFieldProps = { control: Control<StandingOrderValues> };

/** `line` is null until a dish is chosen. A new line has the index after the last. */
type EditedLine = { index: number; line: StandingLine | null };

export function LinesField({ control }: LinesFieldProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const { formatDishName } = useStandingOrderText();
  const { field, fieldState } = useController({ control, name: 'lines' });
  const [edited, setEdited] = useState<EditedLine | null>(null);
  const lines = field.value;

  function setLine(index: number, line: StandingLine): void {
    field.onChange([...lines.slice(0, index), line, ...lines.slice(index + 1)].filter(({ qty }) => qty > 0));
    setEdited(null);
  }

  function selectDish({ dishId, sizeLabel }: DishItem): void {
    const newLine = { dishId, sizeLabel, qty: 1, customUnitPrice: null, note: null };
    const line = lines.find((candidate) => toDishKey(candidate) === toDishKey(newLine));
    setEdited(line ? { index: lines.indexOf(line), line } : { index: lines.length, line: newLine });
  }

  return (
    <Field label={t('field.lines')} error={fieldState.error?.message}>
      <ListGroup>
        {lines.map((line, index) => (
          <View key={index} className="flex-row items-center gap-2 pr-2.5">
            <Pressable
              role="button"
              onPress={() => setEdited({ index, line })}
              className="flex-1 py-2.5 pl-4 active:opacity-50"
            >
              <StandingLineText title={formatDishName(line)} line={line} />
            </Pressable>
            <Stepper
              label={formatDishName(line)}
              value={line.qty}
              max={LIMITS.lineQty}
              onChange={(qty) => setLine(index, { ...line, qty })}
              onValuePress={() => setEdited({ index, line })}
            />
          </View>
        ))}
        <ListRow
          icon={Plus}
          label={t('line.add')}
          hasChevron={false}
          onPress={() => setEdited({ index: lines.length, line: null })}
        />
      </ListGroup>
      {edited && (
        <Sheet title={edited.line ? formatDishName(edited.line) : t('line.add')} onClose={() => setEdited(null)}>
          {edited.line ? (
            <StandingLineForm line={edited.line} onSubmit={(line) => setLine(edited.index, line)} />
          ) : (
            <DishPicker onSelect={selectDish} />
          )}
        </Sheet>
      )}
    </Field>
  );
}
