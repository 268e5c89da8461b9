/** @jsxRuntime automatic */
import type { App } from '../app';
import { publicIdParamsSchema, readPublicId } from '../modules/links/linkRequest';
import { getStore } from '../modules/stores/queries';
import { negotiateLocale } from '../plugins/locale';
import { PolicyPage } from './pages/PolicyPage';
import { sendPage } from './sendPage';

export function registerPolicyRoute(app: App): void {
  app.get('/policies/:id', {
    schema: { params: publicIdParamsSchema },
    async handler(request, reply) {
      const store = await getStore(app.dependencies.database, readPublicId(request));
      return sendPage(reply, negotiateLocale(request, store.locale), <PolicyPage store={store} />);
    },
  });
}
