/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

/** `title` and `description` are also the link preview. */
type DocumentProps = { title: string; description?: string; children: ReactNode };

export function Document({ title, description, children }: DocumentProps): ReactNode {
  const { locale, text, publicUrl, assetPath } = usePage();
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
        <meta property="og:site_name" content={text.productName} />
        <meta property="og:title" content={title} />
        <meta property="og:description" content={description ?? text.previewDescription} />
        <meta property="og:image" content={`${publicUrl}${assetPath}/preview.png`} />
        <meta property="og:image:width" content="800" />
        <meta property="og:image:height" content="400" />
        <link rel="icon" href={`${assetPath}/icon.png`} />
        <link rel="stylesheet" href={`${assetPath}/styles.css`} />
        <script defer blocking="render" src={`${assetPath}/script.js`} />
      </head>
      <body className="mx-auto flex min-h-dvh max-w-lg flex-col bg-background text-body text-text">{children}</body>
    </html>
  );
}
