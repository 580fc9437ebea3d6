import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import type { Destination } from '@crosspaws/domain/walking/destination';
import { minBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useNearbyParks } from '../../hooks/walking/use-nearby-parks';
import { formatLength } from '../../lib/i18n/format';
import { toParkDestination } from '../../lib/walking/destinations';
import { Notice } from '../ui/Notice';

interface NearestParkOfferProps {
  point: Point;
  onAccept: (place: Destination) => void;
}

export function NearestParkOffer({ point, onAccept }: NearestParkOfferProps) {
  const { t } = useTranslation('events');
  const { parks } = useNearbyParks(point);
  const park = minBy(parks, (candidate) => getDistanceM(point, candidate));
  if (!park) return null;

  const place = toParkDestination(park);
  return (
    <Notice
      tone="green"
      icon="tree"
      title={t('place.nearestPark', { name: place.name })}
      message={t('place.nearestParkDistance', {
        distance: formatLength(getDistanceM(point, park)),
      })}
      action={{ label: t('place.meetAtPark'), onPress: () => onAccept(place) }}
    />
  );
}
