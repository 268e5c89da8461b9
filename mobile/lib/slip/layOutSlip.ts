import { countColumns, toPrintableText } from './printableText';
import type { PaperWidth, Slip, SlipBlock, SlipLine } from './types';

/** Many 80 mm printers have 48 columns, but common Bixolon and Sewoo models have 42. */
const COLUMN_COUNTS: Record<PaperWidth, number> = { 58: 32, 80: 42 };

function wrapParagraph(paragraph: string, columnCount: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of paragraph.match(/\S+/g) ?? []) {
    // A word that is longer than a line breaks between its characters.
    const segments = countColumns(word) > columnCount ? [...word] : [word];
    for (const segment of segments) {
      if (countColumns(line + segment) > columnCount) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += segment;
    }
    line += ' ';
  }
  return [...lines, line.trimEnd()];
}

/** Blank lines are dropped, so that a memo of line breaks cannot feed the whole roll. */
function wrapText(text: string, columnCount: number): string[] {
  return toPrintableText(text)
    .split(/\n\s*/)
    .flatMap((paragraph) => wrapParagraph(paragraph, columnCount));
}

function centerLine(line: string, columnCount: number): string {
  return ' '.repeat(Math.floor((columnCount - countColumns(line)) / 2)) + line;
}

function layOutRow(label: string, value: string, columnCount: number): string[] {
  const printableValue = toPrintableText(value);
  const labelColumnCount = columnCount - countColumns(printableValue);
  const [firstLine = '', ...laterLines] = wrapText(label, labelColumnCount - 1);
  const padding = ' '.repeat(labelColumnCount - countColumns(firstLine));
  // The indent tells the rest of a label from the next row.
  return [firstLine + padding + printableValue, ...laterLines.map((line) => ` ${line}`)];
}

function layOutBlock(block: SlipBlock, paperColumnCount: number): SlipLine[] {
  if (block.type === 'rule') return [{ text: '-'.repeat(paperColumnCount), style: 'normal' }];

  const { style = 'normal' } = block;
  const columnCount = style === 'large' ? paperColumnCount / 2 : paperColumnCount;
  if (block.type === 'row') return layOutRow(block.label, block.value, columnCount).map((text) => ({ text, style }));

  return wrapText(block.text, columnCount).map((line) => ({
    text: block.isCentered ? centerLine(line, columnCount) : line,
    style,
  }));
}

export function layOutSlip(slip: Slip, paperWidth: PaperWidth): SlipLine[] {
  return slip.flatMap((block) => layOutBlock(block, COLUMN_COUNTS[paperWidth]));
}
