const BRACKETED_PREFIX = /^\s*[([（][^)\]）]*[)\]）]/;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** Returns the first letter of `name` after a prefix such as "(주)". A name without letters gives its first symbol. */
export function getInitial(name: string): string {
  const match =
    LETTER_OR_DIGIT.exec(name.replace(BRACKETED_PREFIX, '')) ?? LETTER_OR_DIGIT.exec(name) ?? /\S/u.exec(name);
  return match?.[0].toUpperCase() ?? '?';
}
