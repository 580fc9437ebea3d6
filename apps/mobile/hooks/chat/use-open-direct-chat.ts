import { getPairId } from '@crosspaws/domain/core/fields';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';

/** The conversation need not exist: its first message creates it. */
export function useOpenDirectChat() {
  const { uid } = useSession();
  const navigation = useAppNavigation();

  return function openDirectChat(otherUid: string): void {
    navigation.navigate('Conversation', { conversationId: getPairId(uid, otherUid) });
  };
}
