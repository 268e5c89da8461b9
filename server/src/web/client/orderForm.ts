import { getErrorId } from '../orderForm/fieldNames';
import type { DisplayedMenu } from '../orderForm/displayedMenu';
import { requireElement } from './dom';
import { enableBasket, renderOrderedItems } from './itemLines';
import { restoreDetails, saveDetails } from './rememberedDetails';
import { renderRunningTotal } from './runningTotal';
import { enableStepper } from './stepper';

/** A new customer reaches the fixed submit button before seeing the rest of the form. */
function hasUnseenDetails(): boolean {
  const nameInput = document.querySelector<HTMLInputElement>('#name');
  return nameInput?.value === '' && nameInput.getBoundingClientRect().bottom > window.innerHeight;
}

function clearFieldError(field: EventTarget | null): void {
  const fieldName = field instanceof Element && field.getAttribute('name');
  if (!fieldName) return;
  document.getElementById(getErrorId(fieldName))?.remove();
  for (const control of document.getElementsByName(fieldName)) {
    control.removeAttribute('aria-invalid');
    control.removeAttribute('aria-describedby');
  }
}

export function enhanceOrderForm(form: HTMLFormElement): void {
  const menu: DisplayedMenu = JSON.parse(String(new FormData(form).get('displayedMenu')));
  const submitButton = form.querySelector('[type="submit"]');
  let hasScrolledToDetails = false;

  for (const stepper of form.querySelectorAll('.stepper')) enableStepper(stepper, requireElement('input', stepper));
  enableBasket(menu);
  renderOrderedItems(menu);
  if (form.dataset.blank) restoreDetails(form);
  renderRunningTotal(form, menu);

  form.addEventListener('input', (event) => {
    clearFieldError(event.target);
    renderRunningTotal(form, menu);
  });

  form.addEventListener('submit', (event) => {
    if (!hasScrolledToDetails && hasUnseenDetails()) {
      event.preventDefault();
      hasScrolledToDetails = true;
      document.getElementById('fulfilment-heading')?.scrollIntoView({ behavior: 'smooth' });
      return;
    }
    if (!menu.changedOrder) saveDetails(form);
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
