import { careGrantCollection } from '@crosspaws/domain/care/care-grant';
import { eventCollection } from '@crosspaws/domain/events/event';
import {
  sightingCollection,
  sightingReporterCollection,
} from '@crosspaws/domain/lost-dogs/sighting';
import { invitationCollection } from '@crosspaws/domain/planned-walks/invitation';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { sitOfferCollection } from '@crosspaws/domain/sit-requests/sit-offer';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import type { CallerContext } from '../core/context';
import { applyBlockToGatherings } from '../gatherings/apply-block';
import { dismissSightingsBetween } from '../lost-dogs/remove-sighting';
import { restrictSharingToFriends } from '../presence/refresh-presence';
import { syncPresenceRelation } from '../presence/relations';
import { removeHelperOffers } from '../sit-requests/remove-sit-records';

interface BlockCascadeStep {
  /** The collections that the step changes. A test fails for a shared one that no step names. */
  collections: { path: string }[];
  /** Ends what the caller and `blockedId` share, in both directions. Must be idempotent. */
  applyBlock(context: CallerContext, blockedId: string): Promise<void>;
}

export const BLOCK_CASCADE: BlockCascadeStep[] = [
  {
    collections: [presenceCollection],
    async applyBlock(context, blockedId) {
      await syncPresenceRelation(context, context.uid, blockedId);
      await restrictSharingToFriends(context, context.uid);
    },
  },
  {
    collections: [sightingCollection, sightingReporterCollection],
    applyBlock: (context, blockedId) => dismissSightingsBetween(context, context.uid, blockedId),
  },
  {
    collections: [sitOfferCollection, sitRequestCollection, careGrantCollection],
    async applyBlock(context, blockedId) {
      await removeHelperOffers(context, context.uid, blockedId);
      await removeHelperOffers(context, blockedId, context.uid);
    },
  },
  {
    collections: [plannedWalkCollection, invitationCollection, eventCollection],
    applyBlock: (context, blockedId) => applyBlockToGatherings(context, blockedId, true),
  },
];
