import { settingsCollection } from '@crosspaws/domain/account/settings';
import { movePoint, type Point } from '@crosspaws/domain/geo/point';
import { presenceCollection, type Presence } from '@crosspaws/domain/presence/presence';
import { readDocument } from '../../support/admin';
import { createId } from '../../support/ids';
import { createDog, createOwner } from '../../support/owners';
import { buildReportedFix, startSharing } from '../../support/presence';

/** An owner with one dog, standing at `position`, 2 km from home. */
export async function createSharer(home?: Point) {
  const owner = await createOwner({ home });
  const dog = await createDog(owner);
  const position = movePoint(owner.home, 2000, 45);
  const readPresence = () => readDocument(presenceCollection, owner.uid);
  return {
    ...owner,
    dog,
    position,
    readPresence,
    requirePresence: async () => presenceCollection.schema.parse(await readPresence()),
    readShareLocation: async () =>
      (await readDocument(settingsCollection, owner.uid))?.shareLocation,
    startSharing: (visibility?: Presence['visibility']) =>
      startSharing(owner, [dog], position, visibility),
    buildStartRequest: (point = position) => ({
      action: 'start' as const,
      sharingId: createId(),
      dogIds: [dog.id],
      visibility: 'public' as const,
      fix: buildReportedFix(point),
    }),
  };
}
