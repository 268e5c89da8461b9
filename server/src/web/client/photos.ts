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
  const thumbnails = [...document.querySelectorAll('.thumbnail')];

  function hideOffscreenPhotos(): void {
    const maxTop = window.scrollY === 0 ? requireElement('#submit-bar').getBoundingClientRect().top : Infinity;
    const offscreenThumbnails = new Set(thumbnails.filter((element) => element.getBoundingClientRect().top > maxTop));
    for (const thumbnail of thumbnails) requireElement('img', thumbnail).hidden = offscreenThumbnails.has(thumbnail);
    if (offscreenThumbnails.size > 0) window.addEventListener('scroll', hideOffscreenPhotos, { once: true });
  }

  hideOffscreenPhotos();
  window.addEventListener('resize', hideOffscreenPhotos);
}
