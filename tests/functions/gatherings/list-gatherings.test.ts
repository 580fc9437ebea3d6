import { DAY_MS, HOUR_MS } from '@crosspaws/domain/core/time';
import {
  listFriendWalksContract,
  listNearbyGatheringsContract,
} from '@crosspaws/domain/gatherings/agenda';
import { updatePlannedWalkContract } from '@crosspaws/domain/planned-walks/planned-walk';
import { createEvent } from '../../support/fixtures/events';
import { createPlannedWalk, inviteFriend } from '../../support/fixtures/planned-walks';
import { createBlock, createFriendship, createOwner, type TestOwner } from '../../support/owners';

let host: TestOwner;
let viewer: TestOwner;

async function listNearbyIds(kind: 'walk' | 'event', limit = 50): Promise<string[]> {
  const input = { kind, center: host.home, radiusM: 1000, limit };
  return (await viewer.call(listNearbyGatheringsContract, input)).ids;
}

async function listFriendWalkIds(): Promise<string[]> {
  return (await viewer.call(listFriendWalksContract, { limit: 50 })).ids;
}

beforeEach(async () => {
  [host, viewer] = await Promise.all([createOwner(), createOwner()]);
});

describe.each([
  { kind: 'walk', createGathering: createPlannedWalk },
  { kind: 'event', createGathering: createEvent },
] as const)('the nearby list of kind $kind', ({ kind, createGathering }) => {
  test('holds only unfinished gatherings', async () => {
    const { id } = await createGathering(host);
    await createGathering(host, { startAt: Date.now() - DAY_MS });

    expect(await listNearbyIds(kind)).toEqual([id]);
  });

  test('fills its limit without a host who blocked the caller', async () => {
    const blocker = await createOwner({ home: host.home });
    await createBlock(blocker, viewer);
    await createGathering(blocker, { startAt: Date.now() + HOUR_MS });
    const { id } = await createGathering(host);

    expect(await listNearbyIds(kind, 1)).toEqual([id]);
  });
});

test.each(['friends', 'private'] as const)(
  'the nearby list omits a %s walk',
  async (visibility) => {
    await createPlannedWalk(host, { visibility });

    expect(await listNearbyIds('walk')).toEqual([]);
  },
);

describe("the list of friends' walks", () => {
  beforeEach(() => createFriendship(host, viewer));

  test('keeps a distant walk that becomes public', async () => {
    const { id } = await createPlannedWalk(host, { visibility: 'friends' });

    await host.call(updatePlannedWalkContract, { id, changes: { visibility: 'public' } });

    expect(await listFriendWalkIds()).toEqual([id]);
  });

  test('holds a private walk only with an invitation', async () => {
    const { id } = await createPlannedWalk(host, { visibility: 'private' });
    await createPlannedWalk(host, { visibility: 'private' });

    await inviteFriend(host, viewer, id);

    expect(await listFriendWalkIds()).toEqual([id]);
  });

  test('omits the walk of an unrelated owner', async () => {
    await createPlannedWalk(await createOwner());

    expect(await listFriendWalkIds()).toEqual([]);
  });
});
