import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import { sightingCollection } from '@crosspaws/domain/lost-dogs/sighting';
import { reportSighting } from '@crosspaws/functions/lost-dogs/report-sighting';
import { runMigrations } from '@crosspaws/functions/migrations/run-migrations';
import { LOST_DOG_MIGRATIONS } from '@crosspaws/functions/migrations/version-2/lost-dogs';
import { setBlock } from '@crosspaws/functions/moderation/set-block';
import { FieldValue } from 'firebase-admin/firestore';
import { getAdminDb, readDocument } from '../../support/admin';
import {
  buildSightingInput,
  createLostReport,
  createSighting,
  type ReportInput,
} from '../../support/fixtures/lost-dogs';
import { isolateDatabase } from '../../support/isolated-database';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';

isolateDatabase();

let owner: TestOwner;
let reporter: TestOwner;
let report: ReportInput;

beforeEach(async () => {
  [owner, reporter] = await Promise.all([createOwner(), createOwner()]);
  report = await createLostReport(owner);
});

function blockOwner(blocker: TestOwner, { uid: ownerId }: TestOwner) {
  return setBlock(createCallerContext(blocker.uid), { ownerId, isBlocked: true });
}

describe("a sighting at its reporter's home", () => {
  test('is published as a 200 m area', async () => {
    const { id } = await createSighting(reporter, report, { point: reporter.home });

    expect(await readDocument(sightingCollection, id)).toMatchObject({
      ...snapLastSeenPoint(reporter.home),
      isArea: true,
    });
  });

  test('names the district instead of the street', async () => {
    const input = buildSightingInput(report, { point: reporter.home });
    const regions = {
      ...createTestContext().regions,
      getPlaceName: () => 'Calle Chucarro',
      getDistrict: () => ({ name: 'Pocitos', center: owner.home }),
    };

    await reportSighting(createCallerContext(reporter.uid, { regions }), input);

    expect((await readDocument(sightingCollection, input.id))?.placeName).toBe('Pocitos');
  });
});

describe('a block', () => {
  test("by the dog's owner dismisses the reporter's sighting", async () => {
    const { id } = await createSighting(reporter, report);

    await blockOwner(owner, reporter);

    expect(await readDocument(sightingCollection, id)).toBeUndefined();
  });

  test('by the reporter dismisses their sighting', async () => {
    const { id } = await createSighting(reporter, report);

    await blockOwner(reporter, owner);

    expect(await readDocument(sightingCollection, id)).toBeUndefined();
  });

  test('by an unrelated owner keeps the sighting', async () => {
    const { id } = await createSighting(reporter, report);

    await blockOwner(await createOwner(), reporter);

    expect(await readDocument(sightingCollection, id)).toBeDefined();
  });
});

describe('the version 2 migration', () => {
  async function migrateSightings() {
    await getAdminDb().recursiveDelete(getAdminDb().collection('migrations'));
    await runMigrations(createTestContext(), LOST_DOG_MIGRATIONS);
  }

  test("replaces the point of a sighting at its reporter's home", async () => {
    const { id } = await createSighting(reporter, report);
    await getAdminDb()
      .doc(`sightings/${id}`)
      .update({ ...reporter.home, placeName: 'Calle Chucarro', isArea: FieldValue.delete() });

    await migrateSightings();

    expect(await readDocument(sightingCollection, id)).toMatchObject({
      ...snapLastSeenPoint(reporter.home),
      placeName: null,
    });
  });

  test('keeps the exact point of a sighting elsewhere', async () => {
    const { id, point } = await createSighting(reporter, report);

    await migrateSightings();

    expect(await readDocument(sightingCollection, id)).toMatchObject(point);
  });

  test('dismisses the sighting of a reporter who was already blocked', async () => {
    const { id } = await createSighting(reporter, report);
    await createBlock(owner, reporter);

    await migrateSightings();

    expect(await readDocument(sightingCollection, id)).toBeUndefined();
  });
});
