import { HOME_AREA_ERROR_M } from '@crosspaws/domain/account/home-area';
import { profileCollection } from '@crosspaws/domain/account/profile';
import {
  RADIUS_OPTIONS_KM,
  settingsCollection,
  type Settings,
} from '@crosspaws/domain/account/settings';
import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import { getCoveringTileIds } from '@crosspaws/domain/geo/tiles';
import { CATEGORY_BY_TYPE } from '@crosspaws/domain/notifications/content';
import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { chunk } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { homeCollection } from '../account/privacy-zone';
import type { ServerContext } from '../core/context';
import { fetchByIds, getCollection, iteratePages } from '../core/firestore';
import { fetchBlockedUids } from '../moderation/block-queries';
import { fetchOwnersPresence } from '../presence/presence-queries';
import type { Audience, NearbyAudience, NotificationJob } from './notification-job';

const PAGE_SIZE = 300;
const AREA_QUERY_LIMIT = 6 * PAGE_SIZE;
const METRES_PER_KM = 1000;
const MAX_RADIUS_KM = Math.max(...RADIUS_OPTIONS_KM);

interface Candidate {
  uid: string;
  /** Where the owner is, to within `errorM`. Absent when the audience is a plain list. */
  position?: { point: Point; errorM: number };
}

function getRadiusM({ radiusKm }: NearbyAudience, recipientRadiusKm: number): number {
  return (radiusKm === 'recipient' ? recipientRadiusKm : radiusKm) * METRES_PER_KM;
}

function isInRange(
  { position }: Candidate,
  audience: Audience,
  recipientRadiusKm: number,
): boolean {
  if (!position || !('center' in audience)) return true;
  const distanceM = getDistanceM(audience.center, position.point);
  return distanceM <= getRadiusM(audience, recipientRadiusKm) + position.errorM;
}

/** Yields a superset of the documents of `collection` that are in range. */
async function* iterateAreaPages<T extends StoredDocument>(
  db: Firestore,
  collection: Collection<T>,
  audience: NearbyAudience,
  fetchByUids: (uids: string[]) => Promise<T[]> = (uids) => fetchByIds(db, collection, uids),
): AsyncGenerator<T[]> {
  if (audience.uids) {
    for (const uids of chunk(audience.uids, PAGE_SIZE)) yield fetchByUids(uids);
    return;
  }
  const radiusM = getRadiusM(audience, MAX_RADIUS_KM) + HOME_AREA_ERROR_M;
  const tileIds = getCoveringTileIds([{ center: audience.center, radiusM }]);
  const query = getCollection(db, collection).where('tileIds', 'array-contains-any', tileIds);
  for await (const page of iteratePages(query, AREA_QUERY_LIMIT)) {
    const documents = page.map((document) => document.data());
    yield* chunk(documents, PAGE_SIZE);
  }
}

async function* iterateCandidatePages(
  { db, now }: ServerContext,
  audience: Audience,
): AsyncGenerator<Candidate[]> {
  if (!('center' in audience)) {
    for (const uids of chunk(audience.uids, PAGE_SIZE)) yield uids.map((uid) => ({ uid }));
    return;
  }
  const fetchPresences = (uids: string[]) => fetchOwnersPresence(db, uids);
  for await (const presences of iterateAreaPages(
    db,
    presenceCollection,
    audience,
    fetchPresences,
  )) {
    yield presences
      .filter((presence) => presence.expiresAt > now)
      .map((presence) => ({ uid: presence.ownerId, position: { point: presence, errorM: 0 } }));
  }
  for await (const homes of iterateAreaPages(db, homeCollection, audience)) {
    yield homes.map(({ id, homeArea }) => ({
      uid: id,
      position: { point: homeArea, errorM: HOME_AREA_ERROR_M },
    }));
  }
}

/** Omits deleted users, who have no profile. */
async function fetchSettingsByUid(db: Firestore, uids: string[]): Promise<Map<string, Settings>> {
  const profiles = await fetchByIds(db, profileCollection, uids);
  const activeUids = profiles.map((profile) => profile.id);
  const allSettings = await fetchByIds(db, settingsCollection, activeUids);
  return new Map(allSettings.map((settings) => [settings.id, settings]));
}

/**
 * Yields the settings of everyone who should receive `job`. An owner who both lives and walks in
 * range appears twice.
 */
export async function* iterateRecipientPages(
  context: ServerContext,
  { actorId, audience, content }: NotificationJob,
): AsyncGenerator<Settings[]> {
  const { db } = context;
  const category = CATEGORY_BY_TYPE[content.type];
  // It corrects what the recipient believes about their own action.
  const canBeMuted = content.type !== 'walk-unannounced';
  const blockedUids = actorId === null ? new Set() : await fetchBlockedUids(db, actorId);

  for await (const page of iterateCandidatePages(context, audience)) {
    const candidates = page
      .filter(({ uid }) => uid !== actorId && !blockedUids.has(uid))
      .filter((candidate) => isInRange(candidate, audience, MAX_RADIUS_KM));
    const uids = candidates.map((candidate) => candidate.uid);
    const settingsByUid = await fetchSettingsByUid(db, uids);
    yield candidates.flatMap((candidate) => {
      const settings = settingsByUid.get(candidate.uid);
      if (!settings || (canBeMuted && settings.mutedCategories.includes(category))) return [];
      return isInRange(candidate, audience, settings.radiusKm) ? [settings] : [];
    });
  }
}
