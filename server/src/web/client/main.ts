import { enableBankAccountCopy } from './copyBankAccount';
import { enhanceOrderForm } from './orderForm';

const form = document.querySelector('form');
if (form) enhanceOrderForm(form);
enableBankAccountCopy();

// Reveals the controls that need this script.
document.documentElement.toggleAttribute('data-js', true);
