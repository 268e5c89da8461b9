/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import type { LinkAddress } from '../../modules/links/linkService';
import { DetailsSection } from '../components/DetailsSection';
import { Document } from '../components/Document';
import type { FormErrors } from '../components/errorAttributes';
import { FulfilmentSection } from '../components/FulfilmentSection';
import { ItemSection } from '../components/ItemSection';
import { MenuSchedule } from '../components/MenuSchedule';
import { PageHeader } from '../components/PageHeader';
import { RunningBill } from '../components/RunningBill';
import { SubmitBar } from '../components/SubmitBar';
import { summarizeItems, type MenuView } from '../menuView';
import { serializeDisplayedMenu } from '../orderForm/displayedMenu';
import { getQtyFieldName } from '../orderForm/fieldNames';
import type { FieldErrors, OrderFormState } from '../orderForm/rejection';
import { usePage } from '../pageContext';
import { buildOrderPath } from '../urls';

type OrderPageProps = OrderFormState & { address: LinkAddress };

function toFormErrors(menu: MenuView, fieldErrors: FieldErrors): FormErrors {
  const qtyFieldNames = menu.items.map((item) => getQtyFieldName(item.id));
  const fieldNames = ['lines', ...qtyFieldNames, 'fulfilment', 'address', 'name', 'phone', 'memo'];
  return { fieldErrors, focusedField: fieldNames.find((fieldName) => fieldErrors[fieldName]) };
}

export function OrderPage({ address, menu, values, rejection }: OrderPageProps): ReactNode {
  const { locale, text } = usePage();
  const errors = toFormErrors(menu, rejection?.fieldErrors ?? {});
  // The preview of a store link stays in a pinned post long after this menu has closed.
  const preview = address.menuId
    ? { title: menu.storeName }
    : { title: `${menu.storeName} · ${menu.title}`, description: summarizeItems(menu.items) };

  return (
    <Document {...preview}>
      <PageHeader storeName={menu.storeName}>
        <div className="space-y-1">
          <h1 className="text-figure font-extrabold">{menu.title}</h1>
          <MenuSchedule menu={menu} />
        </div>
      </PageHeader>
      <main className="flex flex-1 flex-col">
        <form
          method="post"
          action={buildOrderPath(address)}
          noValidate
          data-rejected={rejection && true}
          className="flex flex-1 flex-col"
        >
          <input type="hidden" name="formId" value={values.formId} />
          <input type="hidden" name="nonce" value={values.nonce} />
          <input type="hidden" name="displayedMenu" value={serializeDisplayedMenu(menu, locale)} />
          <div className="flex flex-col gap-3 p-4">
            {menu.notice && (
              <section className="card border-primary/20 bg-primary-tint py-3">
                <h2 className="text-caption font-bold text-primary-dark">{text.menu.notice}</h2>
                <p className="whitespace-pre-line">{menu.notice}</p>
              </section>
            )}
            <ItemSection menu={menu} values={values} errors={errors} />
            <FulfilmentSection menu={menu} values={values} errors={errors} />
            <DetailsSection values={values} errors={errors} />
            <RunningBill hasDelivery={menu.isDeliveryEnabled} />
            <p className="px-1 text-caption text-text-muted">{text.form.privacyStatement}</p>
          </div>
          <SubmitBar menu={menu} values={values} rejection={rejection} />
        </form>
      </main>
    </Document>
  );
}
