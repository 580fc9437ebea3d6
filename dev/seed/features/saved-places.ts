import { savedPlaceCollection } from '@crosspaws/domain/saved-places/saved-place';
import { getCollection } from '@crosspaws/functions/core/firestore';
import type { SeedContext } from '../seed-context';

const PLACES = [
  { id: 'ana-beach', ownerId: 'ana', name: 'The swimming spot', lat: -34.9155, lng: -56.1708 },
  { id: 'ana-vet', ownerId: 'ana', name: "Biscuit's vet", lat: -34.9103, lng: -56.1511 },
  { id: 'bruno-lighthouse', ownerId: 'bruno', name: 'Lighthouse', lat: -34.9335, lng: -56.1606 },
];

export async function seedFeature({ db, now }: SeedContext): Promise<void> {
  const places = getCollection(db, savedPlaceCollection);
  await Promise.all(PLACES.map((place) => places.doc(place.id).set({ ...place, createdAt: now })));
}
