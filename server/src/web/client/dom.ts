export function requireElement<Result extends HTMLElement>(selector: string, parent: ParentNode = document): Result {
  const element = parent.querySelector<Result>(selector);
  if (!element) throw new Error(`No element matches the selector ${selector}`);
  return element;
}

/** Returns a copy of the root element of `template`. */
export function cloneTemplate(template: HTMLTemplateElement): HTMLElement {
  return requireElement('*', document.importNode(template.content, true));
}

export function setText(element: Element | null, text: string): void {
  // Rewriting the same text would make a screen reader announce it on every keystroke.
  if (element && element.textContent !== text) element.textContent = text;
}
