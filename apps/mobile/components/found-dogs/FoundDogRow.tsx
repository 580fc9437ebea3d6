import type { FoundDog } from '@crosspaws/domain/found-dogs/found-dog';
import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { formatLength, formatTimeAgo } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { ListRow } from '../ui/ListRow';

/** About two lines of a row's title. */
const MAX_TITLE_LENGTH = 50;

interface FoundDogRowProps {
  foundDog: Synced<FoundDog>;
  /** The point from which the distance is measured. */
  origin: Point;
}

export function FoundDogRow({ foundDog, origin }: FoundDogRowProps) {
  const { t } = useTranslation(['found-dogs', 'lost-dogs']);
  const navigation = useAppNavigation();
  const now = useNow();
  const { id, description, size, custody, foundAt, photoUrl } = foundDog;
  const [firstSentence] = description.split(/\.\s|\n/);
  const isTitle = firstSentence !== '' && firstSentence.length <= MAX_TITLE_LENGTH;
  const title = isTitle ? firstSentence : t(`sizedDog.${size}`);
  const details = [
    t(`lost-dogs:status.${custody}`),
    formatLength(getDistanceM(origin, foundDog)),
    formatTimeAgo(foundAt, now),
  ];

  return (
    <ListRow
      title={title}
      subtitle={details.join(' · ')}
      leading={<DogPortrait dog={{ name: title, photoUrl }} size={sizes.avatarLarge} />}
      onPress={() => navigation.navigate('FoundDog', { foundDogId: id })}
    >
      <WriteStatusLabel status={foundDog.writeStatus} />
    </ListRow>
  );
}
