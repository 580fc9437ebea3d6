import type { InputOf, OutputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { eventCollection, listEventGuests } from '@crosspaws/domain/events/event';
import type { listGuestsContract } from '@crosspaws/domain/gatherings/agenda';
import { getBlockedUids } from '@crosspaws/domain/moderation/block';
import {
  listWalkGuests,
  plannedWalkCollection,
} from '@crosspaws/domain/planned-walks/planned-walk';
import type { CallerContext } from '../core/context';
import { getDocumentRef, listData, requireData } from '../core/firestore';
import { canViewEvent } from '../events/event-documents';
import { queryBlocks } from '../moderation/block-queries';
import { canViewWalk } from '../planned-walks/walk-audience';

async function fetchWalkGuests(context: CallerContext, id: string) {
  const walk = requireData(await getDocumentRef(context.db, plannedWalkCollection, id).get());
  const canView = await canViewWalk(context, walk);
  return { canView, hostId: walk.hostId, guests: listWalkGuests(walk) };
}

async function fetchEventGuests(context: CallerContext, id: string) {
  const event = requireData(await getDocumentRef(context.db, eventCollection, id).get());
  const canView = canViewEvent(context, event);
  return { canView, hostId: event.hostId, guests: listEventGuests(event) };
}

export async function listGuests(
  context: CallerContext,
  { kind, id }: InputOf<typeof listGuestsContract>,
): Promise<OutputOf<typeof listGuestsContract>> {
  const { db, uid } = context;
  const fetchGuests = kind === 'walk' ? fetchWalkGuests : fetchEventGuests;
  const { canView, hostId, guests } = await fetchGuests(context, id);
  const blocks = listData(await queryBlocks(db, uid).get());
  const blockedUids = getBlockedUids(blocks, uid);
  if (!canView || blockedUids.has(hostId)) throw new CallableError('not-found');

  const guestIds = new Set(guests.map(({ ownerId }) => ownerId));
  return {
    guests: guests.filter(({ ownerId }) => !blockedUids.has(ownerId)),
    hasBlockedGuest: blocks.some(
      (block) => block.blockerId === uid && guestIds.has(block.blockedId),
    ),
  };
}
