import { dogSummarySchema } from '@crosspaws/domain/dogs/dog';
import { pointSchema } from '@crosspaws/domain/geo/point';
import { z } from 'zod';
import { create } from 'zustand';

/** The part of another owner's open report that a walk needs. `id` is the report's. */
const searchAreaSchema = pointSchema.extend({
  id: z.string(),
  dog: dogSummarySchema,
  /** Already translated. */
  traits: z.string(),
});

export const searchAreaStateSchema = z.object({
  areas: z.array(searchAreaSchema),
  /** Identifies the walk that the two id lists belong to. */
  walkStartedAt: z.number().nullable(),
  enteredIds: z.array(z.string()),
  dismissedIds: z.array(z.string()),
});

export type SearchArea = z.infer<typeof searchAreaSchema>;
export type SearchAreaState = z.infer<typeof searchAreaStateSchema>;

/** Written only by `lib/lost-dogs/search-areas`. `uid` is the user whose state has been restored. */
export const useSearchAreaStore = create<SearchAreaState & { uid: string | null }>()(() => ({
  uid: null,
  areas: [],
  walkStartedAt: null,
  enteredIds: [],
  dismissedIds: [],
}));
