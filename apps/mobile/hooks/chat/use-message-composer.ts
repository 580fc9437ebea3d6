import { randomUUID } from 'expo-crypto';
import { buildMessageCreation } from '../../lib/chat/chat-writes';
import { getServerNow } from '../../lib/clock/server-clock';
import { useAction } from '../core/use-action';
import { useDraft } from '../core/use-draft';
import { useSession } from '../core/use-session';
import { usePhotoPicker, type PhotoSource } from '../media/use-photo-picker';

const MAX_PICKED_PHOTO_COUNT = 5;

export function useMessageComposer(conversationId: string) {
  const { uid, outbox } = useSession();
  const { runAction } = useAction();
  const { pickPhotos, isProcessing } = usePhotoPicker();

  function enqueueMessage(text: string, photoUrl: string | null): Promise<boolean> {
    const message = {
      id: randomUUID(),
      conversationId,
      senderId: uid,
      text,
      photoUrl,
      sentAt: getServerNow(),
    };
    return runAction(() => outbox.enqueueWrite(buildMessageCreation(message)));
  }

  const draft = useDraft(`conversation/${conversationId}`, (text) => enqueueMessage(text, null));

  async function sendPhotos(source: PhotoSource): Promise<void> {
    for (const uri of await pickPhotos(source, MAX_PICKED_PHOTO_COUNT)) {
      const isQueued = await enqueueMessage('', uri);
      if (!isQueued) return;
    }
  }

  return { ...draft, sendPhotos, isProcessingPhotos: isProcessing };
}
