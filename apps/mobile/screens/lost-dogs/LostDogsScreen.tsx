import { getDistanceM } from '@crosspaws/domain/geo/point';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LostReportCard } from '../../components/lost-dogs/LostReportCard';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StateMessage } from '../../components/ui/StateMessage';
import { useLostReportRows } from '../../hooks/lost-dogs/use-lost-report-rows';
import { useUserPosition } from '../../hooks/map/use-user-position';
import type { ScreenProps } from '../../navigation/route-params';
import { spacing } from '../../theme/tokens';

export function LostDogsScreen({ navigation }: ScreenProps<'LostDogs'>) {
  const { t } = useTranslation('lost-dogs');
  const rows = useLostReportRows();
  const position = useUserPosition();

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="map-marker-alert"
          label={t('list.post')}
          onPress={() => navigation.navigate('LostReportEditor', {})}
        />
      }
    >
      <LiveFlatList
        list={rows}
        renderItem={({ item: { report, section, isSectionStart } }) => (
          <View style={styles.row}>
            {isSectionStart && <SectionLabel title={t(`list.sections.${section}`)} />}
            <LostReportCard
              report={report}
              distanceM={getDistanceM(position, report)}
              onPress={() => navigation.navigate('LostReport', { reportId: report.id })}
            />
          </View>
        )}
        emptyState={
          <StateMessage
            icon="home-heart"
            tone="green"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
