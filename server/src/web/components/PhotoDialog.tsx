/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { Icon } from './Icon';

/** The script fills in the photo and its caption. */
export function PhotoDialog(): ReactNode {
  const { text } = usePage();
  return (
    <dialog
      id="photo-dialog"
      aria-labelledby="photo-title"
      className="w-[30rem] overflow-hidden rounded-2xl bg-card text-text backdrop:bg-text/70"
    >
      <img alt="" className="aspect-square max-h-[70vh] w-full bg-background object-contain" />
      <div className="flex items-center justify-between py-1.5 pl-4 pr-1.5">
        <p id="photo-title" className="heading" />
        <button
          type="button"
          aria-label={text.menu.close}
          className="flex size-11 items-center justify-center rounded-xl"
        >
          <Icon name="cross" />
        </button>
      </div>
    </dialog>
  );
}
