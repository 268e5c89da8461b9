import type { DisplayedMenu } from '../orderForm/displayedMenu';
import { restoreDetails, saveDetails } from './rememberedDetails';
import { renderRunningTotal } from './runningTotal';
import { enableStepper } from './stepper';

export function enhanceOrderForm(form: HTMLFormElement): void {
  const menu: DisplayedMenu = JSON.parse(String(new FormData(form).get('displayedMenu')));
  const submitButton = form.querySelector('[type="submit"]');

  if (!form.dataset.rejected) restoreDetails(form);
  form.querySelectorAll<HTMLElement>('[data-max-qty]').forEach(enableStepper);
  renderRunningTotal(form, menu);

  form.addEventListener('input', () => renderRunningTotal(form, menu));
  form.addEventListener('submit', () => {
    saveDetails(form);
    submitButton?.setAttribute('aria-busy', 'true');
  });

  // With remembered details, Enter after the first quantity would place an unfinished order.
  form.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || !(event.target instanceof HTMLInputElement)) return;
    event.preventDefault();
    event.target.blur();
  });

  // After Back, the browser restores the fields without an input event.
  window.addEventListener('pageshow', () => {
    renderRunningTotal(form, menu);
    submitButton?.removeAttribute('aria-busy');
  });
}
