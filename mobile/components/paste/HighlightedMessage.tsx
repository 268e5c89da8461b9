import type { OrderIssue } from '@chanjang/core';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

type Span = Pick<OrderIssue, 'start' | 'end'>;
type Segment = Span & { isHighlighted: boolean };

type HighlightedMessageProps = {
  text: string;
  /** Sorted by `start`. They may overlap. */
  issues: Span[];
};

function splitSegments(textLength: number, spans: Span[]): Segment[] {
  const segments: Segment[] = [];
  let offset = 0;
  for (const span of spans) {
    const start = Math.max(offset, span.start);
    const end = Math.max(start, span.end);
    segments.push({ start: offset, end: start, isHighlighted: false }, { start, end, isHighlighted: true });
    offset = end;
  }
  segments.push({ start: offset, end: textLength, isHighlighted: false });
  return segments.filter(({ start, end }) => start < end);
}

export function HighlightedMessage({ text, issues }: HighlightedMessageProps): ReactElement {
  return (
    <Text>
      {splitSegments(text.length, issues).map(({ start, end, isHighlighted }) =>
        isHighlighted ? (
          <Text key={start} variant="bodyStrong" color="warning" className="bg-warning-tint underline">
            {text.slice(start, end)}
          </Text>
        ) : (
          text.slice(start, end)
        ),
      )}
    </Text>
  );
}
