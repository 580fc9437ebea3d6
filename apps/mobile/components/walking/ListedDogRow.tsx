import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import { MIN_OFFSET_M } from '@crosspaws/domain/presence/sharing';
import type { ListedDog } from '@crosspaws/domain/walking/crossed-dogs';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLength, formatMinutes } from '../../lib/i18n/format';
import { toWalkingMinutes } from '../../lib/walking/guidance-text';
import { DogPortrait } from '../dogs/DogPortrait';
import { TemperamentTag } from '../dogs/TemperamentTag';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

interface ListedDogRowProps {
  listedDog: ListedDog;
  isMarked: boolean;
  onSelect: (dogId: string) => void;
}

export function ListedDogRow({ listedDog, isMarked, onSelect }: ListedDogRowProps) {
  const { t } = useTranslation(['walking', 'dogs']);
  const { dog, distanceM, timeToReachS, isPassed } = listedDog;
  const temperament = getPrimaryTemperament(dog.temperament);
  const time = isPassed ? t('dogs.passed') : formatMinutes(toWalkingMinutes(timeToReachS));
  const distance = distanceM < MIN_OFFSET_M ? t('dogs.close') : formatLength(distanceM);
  const mark = isMarked ? t('detour.marked') : null;
  const labelParts = [
    dog.name,
    temperament && t(`dogs:temperament.${temperament}`),
    time,
    !isPassed && distance,
    mark,
  ];

  return (
    <ListRow
      isFlush
      title={dog.name}
      titleAccessory={temperament && <TemperamentTag temperament={temperament} />}
      subtitle={mark}
      label={compact(labelParts).join(', ')}
      leading={<DogPortrait dog={dog} />}
      trailing={
        <View aria-hidden style={styles.reach}>
          <AppText variant={isPassed ? 'secondary' : 'headline'}>{time}</AppText>
          {!isPassed && <AppText variant="caption">{distance}</AppText>}
        </View>
      }
      onPress={() => onSelect(dog.id)}
    />
  );
}

const styles = StyleSheet.create({
  reach: { alignItems: 'flex-end' },
});
