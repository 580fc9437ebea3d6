import type { Dog, DogSummary } from '@crosspaws/domain/dogs/dog';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useDogById } from '../../hooks/dogs/use-dogs';
import { useFriendship } from '../../hooks/friends/use-friendships';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { DogPortrait } from '../dogs/DogPortrait';
import { AddFriendButton } from '../friends/AddFriendButton';
import { LoadStateRow } from '../offline/LoadStateRow';
import { ListRow } from '../ui/ListRow';

interface PassedDogRowProps {
  dogId: string;
  /** Shown while the dog's profile is not available. */
  dogSummary?: DogSummary;
  isFlush?: boolean;
}

interface LoadedDogRowProps {
  dog: Dog;
  isFlush?: boolean;
  onPress: () => void;
}

function LoadedDogRow({ dog, ...rowProps }: LoadedDogRowProps) {
  const { t } = useTranslation(['walk-history', 'friends']);
  const { profile } = useOwnerIdentity(dog.ownerId);
  const { state } = useFriendship(dog.ownerId);
  const details = compact([
    profile && t('withNames', { names: profile.displayName }),
    state === 'accepted' && t('friends:friendMark'),
  ]);

  return (
    <ListRow
      {...rowProps}
      title={dog.name}
      subtitle={details.join(' · ')}
      leading={<DogPortrait dog={dog} />}
      trailing={state !== 'accepted' && <AddFriendButton ownerId={dog.ownerId} />}
    />
  );
}

export function PassedDogRow({ dogId, dogSummary, isFlush }: PassedDogRowProps) {
  const navigation = useAppNavigation();
  const { document: dog, status } = useDogById(dogId);
  const rowProps = { isFlush, onPress: () => navigation.navigate('DogProfile', { dogId }) };

  if (dog) return <LoadedDogRow {...rowProps} dog={dog} />;
  if (!dogSummary) return <LoadStateRow status={status === 'error' ? 'ready' : status} />;
  return (
    <ListRow {...rowProps} title={dogSummary.name} leading={<DogPortrait dog={dogSummary} />} />
  );
}
