/** @jsxRuntime automatic */
import { randomUUID } from 'node:crypto';
import { buildConfirmationPath, DomainError, idSchema, type Locale } from '@chanjang/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../app';
import { addStorePhone } from '../modules/links/addStorePhone';
import { batchByKey } from '../modules/links/batchByKey';
import { linkParamsSchema, readLinkToken } from '../modules/links/linkRequest';
import { requireSingleMenu, type LinkAddress } from '../modules/links/linkService';
import { findLinkStore } from '../modules/links/queries';
import type { LinkRouteOptions } from '../modules/links/routes';
import { getClientAddress } from '../plugins/clientAddress';
import { prepareErrorResponse } from '../plugins/errorHandling';
import { negotiateLocale } from '../plugins/locale';
import { toMenuView, type MenuView } from './menuView';
import { createFormValues, parsePostedForm, type PostedForm } from './orderForm/formValues';
import { placeFormOrder } from './orderForm/placeFormOrder';
import { appendRemovedItems, buildRejectedForm, type CurrentMenu } from './orderForm/rejection';
import { LinkPage } from './pages/LinkPage';
import { OrderPage } from './pages/OrderPage';
import { renderPage, sendHtml, sendPage } from './sendPage';

/** A parameter that was damaged in copying is ignored. */
const orderQuerySchema = z.object({
  menu: idSchema.optional().catch(undefined),
  nonce: z.string().max(10).optional().catch(undefined),
});

function readLinkAddress(request: FastifyRequest): LinkAddress {
  return { token: readLinkToken(request), menuId: orderQuerySchema.parse(request.query).menu };
}

export function registerOrderPageRoutes(app: App, { linkService, limitOrderRate }: LinkRouteOptions): void {
  const { database, clock } = app.dependencies;

  async function loadMenuView(address: LinkAddress, locale: Locale): Promise<MenuView> {
    const { store, menus, dishes } = await linkService.getPageTarget(address);
    return toMenuView({ store, menu: requireSingleMenu(menus), dishes }, clock.now(), locale);
  }

  /** Throws 'not_found' for a token that was never issued. */
  async function loadCurrentMenu(address: LinkAddress, locale: Locale): Promise<CurrentMenu> {
    try {
      return { status: 'loaded', menu: await loadMenuView(address, locale) };
    } catch (error) {
      if (!(error instanceof DomainError)) return { status: 'database_unavailable' };
      const store = error.code === 'not_found' ? await findLinkStore(database, address.token) : undefined;
      if (!store) throw error;
      return { status: 'link_revoked', store };
    }
  }

  /** An unknown link or an unreadable body throws again here, and gets the error page. */
  async function sendRejectedForm(error: Error, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    if (request.body === undefined) throw error;
    const address = readLinkAddress(request);
    const form = parsePostedForm(request.body);
    const { locale } = form.displayedMenu;
    const currentMenu = await loadCurrentMenu(address, locale);
    const storePhone = currentMenu.status === 'loaded' ? currentMenu.menu.store.phone : null;
    const errorResponse = prepareErrorResponse(addStorePhone(error, storePhone), reply, locale);
    const state = buildRejectedForm(form, currentMenu, errorResponse, locale);
    return sendPage(reply, locale, <OrderPage address={address} {...state} />);
  }

  async function sendQuotedForm(address: LinkAddress, form: PostedForm, reply: FastifyReply): Promise<FastifyReply> {
    const { locale } = form.displayedMenu;
    const menu = await loadMenuView(address, locale);
    if (!menu.isOpen) throw new DomainError('ordering_closed');
    return sendPage(
      reply,
      locale,
      <OrderPage address={address} menu={appendRemovedItems(menu, form)} values={form.values} />,
    );
  }

  /** Concurrent requests for one page share its rendering. Each gets its own formId, which can replay an order. */
  const renderLinkPage = batchByKey<FastifyRequest, string>(async (_pageKey, requests) => {
    const [request] = requests;
    if (!request) return [];
    const address = readLinkAddress(request);
    const { store, menus, dishes } = await linkService.getPageTarget(address);
    const locale = negotiateLocale(request, store.locale);
    const menuViews = menus.map((menu) => toMenuView({ store, menu, dishes }, clock.now(), locale));
    const values = createFormValues(orderQuerySchema.parse(request.query).nonce);
    const page = <LinkPage token={address.token} store={store} menus={menuViews} values={values} />;
    const html = await renderPage(request, locale, page);
    return requests.map(() => html.replace(values.formId, randomUUID()));
  }, Infinity);

  app.get('/order/:token', {
    schema: { params: linkParamsSchema, querystring: orderQuerySchema },
    async handler(request, reply) {
      const pageKey = `${request.url} ${request.headers['accept-language']}`;
      return sendHtml(reply, await renderLinkPage(pageKey, request));
    },
  });

  app.post('/order/:token', {
    schema: { params: linkParamsSchema },
    // Runs after the body has been parsed, so that a 429 keeps what was typed.
    preHandler: limitOrderRate,
    errorHandler: sendRejectedForm,
    async handler(request, reply) {
      const address = readLinkAddress(request);
      const form = parsePostedForm(request.body);
      if (form.isQuoteRequest) return sendQuotedForm(address, form, reply);
      const order = await placeFormOrder({ database, clock, linkService }, address, form, getClientAddress(request));
      return reply.redirect(buildConfirmationPath(order.id), 303);
    },
  });

  // A link with further path segments is an unknown link, not an unknown API route.
  app.get('/order/*', () => {
    throw new DomainError('not_found');
  });
}
