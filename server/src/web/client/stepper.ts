import { parseTypedQty } from '@chanjang/core';

export function readQty(input: HTMLInputElement): number {
  return parseTypedQty(input.value) || 0;
}

/** Returns the quantity after a tap on `button`. A quantity above the maximum drops straight to it. */
function calculateNextQty(button: HTMLElement, input: HTMLInputElement): number {
  return Math.max(0, Math.min(readQty(input) + Number(button.dataset.step), Number(input.dataset.maxQty)));
}

function renderStepper(stepper: Element, input: HTMLInputElement): void {
  const qty = readQty(input);
  // Invalid text counts, so that it stays visible.
  stepper.toggleAttribute('data-selected', parseTypedQty(input.value) !== 0);
  for (const button of stepper.querySelectorAll('button')) {
    const isEnabled = Math.sign(calculateNextQty(button, input) - qty) === Number(button.dataset.step);
    button.setAttribute('aria-disabled', String(!isEnabled));
  }
}

/** Calls `listener` now, and whenever the quantity may have changed. */
export function observeQty(input: HTMLInputElement, listener: () => void): void {
  input.addEventListener('input', listener);
  // After Back, the browser restores the field without an input event.
  window.addEventListener('pageshow', listener);
  listener();
}

/** Several steppers can share one `input`. */
export function enableStepper(stepper: Element, input: HTMLInputElement): void {
  for (const button of stepper.querySelectorAll('button')) {
    button.addEventListener('click', () => {
      const qty = calculateNextQty(button, input);
      input.value = qty === 0 ? '' : String(qty);
      input.dispatchEvent(new Event('input', { bubbles: true }));
    });
  }
  observeQty(input, () => renderStepper(stepper, input));
}
