/** @jsxRuntime automatic */
import { getPhotoUrls } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

type DishPhotoProps = { photoId: string; name: string; isSoldOut: boolean };

/** The script shows the large photo in PhotoDialog. Without it, the link opens a new tab and the form stays as it is. */
export function DishPhoto({ photoId, name, isSoldOut }: DishPhotoProps): ReactNode {
  const { text } = usePage();
  const { photoUrl, thumbnailUrl } = getPhotoUrls(photoId);
  return (
    <a
      href={photoUrl ?? undefined}
      target="_blank"
      aria-label={text.menu.getPhotoLabel(name)}
      data-photo-title={name}
      className={isSoldOut ? 'thumbnail opacity-50 grayscale' : 'thumbnail'}
    >
      <img src={thumbnailUrl ?? undefined} alt="" loading="lazy" className="size-full" />
    </a>
  );
}
