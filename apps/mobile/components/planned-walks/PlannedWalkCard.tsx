import {
  countParticipants,
  getWalkStatus,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { useDogById } from '../../hooks/dogs/use-dogs';
import { usePlannedWalkTitle } from '../../hooks/planned-walks/use-planned-walk';
import { formatAttendance } from '../../lib/gatherings/attendance-text';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { GatheringCard } from '../gatherings/GatheringCard';
import { GatheringIcon } from '../gatherings/GatheringIcon';
import { PlannedWalkTags } from './PlannedWalkTags';

interface PlannedWalkCardProps {
  walk: Synced<PlannedWalk>;
}

export function PlannedWalkCard({ walk }: PlannedWalkCardProps) {
  const navigation = useAppNavigation();
  const title = usePlannedWalkTitle(walk);
  const dog = useDogById(walk.dogIds.at(0)).document;
  const isClosed = getWalkStatus(walk, useNow()) !== 'planned';
  const picture = dog ? (
    <DogPortrait dog={dog} size={sizes.avatarLarge} />
  ) : (
    <GatheringIcon icon="walk" tone="blue" />
  );

  return (
    <GatheringCard
      gathering={walk}
      title={title}
      picture={picture}
      attendanceText={formatAttendance({ count: countParticipants(walk), isClosed })}
      tags={<PlannedWalkTags walk={walk} />}
      onPress={() => navigation.navigate('PlannedWalk', { walkId: walk.id })}
    />
  );
}
