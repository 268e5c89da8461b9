import { LIMITS } from '../../validation/limits';
import type { MenuIndex } from '../order/menuIndex';
import { isOwnPost, LINE_MARKERS } from '../post/postFormat';
import {
  hasOrderContent,
  isProfileLine,
  isSenderName,
  readControlLine,
  readNamedLine,
  splitNameAndTimestamp,
  type ControlLine,
} from './commentLines';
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
    (line, lineIndex) =>
      line.control?.sentAt && isContent(lines[lineIndex + 1]) && isSenderName(lines[lineIndex - 1]?.text ?? '', index),
  ).length;
  return headerCount * 2 > timestampCount ? 'header' : 'footer';
}

/** Omits repeated blank lines, blank lines next to a control line, and the reaction count under one. */
function readLines(textLines: string[], index: MenuIndex, now: Date): Line[] {
  const lines: Line[] = [];
  for (const text of joinOwnPosts(textLines).flatMap((line) => splitNameAndTimestamp(line, index))) {
    const previous = lines.at(-1);
    const isReactionCount = Boolean(previous?.control) && /^\d{1,2}$/.test(text);
    if (isProfileLine(text) || isReactionCount || (text === '' && !isContent(previous))) continue;
    const control = readControlLine(text, now);
    if (control && previous?.text === '') lines.pop();
    lines.push({ text, control });
  }
  return lines;
}

function isNameLine(lines: Line[], lineIndex: number, layout: Layout, index: MenuIndex): boolean {
  const [previous, text, next] = [lines[lineIndex - 1], lines[lineIndex]?.text ?? '', lines[lineIndex + 1]];
  if (layout === 'header') return Boolean(next?.control?.sentAt) && text.length <= LIMITS.nameLength;
  const startsComment = !previous || previous.control !== null || isOwnPost(previous.text);
  if (layout === 'footer' && startsComment) return next?.control === null && isSenderName(text, index);
  return (startsComment || previous.text === '') && isContent(next) && isSenderName(text, index);
}

/** The order may be on the second line, under a nickname that reads like a greeting. */
function startsWithOrder(firstLines: Line[], index: MenuIndex): boolean {
  return firstLines.some(({ text }) => hasOrderContent(text, index) && !readNamedLine(text, index));
}

/** Splits copied group-board comments, "이름: 내용" lines, and blocks whose first line is a name. */
export function splitComments(textLines: string[], index: MenuIndex, now: Date): MessageBlock[] {
  const lines = readLines(textLines, index, now);
  const layout = detectLayout(lines, index);
  const blocks: MessageBlock[] = [];
  let isBlockOpen = false;

  lines.forEach(({ text, control }, lineIndex) => {
    const block = blocks.at(-1);
    if (control) {
      if (block?.date === null) Object.assign(block, control.sentAt);
      isBlockOpen &&= layout === 'header' && block?.lines.length === 0;
      return;
    }
    // Without timestamps or buttons, an order in a new paragraph may be someone else's.
    const startsParagraph = layout === 'plain' && lines[lineIndex - 1]?.text === '';
    if (startsParagraph && startsWithOrder(lines.slice(lineIndex, lineIndex + 2), index)) isBlockOpen = false;
    const namedLine = layout === 'plain' || !isBlockOpen ? readNamedLine(text, index) : null;
    if (namedLine) blocks.push(createBlock(namedLine.sender, [namedLine.text]));
    else if (isNameLine(lines, lineIndex, layout, index)) blocks.push(createBlock(text));
    else if (block && isBlockOpen && !(isOwnPost(text) && block.lines.length > 0)) block.lines.push(text);
    else blocks.push(createBlock(null, [text]));
    isBlockOpen = !isOwnPost(text);
  });
  return blocks;
}
