import { getErrorId } from '../orderForm/fieldNames';
import type { DisplayedMenu } from '../orderForm/displayedMenu';
import { restoreDetails, saveDetails } from './rememberedDetails';
import { renderRunningTotal } from './runningTotal';
import { enableStepper } from './stepper';

/** A new customer reaches the fixed submit button before seeing the rest of the form. */
function hasUnseenDetails(): boolean {
  const nameInput = document.querySelector<HTMLInputElement>('#name');
  return nameInput?.value === '' && nameInput.getBoundingClientRect().bottom > window.innerHeight;
}

function clearFieldError(field: EventTarget | null): void {
  if (!(field instanceof HTMLInputElement || field instanceof HTMLTextAreaElement)) return;
  document.getElementById(getErrorId(field.name))?.remove();
  for (const control of document.getElementsByName(field.name)) {
    control.removeAttribute('aria-invalid');
    control.removeAttribute('aria-describedby');
  }
}

function renderForm(form: HTMLFormElement, menu: DisplayedMenu): void {
  form.dataset.fulfilment = String(new FormData(form).get('fulfilment'));
  renderRunningTotal(form, menu);
}

export function enhanceOrderForm(form: HTMLFormElement): void {
  const menu: DisplayedMenu = JSON.parse(String(new FormData(form).get('displayedMenu')));
  const submitButton = form.querySelector('[type="submit"]');
  let hasScrolledToDetails = false;

  if (!form.dataset.rejected) restoreDetails(form);
  form.querySelectorAll<HTMLElement>('[data-max-qty]').forEach(enableStepper);
  renderForm(form, menu);

  form.addEventListener('input', (event) => {
    clearFieldError(event.target);
    renderForm(form, menu);
  });

  form.addEventListener('submit', (event) => {
    if (!hasScrolledToDetails && hasUnseenDetails()) {
      event.preventDefault();
      hasScrolledToDetails = true;
      document.getElementById('fulfilment-heading')?.scrollIntoView({ behavior: 'smooth' });
      return;
    }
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
    renderForm(form, menu);
    submitButton?.removeAttribute('aria-busy');
  });
}
