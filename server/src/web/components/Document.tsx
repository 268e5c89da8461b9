/** @jsxRuntime automatic */
import { getPhotoUrls } from '@chanjang/core';
import type { ReactNode } from 'react';
import type { PublicStore } from '../../modules/links/queries';
import { usePage } from '../pageContext';
import { PageFooter } from './PageFooter';

/** `title`, `description` and photoId are also the link preview. `store` is undefined for an unknown link. */
type DocumentProps = {
  store: PublicStore | undefined;
  title: string;
  description?: string;
  photoId?: string | null;
  children: ReactNode;
};

export function Document({ store, title, description, photoId, children }: DocumentProps): ReactNode {
  const { locale, text, publicUrl, assetPath } = usePage();
  const logoUrls = getPhotoUrls(store?.logoPhotoId ?? null);
  const previewPath = getPhotoUrls(photoId ?? null).photoUrl ?? logoUrls.photoUrl ?? `${assetPath}/preview.png`;
  return (
    <html lang={locale}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="color-scheme" content="only light" />
        <title>{title}</title>
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content={store?.name ?? text.productName} />
        <meta property="og:title" content={title} />
        <meta property="og:description" content={description ?? text.previewDescription} />
        <meta property="og:image" content={publicUrl + previewPath} />
        <link rel="icon" href={logoUrls.thumbnailUrl ?? `${assetPath}/icon.png`} />
        <link rel="stylesheet" href={`${assetPath}/styles.css`} />
        <script defer blocking="render" src={`${assetPath}/script.js`} />
      </head>
      <body className="mx-auto flex min-h-dvh max-w-lg flex-col bg-background text-body text-text">
        {children}
        {store && <PageFooter store={store} />}
      </body>
    </html>
  );
}
