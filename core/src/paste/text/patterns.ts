/** A range of UTF-16 offsets; `end` is exclusive. */
export type Span = { start: number; end: number };

/** Splits a vocabulary table at whitespace. */
export function splitWords(table: string): string[] {
  return table.trim().split(/\s+/);
}

/** Returns a pattern that matches any of `patterns`, tried in order. */
export function joinPatterns(patterns: RegExp[], flags = ''): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'), flags);
}

/** Matches stickyPattern, which must have the y flag, exactly at `index`. */
export function matchAt(stickyPattern: RegExp, text: string, index: number): RegExpExecArray | null {
  stickyPattern.lastIndex = index;
  return stickyPattern.exec(text);
}

/** Returns the offset after the match of stickyPattern at `index`, or null. */
export function findMatchEnd(stickyPattern: RegExp, text: string, index: number): number | null {
  const match = matchAt(stickyPattern, text, index);
  return match ? index + match[0].length : null;
}

/** Returns the span of the first match of `pattern`, which must have neither the g nor the y flag. */
export function findSpan(pattern: RegExp, text: string): Span | undefined {
  const match = pattern.exec(text);
  return match ? { start: match.index, end: match.index + match[0].length } : undefined;
}
