import { addDishAliases, parseThreadMessage, prepareThread, type Menu, type ParsedThread } from '@chanjang/core';
import { useEffect, useState } from 'react';

import type { PasteReview } from './pasteReview';

const BATCH_MESSAGE_COUNT = 250;

export type Progress = { doneCount: number; totalCount: number };

type ParseState = { inputKey: string; thread: ParsedThread };

function isComplete({ messages, messageDrafts }: ParsedThread): boolean {
  return messageDrafts.length === messages.length;
}

function parseNextBatch(thread: ParsedThread): ParsedThread {
  const { messages, messageDrafts } = thread;
  const batch = messages.slice(messageDrafts.length, messageDrafts.length + BATCH_MESSAGE_COUNT);
  return {
    ...thread,
    messageDrafts: [...messageDrafts, ...batch.map((message) => parseThreadMessage(message, thread))],
  };
}

/** Parses one batch after each render, so the screen can show `progress`. `thread` is null until all are parsed. */
export function useParsedThread(
  { text, date, pastedAt, aliasesByDishId }: PasteReview,
  menu: Menu,
  storeName: string,
): { thread: ParsedThread | null; progress: Progress } {
  const [state, setState] = useState<ParseState | null>(null);
  // pastedAt identifies the text and aliases. Stock and prices are left out, so a live update does not parse again.
  const inputKey = JSON.stringify([pastedAt, storeName, menu.id, menu.items.map(({ id, name }) => [id, name])]);
  const thread = state?.inputKey === inputKey ? state.thread : null;

  useEffect(() => {
    if (thread && isComplete(thread)) return;
    const timer = setTimeout(() => {
      const now = new Date(pastedAt);
      const items = addDishAliases(menu.items, aliasesByDishId);
      const startedThread = thread ?? {
        ...prepareThread({ text, menu: { ...menu, items }, date, storeName, now }),
        messageDrafts: [],
      };
      setState({ inputKey, thread: parseNextBatch(startedThread) });
    });
    return () => clearTimeout(timer);
  }, [thread, inputKey, text, menu, date, storeName, pastedAt, aliasesByDishId]);

  return {
    thread: thread && isComplete(thread) ? thread : null,
    progress: { doneCount: thread?.messageDrafts.length ?? 0, totalCount: thread?.messages.length ?? 0 },
  };
}
