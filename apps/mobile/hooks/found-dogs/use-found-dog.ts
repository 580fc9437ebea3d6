import type { FoundDog } from '@crosspaws/domain/found-dogs/found-dog';
import {
  getFoundDogQuery,
  getFoundDogsQuery,
  getOwnFoundDogsQuery,
} from '../../lib/found-dogs/found-dog-queries';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { mergeLiveLists, useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useAlertAreas } from '../lost-dogs/use-nearby-lost-reports';

/** The open posts around the user and their home area, and the user's own at any distance. */
export function useFoundDogs() {
  const nearbyQuery = getFoundDogsQuery(useAlertAreas());
  return mergeLiveLists([
    useLiveList({ ...nearbyQuery, cacheKey: 'found-dogs/nearby' }),
    useLiveList(getOwnFoundDogsQuery(useSession().uid)),
  ]);
}

/** Until the post loads, it comes from the persisted lists, so that it opens offline too. */
export function useFoundDog(foundDogId: string | undefined): LiveDocument<FoundDog> {
  const liveDog = useLiveDocument(foundDogId ? getFoundDogQuery(foundDogId) : null);
  const listedDog = useFoundDogs().items.find(({ id }) => id === foundDogId);

  if (liveDog.status === 'ready' || !listedDog) return liveDog;
  return { ...liveDog, status: 'ready', document: listedDog };
}
