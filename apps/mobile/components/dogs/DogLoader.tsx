import type { Dog } from '@crosspaws/domain/dogs/dog';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/core/use-session';
import { useDogById } from '../../hooks/dogs/use-dogs';
import type { Synced } from '../../lib/offline/pending-changes';
import { LoadStateScreen } from '../offline/LoadStateScreen';

interface DogLoaderProps {
  dogId: string;
  title: string;
  isOwnerOnly?: boolean;
  children: (dog: Synced<Dog>) => ReactNode;
}

/** Renders a screen about a dog, or its load state while the dog is unavailable to the user. */
export function DogLoader({ dogId, title, isOwnerOnly, children }: DogLoaderProps) {
  const { uid } = useSession();
  const { document: dog, ...loadState } = useDogById(dogId);
  const isVisible = dog !== null && (!isOwnerOnly || dog.ownerId === uid);

  return isVisible ? children(dog) : <LoadStateScreen title={title} state={loadState} />;
}
