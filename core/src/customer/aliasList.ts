const QUOTED_OR_PLAIN_ALIAS = /[^\S\n]*"((?:[^"]|"")*)"(?=\s*(?:,|$))|[^,\n]+/g;

/** Separates aliases by commas. One that contains a comma or a quotation mark is quoted. */
export function formatAliasList(aliases: string[]): string {
  return aliases.map((alias) => (/[,"]/.test(alias) ? `"${alias.replace(/"/g, '""')}"` : alias)).join(', ');
}

/** The inverse of formatAliasList. A line break also separates aliases. */
export function parseAliasList(text: string): string[] {
  return [...text.matchAll(QUOTED_OR_PLAIN_ALIAS)]
    .map(([plainAlias, quotedAlias]) => (quotedAlias?.replace(/""/g, '"') ?? plainAlias).trim())
    .filter((alias) => alias !== '');
}
