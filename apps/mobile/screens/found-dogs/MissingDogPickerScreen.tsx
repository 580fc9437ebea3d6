import { getDistanceM } from '@crosspaws/domain/geo/point';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DogCoverPhoto } from '../../components/dogs/DogCoverPhoto';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useSession } from '../../hooks/core/use-session';
import { useNearbyLostReports } from '../../hooks/lost-dogs/use-nearby-lost-reports';
import { useUserPosition } from '../../hooks/map/use-user-position';
import { formatLength } from '../../lib/i18n/format';
import { formatLostDogTraits } from '../../lib/lost-dogs/report-text';
import type { ScreenProps } from '../../navigation/route-params';
import { spacing } from '../../theme/tokens';

interface MissingDogCardProps {
  dog: LostReport['dog'];
  distanceM: number;
  onPress: () => void;
}

function MissingDogCard({ dog, distanceM, onPress }: MissingDogCardProps) {
  const { t } = useTranslation('found-dogs');
  const traits = formatLostDogTraits(dog);
  const lastSeen = t('picker.lastSeen', { distance: formatLength(distanceM) });

  return (
    <Card label={[dog.name, traits, lastSeen].join(', ')} onPress={onPress} style={styles.card}>
      <View style={styles.photo}>
        <DogCoverPhoto dog={dog} />
      </View>
      <View style={styles.text}>
        <AppText variant="title">{dog.name}</AppText>
        <AppText variant="caption">{traits}</AppText>
        <AppText variant="caption">{lastSeen}</AppText>
      </View>
    </Card>
  );
}

export function MissingDogPickerScreen({ navigation }: ScreenProps<'MissingDogPicker'>) {
  const { t } = useTranslation('found-dogs');
  const { uid } = useSession();
  const position = useUserPosition();
  const reports = useNearbyLostReports();
  const items = sortBy(
    reports.items.filter(({ ownerId }) => ownerId !== uid),
    [(report) => getDistanceM(position, report)],
  );
  const hasItems = items.length > 0;

  /** The report stays under the form, so that the finder can message its owner next. */
  function reportSighting(reportId: string) {
    navigation.navigate('LostReport', { reportId });
    navigation.navigate('SightingEditor', { reportId });
  }

  const header = (
    <View>
      <AppText role="heading" variant="title">
        {t('picker.question')}
      </AppText>
      <AppText variant="secondary">{t('picker.hint')}</AppText>
    </View>
  );

  return (
    <Screen
      title={t('picker.title')}
      footer={
        <Button
          label={t(hasItems ? 'picker.noMatch' : 'picker.post')}
          onPress={() => navigation.replace('FoundDogEditor', {})}
        />
      }
    >
      <LiveFlatList
        list={{ ...reports, items }}
        ListHeaderComponent={hasItems ? header : null}
        renderItem={({ item }) => (
          <MissingDogCard
            dog={item.dog}
            distanceM={getDistanceM(position, item)}
            onPress={() => reportSighting(item.id)}
          />
        )}
        emptyState={
          <StateMessage
            icon="dog-side"
            tone="blue"
            title={t('picker.emptyTitle')}
            message={t('picker.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  photo: { aspectRatio: 3 / 2 },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
