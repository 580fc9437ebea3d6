import { useEffect } from 'react';
import { z } from 'zod';
import { defineStoredValue } from '../../lib/offline/stored-value';
import { useDraftStore } from '../../stores/draft-store';
import { useSession } from './use-session';

const FORMAT_VERSION = 1;
/** Longer than any text that can be sent. Android cannot read a stored value of about 2 MB. */
const MAX_STORED_LENGTH = 20_000;

function getStoredDraft(draftId: string) {
  return defineStoredValue(`drafts/${draftId}`, FORMAT_VERSION, z.string());
}

/** A composer's text, which survives a restart. `enqueueText` resolves to false on failure. */
export function useDraft(draftId: string, enqueueText: (text: string) => Promise<boolean>) {
  const session = useSession();
  const draftKey = `${session.uid}/${draftId}`;
  const draft = useDraftStore((drafts) => drafts[draftKey] ?? '');

  useEffect(() => {
    async function restoreDraft() {
      const storedText = await getStoredDraft(draftId).readValue(session);
      // Text that was typed during the read is newer.
      if (storedText) useDraftStore.setState((drafts) => ({ [draftKey]: storedText, ...drafts }));
    }
    restoreDraft().catch(session.services.errorReporter.report);
  }, [session, draftId, draftKey]);

  function getCurrentDraft(): string {
    return useDraftStore.getState()[draftKey] ?? '';
  }

  function setDraft(text: string): void {
    useDraftStore.setState({ [draftKey]: text });
    const { writeValue, removeValue } = getStoredDraft(draftId);
    const write =
      text === '' ? removeValue(session) : writeValue(session, text.slice(0, MAX_STORED_LENGTH));
    write.catch(session.services.errorReporter.report);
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
