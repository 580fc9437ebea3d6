import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { Destination } from '@crosspaws/domain/walking/destination';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/core/use-theme';
import { useInitialPosition } from '../../hooks/map/use-initial-position';
import { useUserPosition } from '../../hooks/map/use-user-position';
import { spacing } from '../../theme/tokens';
import { PointPicker } from '../map/PointPicker';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TitleBar } from '../ui/TitleBar';
import { DestinationList } from '../walking/DestinationList';

interface PlacePickerModalProps {
  /** Where the map pin starts. Defaults to the user's position. */
  initialPoint: Point | null;
  onSelect: (place: Destination) => void;
  onCancel: () => void;
}

/** The list and the map share one Modal, because iOS cannot present one while another closes. */
export function PlacePickerModal({ initialPoint, onSelect, onCancel }: PlacePickerModalProps) {
  const { t } = useTranslation(['events', 'navigation', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [userPosition, setUserPosition] = useState(useUserPosition());
  useInitialPosition(setUserPosition);
  const [isMapVisible, setIsMapVisible] = useState(false);
  const hideMap = () => setIsMapVisible(false);

  const pinRow = (
    <View style={styles.pinRow}>
      <ListGroup>
        <ListRow
          title={t('place.dropPin')}
          subtitle={t('place.dropPinHint')}
          leading={<IconTile icon="map-marker" tone="blue" />}
          onPress={() => setIsMapVisible(true)}
        />
      </ListGroup>
    </View>
  );

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      onRequestClose={isMapVisible ? hideMap : onCancel}
    >
      <GestureHandlerRootView style={[styles.modal, { backgroundColor: colors.background }]}>
        {isMapVisible ? (
          <PointPicker
            title={t('place.dropPin')}
            message={t('navigation:pointPicker.message')}
            confirmLabel={t('navigation:pointPicker.confirm')}
            icon="map-marker"
            initialPoint={initialPoint ?? userPosition}
            onConfirm={(point) =>
              onSelect({ ...toPoint(point), name: t('place.pin'), parkId: null })
            }
            onCancel={hideMap}
          />
        ) : (
          <View style={[styles.list, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <TitleBar
              title={t('place.placeholder')}
              leading={
                <IconButton icon="close" label={t('common:actions.close')} onPress={onCancel} />
              }
            />
            <DestinationList header={pinRow} onSelect={onSelect} />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { flex: 1 },
  list: { flex: 1, gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  pinRow: { paddingVertical: spacing.sm },
});
