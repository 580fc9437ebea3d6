import { create } from 'zustand';

/** Unsent composer text by `<uid>/<conversationId>`, so that leaving a thread loses nothing. */
export const useChatDraftStore = create<Partial<Record<string, string>>>()(() => ({}));
