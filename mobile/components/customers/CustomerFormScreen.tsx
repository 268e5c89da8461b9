import { buildUpdateCustomerMutation, describeError, findRegion, listPhones, type Customer } from '@chanjang/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionLink, Button, Card, ErrorNotice, FormSelect, FormTextField, Screen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import {
  buildCustomerFormSchema,
  buildUpdateRequest,
  getDefaultValues,
  type CustomerFormValues,
} from '@/lib/customer/customerForm';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { getCustomerRoute } from '@/lib/customer/navigation';
import { useRegionOptions } from '@/lib/customer/useRegionOptions';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { generateId } from '@/lib/id/generateIds';

/** Without `customer`, the form creates one. */
type CustomerFormScreenProps = { customer?: Customer };

export function CustomerFormScreen({ customer }: CustomerFormScreenProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const locale = useLocale();
  const { store } = useMembership();
  const { customers } = useCustomerDirectory();
  const regionOptions = useRegionOptions(customers);
  const [initialCustomer] = useState(customer);
  const { control, handleSubmit, setError, formState } = useZodForm(
    buildCustomerFormSchema(initialCustomer),
    getDefaultValues(initialCustomer, store.regions),
  );
  const addressRegion = findRegion(useWatch({ control, name: 'address' }) ?? null, store.regions);
  const [isAddingPhone, setIsAddingPhone] = useState(false);
  const hasOtherPhonesField = isAddingPhone || Boolean(initialCustomer?.otherPhones.length);
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const { skipPrompt } = useDiscardPrompt(formState.isDirty);

  function closeForm(customerId: string): void {
    skipPrompt();
    if (initialCustomer) router.back();
    else router.replace(getCustomerRoute(customerId));
  }

  async function saveCustomer(values: CustomerFormValues): Promise<void> {
    const id = initialCustomer?.id ?? generateId();
    const { otherPhones, ...profile } = values;
    const phonesByField = [
      ['phone', listPhones(profile)],
      ['otherPhones', otherPhones],
    ] as const;
    for (const [field, phones] of phonesByField) {
      const owner = customers.find(
        (other) => other.id !== id && listPhones(other).some((phone) => phones.includes(phone)),
      );
      if (!owner) continue;
      setError(field, { message: describeError({ code: 'phone_in_use', details: { name: owner.name } }, locale) });
      return;
    }

    await submitMutation(
      initialCustomer
        ? buildUpdateCustomerMutation(initialCustomer, buildUpdateRequest(initialCustomer, values, store.regions))
        : { type: 'createCustomer', body: { ...profile, id } },
      { successMessage: t('common:result.saved'), onSaved: () => closeForm(id) },
    );
  }

  return (
    <Screen
      title={t(customer ? 'edit' : 'add')}
      footer={
        <>
          <ErrorNotice error={submitError} />
          <Button label={t('common:action.save')} isLoading={isSubmitting} onPress={handleSubmit(saveCustomer)} />
        </>
      }
    >
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="name"
          label={t('field.name')}
          autoFocus={!customer}
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('field.phone')}
          inputMode="tel"
          autoComplete="off"
          isOptional
        />
        {hasOtherPhonesField && (
          <FormTextField
            control={control}
            name="otherPhones"
            label={t('field.otherPhones')}
            hint={t('form.otherPhonesHint')}
            keyboardType="numbers-and-punctuation"
            autoFocus={isAddingPhone}
            autoComplete="off"
            isOptional
          />
        )}
        {customer && !hasOtherPhonesField && (
          <ActionLink
            action={{ label: t('form.addPhone'), icon: Plus, onPress: () => setIsAddingPhone(true) }}
            className="-my-3 self-start"
          />
        )}
        <FormTextField control={control} name="address" label={t('field.address')} autoComplete="off" isOptional />
        <FormSelect
          control={control}
          name="region"
          label={t('field.region')}
          options={[
            { value: null, label: t('form.regionFromAddress', { region: addressRegion ?? t('common:none') }) },
            ...regionOptions,
          ]}
        />
      </Card>
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="aliases"
          label={t('field.aliases')}
          hint={t('form.aliasesHint')}
          autoCorrect={false}
          isOptional
        />
        <FormTextField
          control={control}
          name="note"
          label={t('field.note')}
          placeholder={t('form.notePlaceholder')}
          multiline
          isOptional
        />
      </Card>
    </Screen>
  );
}
