import { useEffect, useRef } from 'react';
import { buildReadStateUpdate } from '../../lib/chat/chat-writes';
import { useSession } from '../core/use-session';
import { useIsScreenVisible } from '../core/use-is-screen-visible';
import type { Thread } from './use-thread';

/**
 * Marks the loaded messages as read while the newest is on screen. The optimistic update clears the
 * unread count until the server has confirmed it, so a burst of messages queues one write at a time.
 */
export function useReadReceipt(
  { conversation, lastLoadedSequence }: Pick<Thread, 'conversation' | 'lastLoadedSequence'>,
  isScrolledUp: boolean,
): void {
  const { uid, outbox, services } = useSession();
  const isVisible = useIsScreenVisible() && !isScrolledUp;
  // A failed write loses its optimistic update, and would otherwise be queued again without end.
  const requestedSequenceRef = useRef(0);
  // A message that was on screen during an unconfirmed write stays read after the user scrolls up.
  const seenSequenceRef = useRef(0);

  useEffect(() => {
    if (isVisible) seenSequenceRef.current = lastLoadedSequence;
    if (!conversation) return;
    const seenSequence = seenSequenceRef.current;
    const { sequence, unreadCount } = conversation.readStates[uid];
    const readSequence = Math.max(sequence, requestedSequenceRef.current);
    if (unreadCount === 0 || seenSequence <= readSequence) return;

    requestedSequenceRef.current = seenSequence;
    outbox
      .enqueueWrite(buildReadStateUpdate(conversation, uid, seenSequence))
      .catch(services.errorReporter.report);
  }, [isVisible, conversation, lastLoadedSequence, uid, outbox, services]);
}
