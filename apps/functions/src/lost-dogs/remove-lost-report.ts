import type { ServerContext } from '../core/context';
import { getLostReportRef, querySightingReporters } from './lost-dog-queries';
import { deleteSightings } from './remove-sighting';

/**
 * Deletes the report last, so that a rerun completes an interrupted removal, and only once no
 * sighting has arrived in the meantime.
 */
export async function removeLostReport(context: ServerContext, reportId: string): Promise<void> {
  const { db } = context;
  const reporters = querySightingReporters(db, 'reportId', reportId);
  let isRemoved = false;
  while (!isRemoved) {
    await deleteSightings(context, reporters);
    isRemoved = await db.runTransaction(async (transaction) => {
      const remainingReporters = await transaction.get(reporters.limit(1));
      if (remainingReporters.empty) transaction.delete(getLostReportRef(db, reportId));
      return remainingReporters.empty;
    });
  }
}
