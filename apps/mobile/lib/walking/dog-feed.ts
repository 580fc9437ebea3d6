import { getBlockedUids } from '@crosspaws/domain/moderation/block';
import { AppState } from 'react-native';
import { useActiveWalkStore, type DogFeed } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';
import { fetchDocuments } from '../firebase/read-documents';
import { getBlocksQuery } from '../moderation/block-queries';
import { getFriendPresenceQuery } from '../presence/presence-queries';
import { reportIfUnexpected, type UserContext } from '../offline/user-context';
import { getCloseQuery, getDistantQuery, POLL_INTERVAL_MS, type FeedScope } from './feed-queries';

/** Null outside a walk, and until any position is known. */
export function getFeedScope(): FeedScope | null {
  const { walk, route } = useActiveWalkStore.getState();
  const center = useSessionStore.getState().queryCenter ?? walk?.movedTo ?? route?.polyline[0];
  if (!walk || !center) return null;
  return { center, route: walk.hasArrived ? null : route };
}

export function updateFeed(values: Partial<DogFeed>): void {
  useActiveWalkStore.setState(({ feed }) => ({ feed: { ...feed, ...values } }));
}

/** Reads the parts of the feed that depend on the user instead of on an area. */
export async function fetchViewerFeed({ uid, services }: UserContext) {
  const [friends, blocks] = await Promise.all([
    fetchDocuments(services, getFriendPresenceQuery(uid)),
    fetchDocuments(services, getBlocksQuery(uid)),
  ]);
  return { friends, blockedUids: getBlockedUids(blocks, uid) };
}

async function fetchFeed(context: UserContext, scope: FeedScope): Promise<Partial<DogFeed>> {
  const isOnScreen = AppState.currentState === 'active';
  const [viewerFeed, close, distant] = await Promise.all([
    fetchViewerFeed(context),
    fetchDocuments(context.services, getCloseQuery(scope)),
    isOnScreen ? fetchDocuments(context.services, getDistantQuery(scope)) : [],
  ]);
  return { ...viewerFeed, close, distant };
}

/** A throttled read for when listeners deliver nothing: in the background, or after a failure. */
export async function pollDogFeed(context: UserContext): Promise<void> {
  const scope = getFeedScope();
  const { feed } = useActiveWalkStore.getState();
  const requestedAt = Date.now();
  if (!scope || feed.isLive || requestedAt - feed.requestedAt < POLL_INTERVAL_MS) return;

  updateFeed({ requestedAt });
  const results = await fetchFeed(context, scope).catch((error: unknown) => {
    reportIfUnexpected(context, error);
    return null;
  });
  const latestFeed = useActiveWalkStore.getState().feed;
  const isSuperseded = latestFeed.isLive || latestFeed.requestedAt !== requestedAt;
  if (!isSuperseded) updateFeed({ ...results, status: results ? 'current' : 'stale' });
}
