import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useHealthRecords, useVaccinations } from '../../hooks/health/use-health-data';

interface DogHealthListenerProps {
  dogId: string;
}

function DogHealthListener({ dogId }: DogHealthListenerProps) {
  useHealthRecords(dogId);
  useVaccinations(dogId);
  return null;
}

/** Keeps every own dog's health data in the persisted cache, also while no screen shows it. */
export function HealthPrefetcher() {
  return useMyDogs().items.map(({ id }) => <DogHealthListener key={id} dogId={id} />);
}
