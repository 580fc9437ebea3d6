import { useTranslation } from 'react-i18next';
import { formatDay, formatLength } from '../../lib/i18n/format';
import type { DestinationOption } from '../../lib/walking/destinations';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

const TILES: Record<DestinationOption['kind'], { icon: IconName; tone: Tone }> = {
  recent: { icon: 'history', tone: 'blue' },
  'saved-place': { icon: 'star', tone: 'amber' },
  park: { icon: 'tree', tone: 'green' },
  'dog-park': { icon: 'dog-side', tone: 'green' },
};

interface DestinationRowProps {
  option: DestinationOption;
  now: number;
  onPress: () => void;
}

export function DestinationRow({ option, now, onPress }: DestinationRowProps) {
  const { t } = useTranslation('walking');
  const { kind, destination, distanceM, dogCount, parkTags, usedAt } = option;
  const details = [
    distanceM === 0 ? t('picker.inside') : formatLength(distanceM),
    ...parkTags.map((tag) => t(`picker.parkTags.${tag}`)),
    ...(usedAt ? [formatDay(usedAt, now)] : []),
  ];

  return (
    <ListRow
      title={destination.name}
      subtitle={details.join(' · ')}
      leading={<IconTile {...TILES[kind]} />}
      trailing={
        dogCount > 0 && <Tag tone="green" label={t('picker.dogsThere', { count: dogCount })} />
      }
      onPress={onPress}
    />
  );
}
