import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import { MIN_OFFSET_M } from '@crosspaws/domain/presence/sharing';
import type { ForecastDog, MayCrossDog } from '@crosspaws/domain/walking/dog-forecast';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLength } from '../../lib/i18n/format';
import { formatCrossing, formatRelation } from '../../lib/walking/forecast-text';
import { formatWalkingTime } from '../../lib/walking/guidance-text';
import { ActiveDogRow } from '../presence/ActiveDogRow';
import { AppText } from '../ui/AppText';

interface ListedDogRowProps {
  listedDog: ForecastDog | MayCrossDog;
  isMarked: boolean;
  onSelect: (dogId: string) => void;
}

export function ListedDogRow({ listedDog, isMarked, onSelect }: ListedDogRowProps) {
  const { t } = useTranslation(['walking', 'dogs', 'friends']);
  const { dog } = listedDog;
  const temperament = getPrimaryTemperament(dog.temperament);

  function describeReach({ distanceM, timeToReachS, isPassed }: ForecastDog) {
    if (isPassed) return { time: t('dogs.passed'), distance: null };
    const distance = distanceM < MIN_OFFSET_M ? t('dogs.close') : formatLength(distanceM);
    return { time: formatWalkingTime(timeToReachS), distance };
  }

  const isOnRoute = 'timeToReachS' in listedDog;
  const reach = isOnRoute ? describeReach(listedDog) : null;
  const details = compact([
    isOnRoute ? formatRelation(listedDog) : formatCrossing(listedDog),
    isMarked && t('detour.marked'),
  ]);
  const labelParts = [
    dog.name,
    temperament && t(`dogs:temperament.${temperament}`),
    reach?.time,
    reach?.distance,
    ...details,
    dog.isFriend && t('friends:friendMark'),
  ];

  return (
    <ActiveDogRow
      dog={dog}
      subtitle={details.join(' · ')}
      label={compact(labelParts).join(', ')}
      trailing={
        reach && (
          <View aria-hidden style={styles.reach}>
            <AppText variant={reach.distance ? 'headline' : 'secondary'}>{reach.time}</AppText>
            {reach.distance && <AppText variant="caption">{reach.distance}</AppText>}
          </View>
        )
      }
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  reach: { alignItems: 'flex-end' },
});
