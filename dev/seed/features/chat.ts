import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { markConversationRead } from '@crosspaws/functions/chat/mark-conversation-read';
import { sendMessage } from '@crosspaws/functions/chat/send-message';
import { drawSeedDog } from '../dog-portraits';
import type { SeedContext } from '../seed-context';
import { SEED_THREADS, type SeedContent, type SeedThread } from './chat/threads';

async function prepareContent(seed: SeedContext, senderId: string, content: SeedContent) {
  if (typeof content === 'string') return { text: content, photoUrl: null };
  const jpeg = await drawSeedDog(content.dogId, content.variant);
  return { text: '', photoUrl: await seed.uploadPhoto(senderId, jpeg, 'private-photo') };
}

async function seedThread(
  seed: SeedContext,
  { conversationId, unreadCount, messages }: SeedThread,
): Promise<void> {
  for (const [index, [senderId, ageMin, content]] of messages.entries()) {
    await sendMessage(seed.getCallerContext(senderId, seed.now - ageMin * MINUTE_MS), {
      id: `${conversationId.replace('_', '-')}-${index}`,
      conversationId,
      ...(await prepareContent(seed, senderId, content)),
    });
  }
  for (const uid of new Set(messages.map(([senderId]) => senderId))) {
    const sequence = uid === 'ana' ? messages.length - unreadCount : messages.length;
    await markConversationRead(seed.getCallerContext(uid), { conversationId, sequence });
  }
}

/** Needs the planned walks' seed, which creates the group chats. */
export async function seedFeature(seed: SeedContext): Promise<void> {
  await Promise.all(SEED_THREADS.map((thread) => seedThread(seed, thread)));
}
