import { buildBlankCareCard, type CareCard } from '@crosspaws/domain/care/care-card';
import {
  getCareCardQuery,
  getCareGrantsQuery,
  getMedicationsQuery,
} from '../../lib/care/care-queries';
import type { CaredDog } from '../../lib/care/cared-dog';
import type { DogKey } from '../../lib/dogs/dog-records';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList, type LiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useMyDogs } from '../dogs/use-dogs';

/** The unexpired grants whose `field` names the user. They expire offline too. */
export function useCareGrants(field: 'ownerId' | 'sitterId') {
  const now = useNow();
  const grants = useLiveList(getCareGrantsQuery(field, useSession().uid));
  return { ...grants, items: grants.items.filter(({ endAt }) => endAt > now) };
}

/** The user's own dogs, then those whose sitter they are. It is `ready` once both lists are. */
export function useCaredDogs(): LiveList<CaredDog> {
  const ownDogs = useMyDogs();
  const grants = useCareGrants('sitterId');
  const otherDogs = grants.items.map((grant) => ({ ...grant.dog, ownerId: grant.ownerId, grant }));
  const loadState = ownDogs.status === 'ready' ? grants : ownDogs;
  return { ...loadState, items: [...ownDogs.items, ...otherDogs] };
}

export function useMedications(dog: DogKey) {
  return useLiveList(getMedicationsQuery(dog));
}

export function useCareCard(dog: DogKey) {
  return useLiveDocument(getCareCardQuery(dog));
}

/** An edit sends only its changes, so it can start from a blank card while none is known. */
export function useEditableCareCard(dog: DogKey): LiveDocument<CareCard> {
  const card = useCareCard(dog);
  if (card.document || card.status === 'loading' || card.status === 'error') return card;
  return { ...card, document: buildBlankCareCard(dog.ownerId, dog.id) };
}
