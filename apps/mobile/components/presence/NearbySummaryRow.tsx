import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useTranslation } from 'react-i18next';
import { useSearchRadius } from '../../hooks/map/use-search-radius';
import { formatLength, formatNameList } from '../../lib/i18n/format';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { PortraitStack } from './PortraitStack';

const MAX_NAMED_DOG_COUNT = 2;

interface NearbySummaryRowProps {
  /** Nearest first. Empty while they are unknown. */
  dogs: ActiveDog[];
  isLoading: boolean;
  /** Makes the length of `dogs` a lower bound. */
  isTruncated: boolean;
  onPress: () => void;
}

/** Says which friends' dogs are out, and how many dogs in all. */
export function NearbySummaryRow({ dogs, isLoading, isTruncated, onPress }: NearbySummaryRowProps) {
  const { t } = useTranslation(['presence', 'walking']);
  const { radiusM } = useSearchRadius();
  if (dogs.length === 0) {
    const title = t(isLoading ? 'walking:dogs.loading' : 'nearby.unknown');
    return <ListRow isFlush title={title} leading={<IconTile icon="paw" tone="neutral" />} />;
  }

  const friendDogs = dogs.filter(({ isFriend }) => isFriend);
  const distance = formatLength(radiusM);
  const dogTotal = isTruncated
    ? t('nearby.minDogCount', { dogCount: dogs.length, distance })
    : t('nearby.dogCount', { count: dogs.length, distance });

  function describeFriends() {
    const names = friendDogs.map(({ name }) => name);
    const shownNames =
      names.length > MAX_NAMED_DOG_COUNT
        ? [names[0], t('nearby.more', { dogCount: names.length - 1 })]
        : names;
    const count = uniqBy(friendDogs, ({ ownerId }) => ownerId).length;
    return {
      title: t('sharing.dogsOut', { names: formatNameList(shownNames), count: names.length }),
      subtitle: `${t('nearby.friendCount', { count })} · ${dogTotal}`,
    };
  }

  const hasFriends = friendDogs.length > 0;
  const text = hasFriends ? describeFriends() : { title: dogTotal, subtitle: t('nearby.hint') };
  return (
    <ListRow
      {...text}
      isFlush
      leading={<PortraitStack isWide dogs={hasFriends ? friendDogs : dogs} />}
      onPress={onPress}
    />
  );
}
