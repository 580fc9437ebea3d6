import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import { useLocateUser } from '../../hooks/map/use-locate-user';
import type { MapCamera, MapViewport } from '../../services/map/map-service';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FloatingPanel } from '../ui/FloatingPanel';
import type { IconName } from '../ui/Icon';
import { PinBadge } from './PinBadge';
import { STREET_ZOOM, ThemedMap } from './ThemedMap';

/** Montevideo, which `apps/functions/regions` covers. */
const DEFAULT_CITY_VIEWPORT: MapViewport = { center: { lat: -34.895, lng: -56.165 }, zoom: 12 };
/** Below this zoom the pin covers several blocks, so it selects no particular point. */
const MIN_SELECTION_ZOOM = 13;

interface PointPickerProps {
  title: string;
  message: string;
  confirmLabel: string;
  icon: IconName;
  /** Null starts from an overview of the default city. */
  initialPoint: Point | null;
  /** Draws an area of this radius around the pin. */
  radiusM?: number;
  isConfirming?: boolean;
  onConfirm: (point: Point) => void;
  cancelLabel?: string;
  onCancel: () => void;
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
    cancelLabel,
    onCancel,
  } = props;
  const { t } = useTranslation('navigation');
  const { map } = useServices();
  const { colors } = useTheme();
  const { locateUser, isLocating } = useLocateUser({ offersSettings: true });
  const initialViewport = initialPoint
    ? { center: toPoint(initialPoint), zoom: STREET_ZOOM }
    : DEFAULT_CITY_VIEWPORT;
  const [viewport, setViewport] = useState(initialViewport);
  const [camera, setCamera] = useState<MapCamera | null>({ type: 'center', ...initialViewport });
  const [panelHeight, setPanelHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const coveredHeight = panelHeight + insets.bottom;
  const canConfirm = viewport.zoom >= MIN_SELECTION_ZOOM;

  function movePin(target: MapViewport) {
    setViewport(target);
    setCamera({ type: 'center', ...target });
  }

  async function movePinToUser() {
    const fix = await locateUser();
    if (fix) movePin({ center: toPoint(fix), zoom: STREET_ZOOM });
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
          onPress={(center) => movePin({ center, zoom: viewport.zoom })}
          onGesture={() => setCamera(null)}
          // While `camera` is set, the selected point is its target and not a frame on the way there.
          onCameraMove={camera ? undefined : setViewport}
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
        <Button
          variant="plain"
          size="small"
          icon="crosshairs-gps"
          label={t('pointPicker.locate')}
          isLoading={isLocating}
          onPress={movePinToUser}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('pointPicker.cancel')}
            onPress={onCancel}
          />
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
