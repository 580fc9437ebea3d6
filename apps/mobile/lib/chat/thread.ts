import type { Message } from '@crosspaws/domain/chat/message';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { isSameDay } from 'date-fns/isSameDay';
import { partition } from 'es-toolkit/array/partition';
import { takeRightWhile } from 'es-toolkit/array/takeRightWhile';
import type { Synced } from '../offline/pending-changes';

/** The `sequence` of a message in the outbox. The server's start at 1. */
export const OPTIMISTIC_SEQUENCE = 0;
const TIME_SEPARATOR_GAP_MS = 30 * MINUTE_MS;

export interface ThreadRow {
  message: Synced<Message>;
  /** `sentAt`, raised to the previous row's, because an optimistic update carries the phone's clock. */
  shownAt: number;
  /** The label above the message. */
  separator: 'day' | 'time' | null;
  /** A group is consecutive messages of one sender with no separator between them. */
  isGroupStart: boolean;
}

/** Appends the outbox's `optimisticMessages` that `storedMessages` does not cover. All lists are oldest first. */
export function appendOptimisticMessages(
  storedMessages: Message[],
  optimisticMessages: Synced<Message>[],
): Synced<Message>[] {
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const isAbsent = ({ id }: Message) => !storedIds.has(id);
  const [confirmed, unsent] = partition(
    optimisticMessages,
    ({ writeStatus }) => writeStatus === undefined,
  );
  // A confirmed optimistic update that was sent before a stored message belongs to an earlier page.
  return [...storedMessages, ...takeRightWhile(confirmed, isAbsent), ...unsent.filter(isAbsent)];
}

function getSeparator(shownAt: number, previousRow: ThreadRow | undefined): ThreadRow['separator'] {
  if (!previousRow || !isSameDay(previousRow.shownAt, shownAt)) return 'day';
  return shownAt - previousRow.shownAt >= TIME_SEPARATOR_GAP_MS ? 'time' : null;
}

/** `messages` and the result are oldest first. */
export function buildThreadRows(messages: Synced<Message>[]): ThreadRow[] {
  const rows: ThreadRow[] = [];
  for (const message of messages) {
    const previousRow = rows.at(-1);
    const shownAt = Math.max(message.sentAt, previousRow?.shownAt ?? 0);
    const separator = getSeparator(shownAt, previousRow);
    const isGroupStart = separator !== null || previousRow?.message.senderId !== message.senderId;
    rows.push({ message, shownAt, separator, isGroupStart });
  }
  return rows;
}
