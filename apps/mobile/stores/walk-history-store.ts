import { walkRecordCollection } from '@crosspaws/domain/walk-history/walk-record';
import { WALKING_SPEED_M_PER_S } from '@crosspaws/domain/walking/route';
import { z } from 'zod';
import { create } from 'zustand';

export const walkHistoryStateSchema = z.object({
  /** Finished walks that are not in the outbox yet, since a headless launch has none. */
  unqueuedRecords: z.array(walkRecordCollection.schema),
  /** Null until three walks are recorded. */
  ownPaceMPerS: z.number().nullable(),
});

type WalkHistoryState = z.infer<typeof walkHistoryStateSchema>;

/** Stored with the running walk, so that one write both ends a walk and keeps its record. */
export const useWalkHistoryStore = create<WalkHistoryState>()(() => ({
  unqueuedRecords: [],
  ownPaceMPerS: null,
}));

export function getOwnPaceMPerS(): number {
  return useWalkHistoryStore.getState().ownPaceMPerS ?? WALKING_SPEED_M_PER_S;
}
