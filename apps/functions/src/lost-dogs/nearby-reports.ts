import type { InputOf, OutputOf } from '@crosspaws/domain/core/contract';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { foundDogCollection } from '@crosspaws/domain/found-dogs/found-dog';
import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import { getCoveringTileIds, type Area } from '@crosspaws/domain/geo/tiles';
import {
  lostReportCollection,
  REUNITED_LISTING_DURATION_MS,
} from '@crosspaws/domain/lost-dogs/lost-report';
import type {
  listNearbyReportsContract,
  ReportKind,
} from '@crosspaws/domain/lost-dogs/nearby-reports';
import { sortBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, listData, queryByField } from '../core/firestore';
import { fetchBlockedUids } from '../moderation/block-queries';
import { enforceAreaLimit } from '../presence/area-limit';

const FOUND_LISTING_DURATION_MS = 30 * DAY_MS;
const MAX_READ_COUNT = 2000;

type ReportFetcher = (
  context: ServerContext,
  areas: Area[],
) => Promise<(Point & { id: string; ownerId: string })[]>;

async function fetchInTiles<T>(query: Query<T>, areas: Area[]): Promise<T[]> {
  const tileQuery = query.where('tileIds', 'array-contains-any', getCoveringTileIds(areas));
  return listData(await tileQuery.limit(MAX_READ_COUNT).get());
}

/** The open reports in the tiles that cover `areas`. */
export function fetchMissingReports({ db }: ServerContext, areas: Area[]) {
  const reports = queryByField(db, lostReportCollection, 'status', 'missing');
  return fetchInTiles(reports.orderBy('createdAt', 'desc'), areas);
}

const FETCHER_BY_KIND: Record<ReportKind, ReportFetcher> = {
  missing: fetchMissingReports,
  reunited({ db, now }, areas) {
    const reports = getCollection(db, lostReportCollection)
      .where('resolvedAt', '>=', now - REUNITED_LISTING_DURATION_MS)
      .orderBy('resolvedAt', 'desc');
    return fetchInTiles(reports, areas);
  },
  async found({ db, now }, areas) {
    const openPosts = queryByField(db, foundDogCollection, 'status', 'open')
      .where('createdAt', '>=', now - FOUND_LISTING_DURATION_MS)
      .orderBy('createdAt', 'desc');
    const foundDogs = await fetchInTiles(openPosts, areas);
    return foundDogs.map((foundDog) => ({ ...foundDog, ownerId: foundDog.finderId }));
  },
};

export async function listNearbyReports(
  context: CallerContext,
  { kind, areas, limit }: InputOf<typeof listNearbyReportsContract>,
): Promise<OutputOf<typeof listNearbyReportsContract>> {
  const centers = areas.map(({ center }) => center);
  await enforceAreaLimit(context, centers);
  const reports = await FETCHER_BY_KIND[kind](context, areas);
  if (reports.length === 0) return { ids: [] };

  const blockedUids = await fetchBlockedUids(context.db, context.uid);
  const nearestFirst = sortBy(
    reports.filter(({ ownerId }) => !blockedUids.has(ownerId)),
    [(report) => Math.min(...centers.map((center) => getDistanceM(center, report)))],
  );
  return { ids: nearestFirst.slice(0, limit).map(({ id }) => id) };
}
