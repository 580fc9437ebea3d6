import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import type { Sighting, SightingReporter } from '@crosspaws/domain/lost-dogs/sighting';
import { useEffect } from 'react';
import { getSightingReportersQuery, getSightingsQuery } from '../../lib/lost-dogs/lost-dog-queries';
import type { Synced } from '../../lib/offline/pending-changes';
import { useLiveList, type LiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';

export interface NumberedSighting extends Synced<Sighting> {
  /** 1 for the earliest `seenAt`. */
  number: number;
  /** Known only to the dog's owner and to the reporter. */
  reporter: SightingReporter | undefined;
}

/** The report's sightings, latest first. */
export function useSightings(report: LostReport): LiveList<NumberedSighting> {
  const { uid } = useSession();
  const blockedUids = useBlockedUids();
  const sightings = useLiveList(getSightingsQuery(report, uid));
  const reporters = useLiveList({
    ...getSightingReportersQuery(report, uid),
    includesHidden: true,
  });
  const reportersById = new Map(reporters.items.map((reporter) => [reporter.id, reporter]));
  const totalCount = Math.max(sightings.items.length, sightings.hasMore ? report.sightingCount : 0);

  const items = sightings.items
    .map((sighting, index) => ({
      ...sighting,
      number: totalCount - index,
      reporter: reportersById.get(sighting.id),
    }))
    .filter(({ reporter }) => !reporter || !blockedUids.has(reporter.reporterId));

  // Dismissed sightings keep their reporter's record, and can fill its first page.
  const needsMoreReporters = reporters.hasMore && items.some(({ reporter }) => !reporter);
  useEffect(() => {
    if (needsMoreReporters) reporters.loadMore();
  }, [needsMoreReporters, reporters]);

  return { ...sightings, items };
}
