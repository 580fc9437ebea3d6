import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../../hooks/core/use-theme';
import { useUserPosition } from '../../hooks/map/use-user-position';
import { radii, spacing } from '../../theme/tokens';
import { FieldFrame } from '../form/FieldFrame';
import { Chip } from '../ui/Chip';
import { MapPin } from './MapPin';
import { PointPicker } from './PointPicker';
import { STREET_ZOOM, ThemedMap } from './ThemedMap';

interface PointPickerModalProps {
  title: string;
  initialPoint: Point;
  onConfirm: (point: Point) => void;
  onCancel: () => void;
}

/** Presents a `PointPicker` over a form for as long as it is mounted. */
function PointPickerModal(props: PointPickerModalProps) {
  const { t } = useTranslation('navigation');

  return (
    <Modal animationType="slide" statusBarTranslucent onRequestClose={props.onCancel}>
      <GestureHandlerRootView>
        <PointPicker
          {...props}
          icon="map-marker"
          message={t('pointPicker.message')}
          confirmLabel={t('pointPicker.confirm')}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

interface PointFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Point>;
  label: string;
  hint?: string;
}

export function PointField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: PointFieldProps<Values, Output>) {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  // Undefined until a position is known: a pin never defaults to the private home area.
  const point: Point | undefined = field.value;
  const position = useUserPosition();
  const center = point ?? toPoint(position);

  function selectPoint(selectedPoint: Point) {
    field.onChange(selectedPoint);
    setIsPicking(false);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.preview}>
        <ThemedMap
          accessibilityLabel={label}
          camera={{ type: 'center', center, zoom: STREET_ZOOM }}
          isInteractive={false}
        >
          {point && (
            <MapPin point={point} symbol="map-marker" color={colors.accent} label={label} />
          )}
        </ThemedMap>
        <View style={styles.action}>
          <Chip
            icon="cursor-move"
            label={t(point ? 'pointPicker.move' : 'pointPicker.place')}
            onPress={() => setIsPicking(true)}
          />
        </View>
      </View>
      {isPicking && (
        <PointPickerModal
          title={label}
          initialPoint={center}
          onConfirm={selectPoint}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 2, borderRadius: radii.card, overflow: 'hidden' },
  action: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
