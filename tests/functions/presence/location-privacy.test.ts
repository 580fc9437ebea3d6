import { PRIVACY_ZONE_RADIUS_M, setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import {
  getBearingDeg,
  getDistanceM,
  movePoint,
  roundPoint,
  toPoint,
  type Point,
} from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { FINEST_PRESENCE_ZOOM } from '@crosspaws/domain/presence/presence';
import { setPresenceContract } from '@crosspaws/domain/presence/sharing';
import { requireHome } from '@crosspaws/functions/account/account-queries';
import { setPresence } from '@crosspaws/functions/presence/set-presence';
import { sharingPeriodCollection } from '@crosspaws/functions/presence/sharing-record';
import { meanBy, range } from 'es-toolkit';
import { getAdminDb, readDocument } from '../../support/admin';
import { fetchDocumentAs } from '../../support/client-reads';
import { createOwner } from '../../support/owners';
import { getIsolatedPoint } from '../../support/points';
import { createSeededRandom } from '../../support/random';
import { createCallerContext } from '../../support/server-context';
import { createSharer } from './sharer';

describe('the true position', () => {
  test('is in neither Presence nor the sharing period', async () => {
    const sharer = await createSharer();

    await sharer.startSharing();

    const presence = await sharer.requirePresence();
    const storedJson = JSON.stringify([
      await sharer.readPresence(),
      await readDocument(sharingPeriodCollection, sharer.uid),
    ]);
    expect(storedJson).toContain(String(presence.lat));
    expect(storedJson).not.toContain(String(sharer.position.lat));
    expect(storedJson).not.toContain(String(sharer.position.lng));
    expect(presence.tileIds).toEqual(toLocated(presence, FINEST_PRESENCE_ZOOM).tileIds);
  });

  test.each(['sharingPeriods', 'homes', 'settings'])(
    'cannot be derived by another client from %s',
    async (path) => {
      const [sharer, viewer] = await Promise.all([createSharer(), createOwner()]);
      await sharer.startSharing();

      const read = fetchDocumentAs(viewer, path, sharer.uid);

      await expect(read).rejects.toMatchObject({ code: 'permission-denied' });
    },
  );

  test('is not revealed by an exact heading', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await sharer.startSharing();

    await updatePosition(sharer.position, { headingDeg: 101.3 });

    expect(await sharer.readPresence()).toMatchObject({ heading: 90 });
  });
});

describe('near home', () => {
  test('hides an owner within 200 m of a home in the corner of its 0.01° cell', async () => {
    const homeArea = roundPoint(getIsolatedPoint(), 0.01);
    const sharer = await createSharer({ lat: homeArea.lat + 0.00499, lng: homeArea.lng + 0.00499 });
    const { updatePosition } = await sharer.startSharing();

    for (const bearingDeg of range(0, 360, 45)) {
      const status = await updatePosition(movePoint(sharer.home, 200, bearingDeg));

      expect(status?.isHiddenNearHome).toBe(true);
      expect(await sharer.readPresence()).toBeUndefined();
    }
  });

  test('hides an owner within 200 m of homeArea', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await sharer.startSharing();

    await updatePosition(movePoint(roundPoint(sharer.home, 0.01), 199, 225));

    expect(await sharer.readPresence()).toBeUndefined();
  });

  test('hides an owner outside the zone whose shared point is inside it', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await sharer.startSharing();
    const { privacyZoneCenter } = await requireHome(getAdminDb(), sharer.uid);
    const oppositeBearingDeg = getBearingDeg(await sharer.requirePresence(), sharer.position);

    await updatePosition(
      movePoint(privacyZoneCenter, PRIVACY_ZONE_RADIUS_M + 10, oppositeBearingDeg),
    );

    expect(await sharer.readPresence()).toBeUndefined();
  });

  test('hides an owner at a home that they chose during the period', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await sharer.startSharing();

    await sharer.call(setHomeAreaContract, { selectedPoint: sharer.position });

    expect(await sharer.readPresence()).toBeUndefined();
    expect(await updatePosition(sharer.position)).toMatchObject({ isHiddenNearHome: true });
  });

  test('clears the trail', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await sharer.startSharing();
    await updatePosition(sharer.home);

    await updatePosition(sharer.position);

    expect((await sharer.requirePresence()).trail).toHaveLength(1);
  });

  test('publishes again in the same period after the owner leaves', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await sharer.startSharing();
    const sharedPoint = toPoint(await sharer.requirePresence());
    await updatePosition(sharer.home);

    await updatePosition(sharer.position);

    expect(await sharer.readPresence()).toMatchObject(sharedPoint);
  });
});

test('draws no second offset for a repeated start', async () => {
  const sharer = await createSharer();
  const request = sharer.buildStartRequest();
  await sharer.call(setPresenceContract, request);
  const sharedPoint = toPoint(await sharer.requirePresence());

  await sharer.call(setPresenceContract, request);

  expect(await sharer.readPresence()).toMatchObject(sharedPoint);
});

describe('500 shared points of a stationary owner over 50 sharing periods', () => {
  const pointsByPeriod: Point[][] = [];
  let truePoint: Point;

  beforeAll(async () => {
    const sharer = await createSharer();
    const context = createCallerContext(sharer.uid, { random: createSeededRandom(1) });
    truePoint = sharer.position;
    while (pointsByPeriod.length < 50) {
      const start = sharer.buildStartRequest();
      const update = { action: 'update', sharingId: start.sharingId, fix: start.fix } as const;
      const points: Point[] = [];
      while (points.length < 10) {
        await setPresence(context, points.length === 0 ? start : update);
        points.push(toPoint(await sharer.requirePresence()));
      }
      pointsByPeriod.push(points);
    }
  });

  test('have a mean at least 30 m from the true point', () => {
    const points = pointsByPeriod.flat();
    const mean = { lat: meanBy(points, ({ lat }) => lat), lng: meanBy(points, ({ lng }) => lng) };

    expect(getDistanceM(mean, truePoint)).toBeGreaterThanOrEqual(30);
  });

  test('are each 30–80 m from the true point', () => {
    const distancesM = pointsByPeriod.flat().map((point) => getDistanceM(point, truePoint));

    expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(30);
    expect(Math.max(...distancesM)).toBeLessThanOrEqual(80);
  });

  test('take one value per period', () => {
    expect(new Set(pointsByPeriod.flat().map(({ lat }) => lat)).size).toBe(50);
  });
});
