import { parseTypedQty } from '@chanjang/core';

function readQty(input: HTMLInputElement): number {
  return parseTypedQty(input.value) || 0;
}

/** Returns the quantity after a tap on `button`. A quantity above the maximum drops straight to it. */
function calculateNextQty(stepper: HTMLElement, button: HTMLElement, qty: number): number {
  return Math.max(0, Math.min(qty + Number(button.dataset.step), Number(stepper.dataset.maxQty)));
}

function renderStepper(stepper: HTMLElement, input: HTMLInputElement): void {
  const qty = readQty(input);
  stepper.toggleAttribute('data-selected', qty > 0);
  for (const button of stepper.querySelectorAll('button')) {
    const isEnabled = Math.sign(calculateNextQty(stepper, button, qty) - qty) === Number(button.dataset.step);
    button.setAttribute('aria-disabled', String(!isEnabled));
  }
}

export function enableStepper(stepper: HTMLElement): void {
  const input = stepper.querySelector('input');
  if (!input) return;

  for (const button of stepper.querySelectorAll('button')) {
    button.addEventListener('click', () => {
      const qty = calculateNextQty(stepper, button, readQty(input));
      input.value = qty === 0 ? '' : String(qty);
      input.dispatchEvent(new Event('input', { bubbles: true }));
    });
  }
  input.addEventListener('input', () => renderStepper(stepper, input));
  window.addEventListener('pageshow', () => renderStepper(stepper, input));
  renderStepper(stepper, input);
}
