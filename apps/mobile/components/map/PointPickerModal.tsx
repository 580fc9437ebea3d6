import type { Point } from '@crosspaws/domain/geo/point';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PointPicker } from './PointPicker';

interface PointPickerModalProps {
  title: string;
  initialPoint: Point;
  onConfirm: (point: Point) => void;
  onCancel: () => void;
}

/** Presents a `PointPicker` over a form for as long as it is mounted. */
export function PointPickerModal(props: PointPickerModalProps) {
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
