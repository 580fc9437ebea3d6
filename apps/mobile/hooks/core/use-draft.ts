import { useDraftStore } from '../../stores/draft-store';
import { useSession } from './use-session';

/** A composer's text, which outlives its screen. `enqueueText` resolves to false on failure. */
export function useDraft(draftId: string, enqueueText: (text: string) => Promise<boolean>) {
  const draftKey = `${useSession().uid}/${draftId}`;
  const draft = useDraftStore((drafts) => drafts[draftKey] ?? '');

  function getCurrentDraft(): string {
    return useDraftStore.getState()[draftKey] ?? '';
  }

  function setDraft(text: string): void {
    useDraftStore.setState({ [draftKey]: text });
  }

  /** Clears the draft before the write, so that a second press cannot send it twice. */
  async function sendDraft(): Promise<void> {
    const text = getCurrentDraft().trim();
    if (text === '') return;
    setDraft('');
    const isQueued = await enqueueText(text);
    if (!isQueued) setDraft(`${text} ${getCurrentDraft()}`.trim());
  }

  return { draft, setDraft, sendDraft };
}
