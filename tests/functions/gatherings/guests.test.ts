import { DAY_MS } from '@crosspaws/domain/core/time';
import { listGuestsContract } from '@crosspaws/domain/gatherings/agenda';
import { setWalkParticipationContract } from '@crosspaws/domain/planned-walks/planned-walk';
import { createEvent, joinEvent } from '../../support/fixtures/events';
import { blockOwner } from '../../support/fixtures/moderation';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { createPlannedWalk, joinPlannedWalk } from '../../support/fixtures/planned-walks';
import { fetchDocumentAs } from '../../support/client-reads';
import { createBlock, createDog, createOwner, type TestOwner } from '../../support/owners';

let host: TestOwner;
let guest: TestOwner;
let viewer: TestOwner;

beforeEach(async () => {
  [host, guest, viewer] = await Promise.all([createOwner(), createOwner(), createOwner()]);
});

describe.each([
  { kind: 'walk', createGathering: createPlannedWalk, joinGathering: joinPlannedWalk },
  { kind: 'event', createGathering: createEvent, joinGathering: joinEvent },
] as const)('a guest of a public $kind', ({ kind, createGathering, joinGathering }) => {
  let id: string;

  beforeEach(async () => {
    ({ id } = await createGathering(host));
    await joinGathering(guest, id);
  });

  test('is not named in its summary', async () => {
    const summary = (await fetchDocumentAs(viewer, `${kind}Summaries`, id)).data();

    expect(summary).toMatchObject({ unnamedGuestCount: 1 });
    expect(JSON.stringify(summary)).not.toContain(guest.uid);
  });

  test('is listed to a viewer', async () => {
    const { guests } = await viewer.call(listGuestsContract, { kind, id });

    expect(guests).toMatchObject([{ ownerId: guest.uid }]);
  });

  test('is hidden from a viewer whom they blocked', async () => {
    await createBlock(guest, viewer);

    expect(await viewer.call(listGuestsContract, { kind, id })).toEqual({
      guests: [],
      hasBlockedGuest: false,
    });
  });

  test('is hidden from a viewer whom the host blocked', async () => {
    await createBlock(host, viewer);

    await expect(viewer.call(listGuestsContract, { kind, id })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('is hidden once it has ended', async () => {
    const past = await createGathering(host, { startAt: Date.now() - DAY_MS });

    await expect(viewer.call(listGuestsContract, { kind, id: past.id })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('causes a warning for a viewer who blocked them, also after blocking back', async () => {
    await Promise.all([createBlock(viewer, guest), createBlock(guest, viewer)]);

    expect(await viewer.call(listGuestsContract, { kind, id })).toEqual({
      guests: [],
      hasBlockedGuest: true,
    });
  });

  test('is notified when somebody whom they blocked joins', async () => {
    await createBlock(guest, viewer);

    await joinGathering(viewer, id);

    expect(await listNotifiedUids(id, `${kind}-blocked-guest`)).toEqual([guest.uid]);
  });

  test('causes a notification to their blocker who joins', async () => {
    await createBlock(viewer, guest);

    await joinGathering(viewer, id);

    expect(await listNotifiedUids(id, `${kind}-blocked-guest`)).toEqual([viewer.uid]);
  });

  test('is notified on blocking another guest', async () => {
    await joinGathering(viewer, id);

    await blockOwner(guest, viewer);

    expect(await listNotifiedUids(id, `${kind}-blocked-guest`)).toEqual([guest.uid]);
  });
});

test('hides the guests of a friends-only walk from an unrelated owner', async () => {
  const { id } = await createPlannedWalk(host, { visibility: 'friends' });

  await expect(viewer.call(listGuestsContract, { kind: 'walk', id })).rejects.toMatchObject({
    code: 'not-found',
  });
});

describe("a guest's dogs", () => {
  async function joinWithDogs(walkId: string, dogIds: string[]) {
    await guest.call(setWalkParticipationContract, { walkId, isGoing: true, dogIds });
    return (await viewer.call(listGuestsContract, { kind: 'walk', id: walkId })).guests;
  }

  test('can change after the join', async () => {
    const [firstDog, secondDog] = await Promise.all([createDog(guest), createDog(guest)]);
    const { id } = await createPlannedWalk(host);
    await joinWithDogs(id, [firstDog.id, secondDog.id]);

    expect(await joinWithDogs(id, [secondDog.id])).toMatchObject([{ dogIds: [secondDog.id] }]);
  });

  test("exclude another owner's dog", async () => {
    const dog = await createDog(host);
    const { id } = await createPlannedWalk(host);

    expect(await joinWithDogs(id, [dog.id])).toMatchObject([{ dogIds: [] }]);
  });
});
