import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { formatSitDates, formatSitDogNames, formatSitFacts } from '../../lib/sit-requests/sit-text';
import { sizes, spacing } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { TemperamentTag } from '../dogs/TemperamentTag';
import { AppText } from '../ui/AppText';

interface SitSummaryProps {
  request: SitRequest;
}

/** Two or more dogs share the frame of one portrait, which shows the first two. */
function Portraits({ dogs }: { dogs: DogSummary[] }) {
  if (dogs.length === 1) return <DogPortrait dog={dogs[0]} size={sizes.avatarLarge} />;

  return (
    <View style={styles.portraits}>
      <DogPortrait dog={dogs[0]} size={sizes.tile} />
      <View style={styles.secondPortrait}>
        <DogPortrait dog={dogs[1]} size={sizes.tile} />
      </View>
    </View>
  );
}

export function SitSummary({ request }: SitSummaryProps) {
  const now = useNow();
  const temperament = getPrimaryTemperament(request.dogs.flatMap((dog) => dog.temperament));

  return (
    <View style={styles.summary}>
      <Portraits dogs={request.dogs} />
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <AppText variant="headline" style={styles.name}>
            {formatSitDogNames(request)}
          </AppText>
          {temperament && <TemperamentTag temperament={temperament} />}
        </View>
        <AppText variant="secondary" color="text" isStrong>
          {formatSitDates(request, now)}
        </AppText>
        <AppText variant="caption">{formatSitFacts(request)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  portraits: { width: sizes.avatarLarge, height: sizes.avatarLarge },
  secondPortrait: { position: 'absolute', right: 0, bottom: 0 },
  text: { flex: 1, gap: spacing.xxs },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
