import { create } from 'zustand';

/** Unsent composer text by `<uid>/<draftId>`, so that leaving a screen loses nothing. */
export const useDraftStore = create<Partial<Record<string, string>>>()(() => ({}));
