/** @jsxRuntime automatic */
import { describeError, formatBundleOffer, type Locale } from '@chanjang/core';
import type { ReactNode } from 'react';
import { groupDishes } from '../groupDishes';
import type { MenuView } from '../menuView';
import { serializeDisplayedMenu } from '../orderForm/displayedMenu';
import { getQtyFieldName, getTimeFieldName } from '../orderForm/fieldNames';
import type { FormValues } from '../orderForm/formValues';
import type { FieldErrors, OrderFormState } from '../orderForm/rejection';
import { usePage } from '../pageContext';
import { BasketSection } from './BasketSection';
import { DetailsSection } from './DetailsSection';
import type { FormErrors } from './errorAttributes';
import { FieldError } from './FieldError';
import { FulfilmentSection } from './FulfilmentSection';
import { Icon } from './Icon';
import { LineTemplate } from './LineTemplate';
import { MenuSections } from './MenuSections';
import { PhotoDialog } from './PhotoDialog';
import { SubmitBar } from './SubmitBar';

/** In page order. */
const DETAIL_FIELD_NAMES = [
  'fulfilment',
  'pickupTime',
  'region',
  'address',
  'deliveryTime',
  'name',
  'phone',
  'memo',
  'payerName',
  'cashReceiptNumber',
];

type OrderFormProps = OrderFormState & { action: string };

/** The field cannot display a time that is no longer offered, and must not fall back to "Any time" unnoticed. */
function getTimeErrors(menu: MenuView, values: FormValues, locale: Locale): FieldErrors {
  const fieldName = getTimeFieldName(values.fulfilment);
  const time = values[fieldName];
  if (time === '' || menu.offeredTimes[values.fulfilment].includes(time)) return {};
  return { [fieldName]: describeError({ code: 'time_unavailable', details: {} }, locale) };
}

function toFormErrors(menu: MenuView, fieldErrors: FieldErrors): FormErrors {
  const items = groupDishes(menu).flatMap((group) => group.entries.flat());
  const fieldNames = ['lines', ...items.map((item) => getQtyFieldName(item.id)), ...DETAIL_FIELD_NAMES];
  return { fieldErrors, focusedField: fieldNames.find((fieldName) => fieldErrors[fieldName]) };
}

/** Places an order or, with menu.changedOrder, changes one. */
export function OrderForm({ action, menu, values, rejection }: OrderFormProps): ReactNode {
  const { locale, text } = usePage();
  const errors = toFormErrors(menu, { ...getTimeErrors(menu, values, locale), ...rejection?.fieldErrors });
  const isBlank = !rejection && !menu.changedOrder;

  return (
    <main className="flex flex-1 flex-col">
      <form
        id="order-form"
        method="post"
        action={action}
        noValidate
        data-blank={isBlank || undefined}
        className="flex flex-1 flex-col gap-2"
      >
        <input type="hidden" name="formId" value={values.formId} />
        <input type="hidden" name="nonce" value={values.nonce} />
        <input type="hidden" name="displayedMenu" value={serializeDisplayedMenu(menu, locale)} />
        <div className="space-y-2 bg-card px-4 pb-4 empty:pb-0">
          {menu.notice && (
            <section className="icon-line rounded-xl bg-background p-3">
              <Icon name="notice" />
              <h2 className="sr-only">{text.menu.notice}</h2>
              <p className="whitespace-pre-line">{menu.notice}</p>
            </section>
          )}
          {menu.bundles.map((bundle, index) => (
            <p key={index} className="icon-line rounded-xl bg-success-tint p-3 font-bold text-success">
              <Icon name="tag" />
              {formatBundleOffer(bundle, menu.items, locale)}
            </p>
          ))}
          <FieldError fieldName="lines" errors={errors} />
        </div>
        <section id="ordered-items" hidden className="panel pb-2">
          <h2 className="panel-title">
            {menu.changedOrder ? text.confirmation.itemsHeading : text.menu.orderedBefore}
          </h2>
          <ul className="mt-1" />
        </section>
        <MenuSections menu={menu} values={values} errors={errors} />
        <FulfilmentSection menu={menu} values={values} errors={errors} />
        <DetailsSection menu={menu} values={values} errors={errors} />
        <BasketSection menu={menu} values={values} />
        <p className="px-4 py-2 text-caption text-text-muted">
          {text.form.privacyStatement} {text.form.policyStatement}
        </p>
        <SubmitBar action={action} menu={menu} values={values} rejection={rejection} />
      </form>
      <LineTemplate />
      <PhotoDialog />
    </main>
  );
}
