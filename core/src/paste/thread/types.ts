export type SentAt = {
  /** The calendar date in Korea as YYYY-MM-DD, or null when the copy does not show it. */
  date: string | null;
  /** HH:mm, or null when the copy shows no time or only a relative one. */
  time: string | null;
};

export type MessageBlock = SentAt & { sender: string | null; lines: string[] };

export type ThreadMessage = SentAt & {
  /** A UUID that every device derives for this message and menu. */
  messageKey: string;
  sender: string | null;
  text: string;
};
