import { deleteLostReport } from '@crosspaws/functions/lost-dogs/remove-lost-report';
import { dismissSighting } from '@crosspaws/functions/lost-dogs/remove-sighting';
import { recordOperations } from '../../support/firestore-operations';
import { createLostReport, createSighting } from '../../support/fixtures/lost-dogs';
import { isolateDatabase } from '../../support/isolated-database';
import { createOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';

// No trigger runs there, so every sighting's notification stays queued.
isolateDatabase();

async function createSightedReport(sightingCount: number) {
  const owner = await createOwner();
  const report = await createLostReport(owner);
  const sightingIds: string[] = [];
  while (sightingIds.length < sightingCount) {
    sightingIds.push((await createSighting(await createOwner(), report)).id);
  }
  return { context: createCallerContext(owner.uid), reportId: report.id, sightingIds };
}

async function countReads(action: () => Promise<void>): Promise<number> {
  const recording = recordOperations();
  await action().finally(recording.stopRecording);
  return recording.countReads();
}

async function countDeletionReads(sightingCount: number): Promise<number> {
  const { context, reportId } = await createSightedReport(sightingCount);
  return countReads(() => deleteLostReport(context, { reportId }));
}

async function countDismissalReads(sightingCount: number): Promise<number> {
  const { context, sightingIds } = await createSightedReport(sightingCount);
  return countReads(() => dismissSighting(context, { sightingId: sightingIds[0] }));
}

test("each sighting adds the same reads to its report's deletion", async () => {
  const baseReadCount = await countDeletionReads(1);
  const readsPerSighting = (await countDeletionReads(2)) - baseReadCount;

  expect(await countDeletionReads(5)).toBe(baseReadCount + 4 * readsPerSighting);
});

test("dismissing a sighting reads nothing of other reporters' sightings", async () => {
  const baseReadCount = await countDismissalReads(1);

  expect(await countDismissalReads(5)).toBe(baseReadCount);
});
