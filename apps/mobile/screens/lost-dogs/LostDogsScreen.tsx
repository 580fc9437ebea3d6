import { getDistanceM } from '@crosspaws/domain/geo/point';
import { LOST_DOG_RADIUS_M } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FoundDogRow } from '../../components/found-dogs/FoundDogRow';
import { LostReportCard } from '../../components/lost-dogs/LostReportCard';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StateMessage } from '../../components/ui/StateMessage';
import { useFindMeRows } from '../../hooks/lost-dogs/use-find-me-rows';
import { useUserPosition } from '../../hooks/map/use-user-position';
import { formatLength } from '../../lib/i18n/format';
import type { ScreenProps } from '../../navigation/route-params';
import { spacing } from '../../theme/tokens';

export function LostDogsScreen({ navigation }: ScreenProps<'LostDogs'>) {
  const { t } = useTranslation(['lost-dogs', 'found-dogs']);
  const rows = useFindMeRows();
  const position = useUserPosition();
  const distance = formatLength(LOST_DOG_RADIUS_M);

  return (
    <Screen
      title={t('title')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('found-dogs:picker.title')}
            onPress={() => navigation.navigate('MissingDogPicker')}
          />
          <Button
            label={t('list.post')}
            onPress={() => navigation.navigate('LostReportEditor', {})}
          />
        </ButtonRow>
      }
    >
      <LiveFlatList
        list={rows}
        renderItem={({ item: { record, section, isSectionStart } }) => (
          <View style={styles.row}>
            {isSectionStart && <SectionLabel title={t(`list.sections.${section}`, { distance })} />}
            {'finderId' in record ? (
              <ListGroup>
                <FoundDogRow foundDog={record} origin={position} />
              </ListGroup>
            ) : (
              <LostReportCard
                report={record}
                distanceM={getDistanceM(position, record)}
                onPress={() => navigation.navigate('LostReport', { reportId: record.id })}
              />
            )}
          </View>
        )}
        emptyState={
          <StateMessage
            icon="home-heart"
            tone="green"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage', { distance })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
