import { profileCollection } from '@crosspaws/domain/account/profile';
import {
  buildDirectConversation,
  conversationCollection,
  parseConversationId,
  type Conversation,
  type ConversationSubject,
} from '@crosspaws/domain/chat/conversation';
import {
  messageCollection,
  summarizeMessage,
  type Message,
  type sendMessageContract,
} from '@crosspaws/domain/chat/message';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { getPairId } from '@crosspaws/domain/core/fields';
import type { NotificationContent } from '@crosspaws/domain/notifications/content';
import { mapValues } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { assertOwnMedia } from '../media/media-ownership';
import { fetchBlockedUids } from '../moderation/block-queries';
import { assertCanContact } from '../moderation/contact-rules';
import { queueNotification } from '../notifications/queue-notification';

/** A message with no `text` is a photo. */
function getNotificationContent(
  subject: ConversationSubject,
  { title: placeName }: Conversation,
  text: string,
): NotificationContent {
  if (subject.type === 'direct') {
    if (text === '') return { type: 'direct-photo', params: {} };
    return { type: 'direct-message', params: { text } };
  }
  if (text === '') return { type: 'group-photo', params: { placeName } };
  return { type: 'group-message', params: { placeName, text } };
}

interface MessageTarget {
  conversation: Conversation;
  recipientIds: string[];
}

/** Reads both profiles in `transaction`, so that no message recreates a deleted account's chat. */
async function readDirectTarget(
  context: CallerContext,
  transaction: Transaction,
  otherUid: string,
): Promise<MessageTarget> {
  const { db, uid, now } = context;
  const [snapshot, otherProfile] = await Promise.all([
    transaction.get(getDocumentRef(db, conversationCollection, getPairId(uid, otherUid))),
    transaction.get(getDocumentRef(db, profileCollection, otherUid)),
    assertCanContact(context, transaction, otherUid),
  ]);
  if (!otherProfile.exists) throw new CallableError('not-found');
  const conversation = snapshot.data() ?? buildDirectConversation(uid, otherUid, now);
  return { conversation, recipientIds: [otherUid] };
}

/** Two guests of one walk can be a blocked pair; their apps hide each other's messages. */
async function readWalkTarget(
  { db, uid }: CallerContext,
  transaction: Transaction,
  conversationId: string,
): Promise<MessageTarget> {
  const [snapshot, blockedUids] = await Promise.all([
    transaction.get(getDocumentRef(db, conversationCollection, conversationId)),
    fetchBlockedUids(db, uid),
  ]);
  const conversation = snapshot.data();
  if (!conversation) throw new CallableError('forbidden');
  const recipientIds = conversation.memberIds.filter((id) => id !== uid && !blockedUids.has(id));
  return { conversation, recipientIds };
}

function appendMessage(
  { conversation, recipientIds }: MessageTarget,
  message: Message,
): Conversation {
  return {
    ...conversation,
    updatedAt: message.sentAt,
    lastSequence: message.sequence,
    lastMessage: summarizeMessage(message),
    readStates: mapValues(conversation.readStates, (readState, uid) =>
      recipientIds.includes(uid)
        ? { ...readState, unreadCount: readState.unreadCount + 1 }
        : readState,
    ),
  };
}

export async function sendMessage(
  context: CallerContext,
  input: InputOf<typeof sendMessageContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const subject = parseConversationId(input.conversationId, uid);
  if (!subject) throw new CallableError('forbidden');
  assertOwnMedia(context, [input.photoUrl]);
  const messageRef = getDocumentRef(db, messageCollection, input.id);

  await db.runTransaction(async (transaction) => {
    const savedMessage = (await transaction.get(messageRef)).data();
    if (savedMessage?.senderId === uid) return;
    if (savedMessage) throw new CallableError('forbidden');

    const target =
      subject.type === 'direct'
        ? await readDirectTarget(context, transaction, subject.otherUid)
        : await readWalkTarget(context, transaction, input.conversationId);
    const { conversation, recipientIds } = target;
    if (!conversation.memberIds.includes(uid)) throw new CallableError('forbidden');

    const message = {
      ...input,
      senderId: uid,
      sequence: conversation.lastSequence + 1,
      // `now` is the start of the call, which can precede a message that committed first.
      sentAt: Math.max(now, conversation.lastMessage?.sentAt ?? 0),
      readBy: [],
    };
    transaction.create(messageRef, message);
    transaction.set(
      getDocumentRef(db, conversationCollection, conversation.id),
      appendMessage(target, message),
    );
    queueNotification(context, transaction, {
      ...getNotificationContent(subject, conversation, message.text),
      causeId: message.id,
      actorId: uid,
      target: { type: 'conversation', id: conversation.id },
      audience: { uids: recipientIds },
    });
  });
}
