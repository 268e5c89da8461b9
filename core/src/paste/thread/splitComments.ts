import { LIMITS } from '../../validation/limits';
import type { MenuIndex } from '../order/menuIndex';
import { isOwnPost, LINE_MARKERS } from '../post/postFormat';
import { isProfileLine, isSenderName, readControlLine, readNamedLine, type ControlLine } from './commentLines';
import type { MessageBlock } from './types';

type Line = { text: string; control: ControlLine | null };

/** Where a copy shows each comment's timestamp: under the name, under the text, or nowhere. */
type Layout = 'header' | 'footer' | 'plain';

function createBlock(sender: string | null, lines: string[] = []): MessageBlock {
  return { sender, lines, date: null, time: null };
}

function isContent(line: Line | undefined): boolean {
  return line !== undefined && line.text !== '' && line.control === null;
}

/** Joins each post that the app wrote into one entry, so that its blank lines do not split it. */
function joinOwnPosts(lines: string[]): string[] {
  const entries: string[] = [];
  let titleIndex: number | null = null;
  for (const line of lines) {
    if (line.startsWith(LINE_MARKERS.title)) titleIndex = entries.length;
    entries.push(line);
    if (titleIndex !== null && isOwnPost(line)) {
      entries.push(entries.splice(titleIndex).join('\n'));
      titleIndex = null;
    }
  }
  return entries;
}

/** Under a name, a timestamp has one line above it and text below it. The majority decides. */
function detectLayout(lines: Line[], index: MenuIndex): Layout {
  if (!lines.some((line) => line.control)) return 'plain';
  const timestampCount = lines.filter((line) => line.control?.sentAt).length;
  const headerCount = lines.filter(
    (line, position) =>
      line.control?.sentAt && isContent(lines[position + 1]) && isSenderName(lines[position - 1]?.text ?? '', index),
  ).length;
  return headerCount * 2 > timestampCount ? 'header' : 'footer';
}

function isNameLine(lines: Line[], position: number, layout: Layout, index: MenuIndex): boolean {
  const [previous, text, next] = [lines[position - 1], lines[position]?.text ?? '', lines[position + 1]];
  if (layout === 'header') return Boolean(next?.control?.sentAt) && text.length <= LIMITS.nameLength;
  const startsParagraph = !isContent(previous) || isOwnPost(previous?.text ?? '');
  return startsParagraph && isContent(next) && isSenderName(text, index);
}

/** Splits copied group-board comments, "이름: 내용" lines, and blocks whose first line is a name. */
export function splitComments(textLines: string[], index: MenuIndex, now: Date): MessageBlock[] {
  const lines = joinOwnPosts(textLines)
    .filter((text) => !isProfileLine(text))
    .map((text) => ({ text, control: readControlLine(text, now) }));
  const layout = detectLayout(lines, index);
  const blocks: MessageBlock[] = [];
  let isBlockOpen = false;

  lines.forEach(({ text, control }, position) => {
    const block = blocks.at(-1);
    if (control) {
      if (block?.date === null) Object.assign(block, control.sentAt);
      isBlockOpen &&= layout === 'header' && block?.lines.length === 0;
      return;
    }
    if (text === '') {
      isBlockOpen &&= layout !== 'plain';
      return;
    }
    const namedLine = layout === 'plain' || !isBlockOpen ? readNamedLine(text, index) : null;
    if (namedLine) blocks.push(createBlock(namedLine.sender, [namedLine.text]));
    else if (isNameLine(lines, position, layout, index)) blocks.push(createBlock(text));
    else if (block && isBlockOpen && !(isOwnPost(text) && block.lines.length > 0)) block.lines.push(text);
    else blocks.push(createBlock(null, [text]));
    isBlockOpen = !isOwnPost(text);
  });
  return blocks;
}
