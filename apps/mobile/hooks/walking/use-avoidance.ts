import { getAvoidance } from '@crosspaws/domain/walking/avoidance';
import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { useEffect } from 'react';
import { setWalkDogs } from '../../lib/walking/walk-detours';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSession } from '../core/use-session';
import { useKeyedState } from '../map/use-keyed-state';
import { useWalkDogs } from './use-walk-dogs';

/**
 * The user's dogs on this walk and the dogs to avoid, which it also applies to a running walk. The
 * user's marks last until the walk ends.
 */
export function useAvoidance() {
  const session = useSession();
  const walkDogs = useWalkDogs();
  const storedDogIds = useActiveWalkStore((state) => state.walk?.avoidance.markedDogIds);
  const hasEnded = useActiveWalkStore((state) => state.summary !== null);
  const [editedDogIds, setEditedDogIds] = useKeyedState<string[]>(hasEnded);
  const markedDogIds = editedDogIds ?? storedDogIds ?? [];
  const avoidance = getAvoidance(walkDogs, markedDogIds);

  useEffect(() => {
    setWalkDogs(session, { dogs: walkDogs, avoidance }).catch(
      session.services.errorReporter.report,
    );
  }, [session, walkDogs, avoidance]);

  function setDogMarked(dogId: string, isMarked: boolean) {
    setEditedDogIds(isMarked ? union(markedDogIds, [dogId]) : without(markedDogIds, dogId));
  }

  return { walkDogs, avoidance, setDogMarked };
}
