import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { compositeIdSchema, idSchema, joinIds } from '../core/fields';
import type { Gathering } from '../gatherings/gathering';

/** An unanswered invitation. Only the host and the invitee read it. */
const invitationSchema = z.object({
  id: compositeIdSchema,
  walkId: idSchema,
  hostId: idSchema,
  inviteeId: idSchema,
});

export type Invitation = z.infer<typeof invitationSchema>;

export const invitationCollection = defineCollection('walkInvitations', invitationSchema);

export function buildInvitation(
  { id: walkId, hostId }: Pick<Gathering, 'id' | 'hostId'>,
  inviteeId: string,
): Invitation {
  return { id: joinIds(walkId, inviteeId), walkId, hostId, inviteeId };
}
