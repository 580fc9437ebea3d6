import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import type { MapCamera, MapViewport } from '../../services/map/map-service';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FloatingPanel } from '../ui/FloatingPanel';
import type { IconName } from '../ui/Icon';
import { PinBadge } from './PinBadge';
import { STREET_ZOOM, ThemedMap } from './ThemedMap';

const WORLD_VIEWPORT: MapViewport = { center: { lat: 10, lng: -40 }, zoom: 1 };
/** Below this zoom the pin covers several blocks, so it selects no particular point. */
const MIN_SELECTION_ZOOM = 13;

interface PointPickerProps {
  title: string;
  message: string;
  confirmLabel: string;
  icon: IconName;
  /** Null starts from a view of the world. */
  initialPoint: Point | null;
  /** Draws an area of this radius around the pin. */
  radiusM?: number;
  isConfirming?: boolean;
  onConfirm: (point: Point) => void;
  onCancel?: () => void;
}

/** A full-screen map that the user drags under a fixed pin. */
export function PointPicker(props: PointPickerProps) {
  const {
    title,
    message,
    confirmLabel,
    icon,
    initialPoint,
    radiusM,
    isConfirming,
    onConfirm,
    onCancel,
  } = props;
  const { t } = useTranslation('navigation');
  const { map } = useServices();
  const { colors } = useTheme();
  const initialViewport = initialPoint
    ? { center: toPoint(initialPoint), zoom: STREET_ZOOM }
    : WORLD_VIEWPORT;
  const [viewport, setViewport] = useState(initialViewport);
  const [camera, setCamera] = useState<MapCamera | null>({ type: 'center', ...initialViewport });
  const [panelHeight, setPanelHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const coveredHeight = panelHeight + insets.bottom;
  const canConfirm = viewport.zoom >= MIN_SELECTION_ZOOM;

  function movePin(center: Point) {
    setViewport({ center, zoom: viewport.zoom });
    setCamera({ type: 'center', center, zoom: viewport.zoom });
  }

  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <ThemedMap
          accessibilityLabel={title}
          camera={camera}
          padding={{ top: 0, right: 0, bottom: coveredHeight, left: 0 }}
          onPress={movePin}
          onGesture={() => setCamera(null)}
          onViewportChange={setViewport}
        >
          {radiusM ? (
            <map.Circle
              id="picked-area"
              center={viewport.center}
              radiusM={radiusM}
              color={colors.accent}
              opacity={0.15}
            />
          ) : null}
        </ThemedMap>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.pinLayer, { bottom: coveredHeight }]}>
        <PinBadge symbol={icon} color={colors.accent} />
      </View>
      <FloatingPanel onHeightChange={setPanelHeight}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {canConfirm ? message : t('pointPicker.zoomIn')}
        </AppText>
        <ButtonRow>
          {onCancel ? (
            <Button variant="secondary" label={t('pointPicker.cancel')} onPress={onCancel} />
          ) : null}
          <Button
            label={confirmLabel}
            isDisabled={!canConfirm}
            isLoading={isConfirming}
            onPress={() => onConfirm(viewport.center)}
          />
        </ButtonRow>
      </FloatingPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  pinLayer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
