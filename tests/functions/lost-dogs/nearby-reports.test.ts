import { movePoint } from '@crosspaws/domain/geo/point';
import { listNearbyReportsContract } from '@crosspaws/domain/lost-dogs/nearby-reports';
import { createFoundDog } from '../../support/fixtures/found-dogs';
import { createLostReport } from '../../support/fixtures/lost-dogs';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';

let author: TestOwner;
let viewer: TestOwner;

beforeEach(async () => {
  [author, viewer] = await Promise.all([createOwner(), createOwner()]);
});

describe.each(['missing', 'found'] as const)('the list of %s dogs', (kind) => {
  function createReportAt(distanceM: number) {
    const point = movePoint(viewer.home, distanceM, 0);
    return kind === 'found'
      ? createFoundDog(author, { point })
      : createLostReport(author, { lastSeenPoint: point });
  }

  async function listIds(limit: number) {
    const areas = [{ center: viewer.home, radiusM: 5000 }];
    return (await viewer.call(listNearbyReportsContract, { kind, areas, limit })).ids;
  }

  test('drops the farthest at its limit', async () => {
    const closestReport = await createReportAt(300);
    await createReportAt(3000);

    expect(await listIds(1)).toEqual([closestReport.id]);
  });

  test('omits an author who blocked the caller', async () => {
    await createReportAt(300);
    await createBlock(author, viewer);

    expect(await listIds(10)).toEqual([]);
  });
});
