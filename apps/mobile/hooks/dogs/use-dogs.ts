import type { Dog } from '@crosspaws/domain/dogs/dog';
import { getDogQuery, getOwnerDogsQuery } from '../../lib/dogs/dog-queries';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

export function useMyDogs() {
  return useLiveList(getOwnerDogsQuery(useSession().uid));
}

/** Own dogs come from their persisted list, so that they open offline too. */
export function useDogById(dogId: string | undefined): LiveDocument<Dog> {
  const myDogs = useMyDogs();
  const ownDog = myDogs.items.find((dog) => dog.id === dogId);
  const otherDog = useLiveDocument(dogId && !ownDog ? getDogQuery(dogId) : null);
  return ownDog ? { ...myDogs, document: ownDog } : otherDog;
}
