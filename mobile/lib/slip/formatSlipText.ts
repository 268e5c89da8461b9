import type { Slip, SlipBlock } from './types';

function formatBlock(block: SlipBlock): string {
  switch (block.type) {
    case 'text':
      return block.text;
    case 'row':
      return `${block.label} ${block.value}`.trim();
    case 'rule':
      return '';
  }
}

/** Returns `slip` as a chat message. It has no columns, which a proportional font would misalign. */
export function formatSlipText(slip: Slip): string {
  return slip.map(formatBlock).join('\n');
}
