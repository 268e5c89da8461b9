import { fireEventAsync, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormMoneyField } from '@/components/ui/FormMoneyField';
import { FormTextField } from '@/components/ui/FormTextField';
import { usePreferencesStore } from '@/store/preferencesStore';
import { renderComponent } from '@/test/renderComponent';

import { useZodForm } from './useZodForm';

const itemSchema = z.object({ name: z.string().trim().min(1), price: z.int() });

function ItemForm({ onSave }) {
  const { control, handleSubmit } = useZodForm(itemSchema, { name: '', price: 5000 });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <FormMoneyField control={control} name="price" label="Price" />
      <Button label="Save" onPress={handleSubmit((item) => onSave(item))} />
    </>
  );
}

it('submits the parsed values', async () => {
  const onSave = jest.fn();
  renderComponent(<ItemForm onSave={onSave} />);

  await fireEventAsync.changeText(screen.getByLabelText('Name'), ' 잡채 ');
  await fireEventAsync.changeText(screen.getByLabelText('Price'), '6,000');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSave).toHaveBeenCalledWith({ name: '잡채', price: 6000 });
});

it('shows a validation error in the current locale', async () => {
  usePreferencesStore.setState({ localeOverride: 'ko' });
  renderComponent(<ItemForm onSave={jest.fn()} />);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert')).toHaveTextContent('꼭 입력해 주세요');
});

it('leaves a cleared amount blank instead of restoring its default', async () => {
  renderComponent(<ItemForm onSave={jest.fn()} />);

  await fireEventAsync.changeText(screen.getByLabelText('Price'), '');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
});

it('does not submit the previous amount while the field holds a fraction', async () => {
  const onSave = jest.fn();
  renderComponent(<ItemForm onSave={onSave} />);

  await fireEventAsync.changeText(screen.getByLabelText('Name'), '잡채');
  await fireEventAsync.changeText(screen.getByLabelText('Price'), '1.5');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSave).not.toHaveBeenCalled();
});
