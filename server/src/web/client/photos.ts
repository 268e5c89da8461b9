import { requireElement, setText } from './dom';

/** Where <dialog> is unsupported, as before Safari 15.4, a photo opens in a new tab. */
export function enablePhotoDialog(): void {
  const dialog = document.querySelector<HTMLDialogElement>('#photo-dialog');
  if (!dialog?.showModal) return dialog?.remove();
  const image = requireElement<HTMLImageElement>('img', dialog);

  for (const link of document.querySelectorAll<HTMLAnchorElement>('[data-photo-title]')) {
    link.addEventListener('click', (event) => {
      event.preventDefault();
      image.src = link.href;
      setText(dialog.querySelector('#photo-title'), link.dataset.photoTitle ?? '');
      dialog.showModal();
    });
  }
  dialog.addEventListener('click', () => dialog.close());
  // The previous photo would otherwise stay visible while the next one loads.
  dialog.addEventListener('close', () => image.removeAttribute('src'));
}

/**
 * Browsers load lazy images up to three screens ahead, which competes with the first screen on a slow connection.
 * They do not load a hidden one, so the photos below the first screen stay hidden until the customer scrolls.
 */
export function deferOffscreenPhotos(): void {
  const images = [...document.querySelectorAll<HTMLElement>('img[loading="lazy"]')];
  const offscreenImages = images.filter((image) => image.getBoundingClientRect().top > window.innerHeight);
  const setHidden = (isHidden: boolean): void => offscreenImages.forEach((image) => (image.hidden = isHidden));

  setHidden(true);
  for (const type of ['scroll', 'resize']) window.addEventListener(type, () => setHidden(false), { once: true });
}
