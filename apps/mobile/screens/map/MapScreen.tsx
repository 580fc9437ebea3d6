import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemedMap } from '../../components/map/ThemedMap';
import { DogCardSheet } from '../../components/presence/DogCardSheet';
import { IconButton } from '../../components/ui/IconButton';
import { StatusBarFade } from '../../components/ui/StatusBarFade';
import { AvoidDogRow } from '../../components/walking/AvoidDogRow';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useMapViewModel } from '../../hooks/map/use-map-view-model';
import { spacing } from '../../theme/tokens';
import { MapHeader } from './MapHeader';
import { MapLayers } from './MapLayers';
import { MapPanel } from './MapPanel';

/** Clears the map's attribution, which sits in the same corner. */
const RECENTER_BUTTON_BOTTOM = 44;
/** Mapbox cannot fit a route into padding that leaves no height. */
const MIN_CAMERA_HEIGHT = 120;

export function MapScreen() {
  const { t } = useTranslation('presence');
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [freeArea, setFreeArea] = useState({ y: 0, height });
  const [panelHeight, setPanelHeight] = useState(0);
  const viewModel = useMapViewModel();
  const { hasTabBar, cameraControls, selectedDog } = viewModel;
  // The panel's own margin covers part of the safe area.
  const bottomInset = hasTabBar ? 0 : Math.max(0, insets.bottom - spacing.sm);
  const viewportHeight = Math.max(freeArea.height, MIN_CAMERA_HEIGHT);
  const topPadding = Math.max(0, freeArea.y + freeArea.height - viewportHeight);

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <ThemedMap
          accessibilityLabel={t('map.label')}
          camera={cameraControls.camera}
          padding={{ top: topPadding, right: 0, bottom: panelHeight, left: 0 }}
          onGesture={cameraControls.suspendFollowing}
          onViewportChange={cameraControls.setRestingViewport}
          onLongPress={
            viewModel.hasSavedPlaces
              ? (point) => navigation.navigate('SavedPlaceEditor', { point })
              : undefined
          }
        >
          <MapLayers viewModel={viewModel} viewportSize={{ width, height: viewportHeight }} />
        </ThemedMap>
        <StatusBarFade />
      </View>

      <View style={[styles.overlay, { paddingTop: insets.top }]}>
        <MapHeader viewModel={viewModel} />
        <View
          onLayout={({ nativeEvent }) => setFreeArea(nativeEvent.layout)}
          style={styles.overlay}
        >
          {!cameraControls.isFollowing && (
            <View style={styles.recenterButton}>
              <IconButton
                icon="crosshairs-gps"
                label={t('map.recenter')}
                onPress={cameraControls.resumeFollowing}
              />
            </View>
          )}
        </View>
        <View
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          style={[styles.panel, { paddingBottom: bottomInset }]}
        >
          <MapPanel viewModel={viewModel} />
        </View>
      </View>

      {selectedDog && (
        <DogCardSheet dog={selectedDog} onClose={() => viewModel.selectDog(null)}>
          {viewModel.routeAhead && (
            <AvoidDogRow
              dog={selectedDog}
              avoidance={viewModel.avoidance}
              onChange={viewModel.setDogMarked}
            />
          )}
        </DogCardSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, pointerEvents: 'box-none' },
  recenterButton: { position: 'absolute', right: spacing.md, bottom: RECENTER_BUTTON_BOTTOM },
});
