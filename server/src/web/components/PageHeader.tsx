/** @jsxRuntime automatic */
import { getPhotoUrls } from '@chanjang/core';
import type { ReactNode } from 'react';
import type { PublicStore } from '../../modules/links/queries';

const LOGO_CLASSES = 'size-12 shrink-0 rounded-2xl';

type PageHeaderProps = { store: Pick<PublicStore, 'name' | 'logoPhotoId'>; children?: ReactNode };

export function PageHeader({ store, children }: PageHeaderProps): ReactNode {
  const { thumbnailUrl } = getPhotoUrls(store.logoPhotoId);
  const initial = /[\p{L}\p{N}]/u.exec(store.name)?.[0];
  return (
    <header className="space-y-4 bg-card bg-gradient-to-b from-primary-tint to-card p-4 pt-5">
      <div className="flex items-center gap-3">
        {thumbnailUrl ? (
          <img src={thumbnailUrl} alt="" className={`${LOGO_CLASSES} bg-card ring-1 ring-text/10`} />
        ) : (
          <span
            aria-hidden
            className={`${LOGO_CLASSES} flex items-center justify-center bg-primary text-figure font-extrabold uppercase text-card`}
          >
            {initial}
          </span>
        )}
        <p className="text-title font-extrabold">{store.name}</p>
      </div>
      {children}
    </header>
  );
}
