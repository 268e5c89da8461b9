export function enableBankAccountCopy(): void {
  const button = document.getElementById('copy-bank-account');
  const bankAccount = document.getElementById('bank-account');
  if (!button || !bankAccount) return;

  button.addEventListener('click', () => {
    getSelection()?.selectAllChildren(bankAccount);
    // The in-app browsers of chat apps can deny navigator.clipboard, and it does not exist on plain HTTP.
    if (document.execCommand('copy')) button.textContent = button.dataset.copiedLabel ?? '';
  });
}
