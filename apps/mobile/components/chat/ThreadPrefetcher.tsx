import { useThread } from '../../hooks/chat/use-thread';

interface ThreadPrefetcherProps {
  conversationId: string;
}

/** Keeps a thread's newest page in the persisted cache, so that it is readable offline unopened. */
export function ThreadPrefetcher({ conversationId }: ThreadPrefetcherProps) {
  useThread(conversationId);
  return null;
}
