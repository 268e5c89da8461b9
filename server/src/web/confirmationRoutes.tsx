/** @jsxRuntime automatic */
import {
  buildConfirmationPath,
  canCustomerChangeOrder,
  DomainError,
  getOrderingState,
  type Locale,
} from '@chanjang/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../app';
import { addStorePhone } from '../modules/links/addStorePhone';
import {
  cancelLinkOrder,
  changeLinkOrder,
  loadLinkOrder,
  type StoredLinkOrder,
} from '../modules/links/customerChanges';
import { publicIdParamsSchema, readPublicId } from '../modules/links/linkRequest';
import { listPublicDishes } from '../modules/links/queries';
import type { LinkRouteOptions } from '../modules/links/routes';
import { prepareErrorResponse } from '../plugins/errorHandling';
import { negotiateLocale } from '../plugins/locale';
import { buildChangeForm } from './orderForm/changeForm';
import { parsePostedForm, toLinkOrderChange, type PostedForm } from './orderForm/formValues';
import { appendRemovedItems, buildRejectedForm, type OrderFormState } from './orderForm/rejection';
import { ChangeOrderPage } from './pages/ChangeOrderPage';
import { ConfirmationPage } from './pages/ConfirmationPage';
import { toPublicOrder } from './publicOrder';
import { sendPage } from './sendPage';

function isFormOutdated({ displayedMenu }: PostedForm, { order }: StoredLinkOrder): boolean {
  return displayedMenu.changedOrder?.editCount !== order.editEvents.length;
}

/** Returns null for the link of a menu that has closed. A store link leads on to the next menu. */
function getReorderToken({ store, menu, linkToken }: StoredLinkOrder, now: Date): string | null {
  return linkToken === store.linkToken || getOrderingState(menu, now) === 'open' ? linkToken : null;
}

export function registerConfirmationRoutes(app: App, { limitOrderRate }: LinkRouteOptions): void {
  const { database, clock } = app.dependencies;
  const schema = { params: publicIdParamsSchema };

  /** `error` is the reason why a change or cancellation failed. */
  async function sendConfirmation(request: FastifyRequest, reply: FastifyReply, error?: Error): Promise<FastifyReply> {
    const state = await loadLinkOrder(database, readPublicId(request));
    const locale = negotiateLocale(request, state.store.locale);
    const page = (
      <ConfirmationPage
        store={state.store}
        order={toPublicOrder(state.order)}
        linkToken={getReorderToken(state, clock.now())}
        canChange={canCustomerChangeOrder(state, clock.now())}
        errorMessage={error && prepareErrorResponse(error, reply, locale).message}
      />
    );
    return sendPage(reply, locale, page);
  }

  async function loadChangeForm(state: StoredLinkOrder, locale: Locale): Promise<OrderFormState> {
    return buildChangeForm({ ...state, dishes: await listPublicDishes(database, [state.menu]) }, clock.now(), locale);
  }

  async function sendRejectedChange(error: Error, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    if (request.body === undefined) throw error;
    const state = await loadLinkOrder(database, readPublicId(request));
    if (!canCustomerChangeOrder(state, clock.now())) {
      return sendConfirmation(request, reply, new DomainError('customer_change_closed'));
    }

    const postedForm = parsePostedForm(request.body);
    const { locale } = postedForm.displayedMenu;
    const { menu, values } = await loadChangeForm(state, locale);
    // An outdated form starts again from the stored order. Its own values would undo an edit that it never displayed.
    const [form, cause] = isFormOutdated(postedForm, state)
      ? [{ ...postedForm, values, displayedMenu: { ...menu, locale } }, new DomainError('order_outdated')]
      : [postedForm, addStorePhone(error, state.store.phone)];
    const errorResponse = prepareErrorResponse(cause, reply, locale);
    const formState = buildRejectedForm(form, { status: 'loaded', menu }, errorResponse, locale);
    return sendPage(reply, locale, <ChangeOrderPage order={state.order} {...formState} />);
  }

  app.get('/confirmation/:id', { schema, handler: (request, reply) => sendConfirmation(request, reply) });

  app.get('/confirmation/:id/change', {
    schema,
    async handler(request, reply) {
      const state = await loadLinkOrder(database, readPublicId(request));
      if (!canCustomerChangeOrder(state, clock.now())) {
        return sendConfirmation(request, reply, new DomainError('customer_change_closed'));
      }
      const locale = negotiateLocale(request, state.store.locale);
      const formState = await loadChangeForm(state, locale);
      return sendPage(reply, locale, <ChangeOrderPage order={state.order} {...formState} />);
    },
  });

  app.post('/confirmation/:id/change', {
    schema,
    preHandler: limitOrderRate,
    errorHandler: sendRejectedChange,
    async handler(request, reply) {
      const orderId = readPublicId(request);
      const form = parsePostedForm(request.body);
      if (!form.isQuoteRequest) {
        await changeLinkOrder(app.dependencies, orderId, toLinkOrderChange(form));
        return reply.redirect(buildConfirmationPath(orderId), 303);
      }

      const state = await loadLinkOrder(database, orderId);
      if (!canCustomerChangeOrder(state, clock.now())) throw new DomainError('customer_change_closed');
      if (isFormOutdated(form, state)) throw new DomainError('order_outdated');
      const { locale } = form.displayedMenu;
      const menu = appendRemovedItems((await loadChangeForm(state, locale)).menu, form);
      return sendPage(reply, locale, <ChangeOrderPage order={state.order} menu={menu} values={form.values} />);
    },
  });

  // A browser that restores the tab of a rejected cancellation requests its URL again.
  app.get('/confirmation/:id/cancel', {
    schema,
    handler: (request, reply) => reply.redirect(buildConfirmationPath(readPublicId(request)), 303),
  });

  app.post('/confirmation/:id/cancel', {
    schema,
    preHandler: limitOrderRate,
    errorHandler: (error, request, reply) => sendConfirmation(request, reply, error),
    async handler(request, reply) {
      const orderId = readPublicId(request);
      await cancelLinkOrder(app.dependencies, orderId);
      return reply.redirect(buildConfirmationPath(orderId), 303);
    },
  });
}
