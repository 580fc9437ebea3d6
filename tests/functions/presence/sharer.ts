import { settingsCollection } from '@crosspaws/domain/account/settings';
import { movePoint, type Point } from '@crosspaws/domain/geo/point';
import { presenceCollection, type Visibility } from '@crosspaws/domain/presence/presence';
import { readDocument } from '../../support/admin';
import { createId } from '../../support/ids';
import { createDog, createOwner } from '../../support/owners';
import {
  buildReportedFix,
  findNearbyPresence,
  readPresence,
  startSharing,
} from '../../support/presence';

/** An owner with one dog, standing at `position`, 2 km from home. */
export async function createSharer(home?: Point) {
  const owner = await createOwner({ home });
  const dog = await createDog(owner);
  const position = movePoint(owner.home, 2000, 45);
  return {
    ...owner,
    dog,
    position,
    readPresence: () => readPresence(owner),
    isVisibleTo: async (viewer: { uid: string }) =>
      (await findNearbyPresence(viewer, position)).some(({ ownerId }) => ownerId === owner.uid),
    requirePresence: async () => presenceCollection.schema.parse(await readPresence(owner)),
    readShareLocation: async () =>
      (await readDocument(settingsCollection, owner.uid))?.shareLocation,
    startSharing: (visibility?: Visibility) => startSharing(owner, [dog], position, visibility),
    buildStartRequest: (point = position) => ({
      action: 'start' as const,
      sharingId: createId(),
      dogIds: [dog.id],
      visibility: 'public' as const,
      fix: buildReportedFix(point),
    }),
  };
}

export type Sharer = Awaited<ReturnType<typeof createSharer>>;
