import { DAY_MS } from '@crosspaws/domain/core/time';
import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { getCollection } from '@crosspaws/functions/core/firestore';
import { drawSeedDog } from '../dog-portraits';
import type { SeedContext } from '../seed-context';

const GALLERIES = [
  { ownerId: 'ana', dogId: 'biscuit', variants: [1, 2, 3, 4, 5, 6, 0] },
  { ownerId: 'ana', dogId: 'luna', variants: [3, 5] },
  { ownerId: 'diego', dogId: 'mochi', variants: [2, 4, 6] },
  { ownerId: 'elena', dogId: 'nala', variants: [5, 1, 4, 2] },
];

export async function seedFeature({ db, now, uploadPhoto }: SeedContext): Promise<void> {
  for (const { ownerId, dogId, variants } of GALLERIES) {
    for (const [index, variant] of variants.entries()) {
      const id = `${dogId}-photo-${variant}`;
      const url = await uploadPhoto(ownerId, await drawSeedDog(dogId, variant));
      await getCollection(db, photoCollection)
        .doc(id)
        .set({ id, ownerId, dogId, url, createdAt: now - (index + 1) * DAY_MS });
    }
  }
}
