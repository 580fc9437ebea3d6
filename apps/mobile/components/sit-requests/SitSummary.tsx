import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { formatSitDates, formatSitFacts } from '../../lib/sit-requests/sit-text';
import { sizes, spacing } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { TemperamentTag } from '../dogs/TemperamentTag';
import { AppText } from '../ui/AppText';

interface SitSummaryProps {
  request: SitRequest;
}

export function SitSummary({ request }: SitSummaryProps) {
  const now = useNow();
  const temperament = getPrimaryTemperament(request.dog.temperament);

  return (
    <View style={styles.summary}>
      <DogPortrait dog={request.dog} size={sizes.avatarLarge} />
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <AppText variant="headline" style={styles.name}>
            {request.dog.name}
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
  text: { flex: 1, gap: spacing.xxs },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
