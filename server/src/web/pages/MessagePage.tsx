/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import type { PublicStore } from '../../modules/links/queries';
import { CallButton } from '../components/CallButton';
import { Document } from '../components/Document';
import { Icon, type IconName } from '../components/Icon';
import { PageHeader } from '../components/PageHeader';
import { RecentOrders } from '../components/RecentOrders';
import { usePage } from '../pageContext';

type MessagePageProps = {
  icon: IconName;
  title: string;
  body: string;
  store?: PublicStore;
  menuTitle?: string;
  reloadPath?: string;
};

/** The link preview omits the message, because a chat service keeps it after the state has changed. */
export function MessagePage({ icon, title, body, store, menuTitle, reloadPath }: MessagePageProps): ReactNode {
  const { text } = usePage();
  const storeName = store?.name ?? text.productName;
  return (
    <Document store={store} title={menuTitle ? `${storeName} · ${menuTitle}` : storeName}>
      <PageHeader store={store ?? { name: storeName, logoPhotoId: null }}>
        {store && <RecentOrders storeId={store.id} />}
      </PageHeader>
      <main className="flex flex-1 flex-col gap-2 bg-card p-4">
        <div className="flex flex-1 flex-col items-center justify-center gap-2 px-4 py-8 text-center">
          <div className="mb-2 rounded-3xl bg-primary-tint p-5 text-primary-dark">
            <Icon name={icon} size={36} />
          </div>
          {menuTitle && <p className="font-bold text-primary-dark">{menuTitle}</p>}
          <h1 className="text-balance text-figure font-extrabold">{title}</h1>
          <p className="whitespace-pre-line text-balance text-text-muted">{body}</p>
        </div>
        {reloadPath && (
          <a href={reloadPath} className="button button-primary">
            {text.messages.reload}
          </a>
        )}
        <CallButton phone={store?.phone ?? null} />
      </main>
    </Document>
  );
}
