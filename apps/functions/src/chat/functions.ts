import { markConversationReadContract } from '@crosspaws/domain/chat/conversation';
import { sendMessageContract, deleteMessageContract } from '@crosspaws/domain/chat/message';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { markConversationRead } from './mark-conversation-read';
import { deleteMessage } from './remove-message';
import { sendMessage } from './send-message';

export function createChatFunctions(getServices: ServicesProvider) {
  return {
    sendMessage: createCallable(getServices, sendMessageContract, sendMessage),
    deleteMessage: createCallable(getServices, deleteMessageContract, deleteMessage),
    markConversationRead: createCallable(
      getServices,
      markConversationReadContract,
      markConversationRead,
    ),
  };
}
