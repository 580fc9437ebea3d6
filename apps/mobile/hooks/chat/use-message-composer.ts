import { randomUUID } from 'expo-crypto';
import { buildMessageCreation } from '../../lib/chat/chat-writes';
import { useChatDraftStore } from '../../stores/chat-draft-store';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';
import { usePhotoPicker, type PhotoSource } from '../media/use-photo-picker';

const MAX_PICKED_PHOTO_COUNT = 5;

export function useMessageComposer(conversationId: string) {
  const { uid, outbox } = useSession();
  const { runAction } = useAction();
  const { pickPhotos, isProcessing } = usePhotoPicker();
  const draftKey = `${uid}/${conversationId}`;
  const draft = useChatDraftStore((drafts) => drafts[draftKey] ?? '');

  function getCurrentDraft(): string {
    return useChatDraftStore.getState()[draftKey] ?? '';
  }

  function setDraft(text: string): void {
    useChatDraftStore.setState({ [draftKey]: text });
  }

  function enqueueMessage(text: string, photoUrl: string | null): Promise<boolean> {
    const message = {
      id: randomUUID(),
      conversationId,
      senderId: uid,
      text,
      photoUrl,
      sentAt: Date.now(),
    };
    return runAction(() => outbox.enqueueWrite(buildMessageCreation(message)));
  }

  /** Clears the draft before the write, so that a second press cannot send it twice. */
  async function sendDraft(): Promise<void> {
    const text = getCurrentDraft().trim();
    if (text === '') return;
    setDraft('');
    const isQueued = await enqueueMessage(text, null);
    if (!isQueued) setDraft(`${text} ${getCurrentDraft()}`.trim());
  }

  async function sendPhotos(source: PhotoSource): Promise<void> {
    for (const uri of await pickPhotos(source, MAX_PICKED_PHOTO_COUNT)) {
      const isQueued = await enqueueMessage('', uri);
      if (!isQueued) return;
    }
  }

  return { draft, setDraft, sendDraft, sendPhotos, isProcessingPhotos: isProcessing };
}
