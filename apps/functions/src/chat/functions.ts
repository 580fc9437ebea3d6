import { markConversationReadContract } from '@crosspaws/domain/chat/conversation';
import { sendMessageContract } from '@crosspaws/domain/chat/message';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { markConversationRead } from './mark-conversation-read';
import { sendMessage } from './send-message';

export function createChatFunctions(getServices: ServicesProvider) {
  return {
    sendMessage: createCallable(getServices, sendMessageContract, sendMessage),
    markConversationRead: createCallable(
      getServices,
      markConversationReadContract,
      markConversationRead,
    ),
  };
}
