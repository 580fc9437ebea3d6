import { toDogSummary, type DogSummary } from '@crosspaws/domain/dogs/dog';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore } from '../../stores/sharing-store';
import { useMyDogs } from '../dogs/use-dogs';
import { useOwnLostReports } from '../lost-dogs/use-lost-report';

/**
 * The dogs that are shared, on the running walk or just picked. Otherwise the preselection: the
 * last ones chosen, or else all of the user's, without those reported missing.
 */
export function useWalkDogs(): DogSummary[] {
  const myDogs = useMyDogs();
  const ownReports = useOwnLostReports();
  const sharedIds = useSharingStore((state) => state.period?.dogIds);
  const pickedIds = useSharingStore((state) => state.pickedDogIds);
  const previousIds = useSharingStore((state) => state.choice.dogIds);
  const storedDogs = useActiveWalkStore((state) => state.walk?.dogs);
  if (myDogs.status !== 'ready') return storedDogs ?? [];

  const missingIds = ownReports.items
    .filter(({ status }) => status === 'missing')
    .map(({ dog }) => dog.id);
  const presentDogs = myDogs.items.filter(({ id }) => !missingIds.includes(id));
  const explicitIds = sharedIds ?? storedDogs?.map(({ id }) => id) ?? pickedIds ?? [];
  const candidates = [
    myDogs.items.filter(({ id }) => explicitIds.includes(id)),
    presentDogs.filter(({ id }) => previousIds.includes(id)),
  ];
  return (candidates.find((dogs) => dogs.length > 0) ?? presentDogs).map(toDogSummary);
}
