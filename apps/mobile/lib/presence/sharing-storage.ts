import { sharingChoiceSchema, sharingStatusSchema } from '@crosspaws/domain/presence/sharing';
import { z } from 'zod';
import { useSharingStore } from '../../stores/sharing-store';
import { defineStoredValue } from '../offline/stored-value';
import type { UserContext } from '../offline/user-context';

const FORMAT_VERSION = 1;

const storedSharing = defineStoredValue(
  'sharing',
  FORMAT_VERSION,
  z.object({
    choice: sharingChoiceSchema,
    walkAudience: z.enum(['public', 'friends', 'nobody']).nullable().default(null),
    period: sharingStatusSchema.extend({ sharingId: z.string(), updatedAt: z.number() }).nullable(),
    pendingStopIds: z.array(z.string()),
  }),
);

export async function saveSharing(context: UserContext): Promise<void> {
  const { uid, choice, walkAudience, period, startingId, pendingStopIds } =
    useSharingStore.getState();
  if (uid !== context.uid) return;
  // If the process ends before a start's reply, the next one stops that period.
  const stopIds = startingId ? [...pendingStopIds, startingId] : pendingStopIds;
  await storedSharing.writeValue(context, {
    choice,
    walkAudience,
    period,
    pendingStopIds: stopIds,
  });
}

/** Remembers which dogs are out, for the next walk and the next sharing period. */
export function chooseDogs(context: UserContext, dogIds: string[]): Promise<void> {
  useSharingStore.setState(({ choice }) => ({
    choice: { ...choice, dogIds },
    pickedDogIds: dogIds,
  }));
  return saveSharing(context);
}

export function resetSharing(): void {
  useSharingStore.setState(useSharingStore.getInitialState());
}

/** Loads the user's stored state, unless this process already has. */
export async function restoreSharing(context: UserContext): Promise<void> {
  const isRestored = () => useSharingStore.getState().uid === context.uid;
  if (isRestored()) return;
  resetSharing();
  const storedState = await storedSharing.readValue(context);
  if (!isRestored()) useSharingStore.setState({ ...storedState, uid: context.uid });
}
