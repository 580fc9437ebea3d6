import type { WalkSummary } from '@crosspaws/domain/walk-history/walk-summary';
import type { Walk } from '@crosspaws/domain/walking/walk';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { dismissSummary } from '../../lib/walking/end-walk';
import {
  parsePreviewTarget,
  type PreviewParams,
  type PreviewTarget,
} from '../../lib/walking/preview-target';
import type { TabParams } from '../../navigation/route-params';
import { useMapVisibilityStore } from '../../stores/map-visibility-store';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useHardwareBack } from '../core/use-hardware-back';
import { useTabBarHeight } from '../core/use-tab-bar-height';
import { useKeyedState } from './use-keyed-state';

export type MapMode =
  | { name: 'browse' }
  | { name: 'picker' }
  | { name: 'preview'; target: PreviewTarget }
  | { name: 'walking'; walk: Walk }
  | { name: 'summary'; summary: WalkSummary };

/** `setParams` merges, so every parameter must be cleared by name. */
const EMPTY_PARAMS: PreviewParams = {
  destination: undefined,
  loopMinutes: undefined,
  isJustWalk: undefined,
};

/** Decides which overlay the map shows. The preview's target is in the tab's route parameters. */
export function useMapMode() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Map'>>();
  const { params } = useRoute<RouteProp<TabParams, 'Map'>>();
  const isFocused = useIsFocused();
  const height = useTabBarHeight();
  const walk = useActiveWalkStore((state) => state.walk);
  const summary = useActiveWalkStore((state) => state.summary);
  const [isPicking, setIsPicking] = useKeyedState<boolean>(walk?.startedAt);
  const target = parsePreviewTarget(params);

  function getMode(): MapMode {
    if (target) return { name: 'preview', target };
    if (isPicking) return { name: 'picker' };
    if (walk) return { name: 'walking', walk };
    if (summary) return { name: 'summary', summary };
    return { name: 'browse' };
  }

  const mode = getMode();
  const hasTabBar = mode.name === 'browse';

  function openPreview(previewParams: PreviewParams) {
    navigation.setParams({ ...EMPTY_PARAMS, ...previewParams });
  }

  function closePlanning() {
    setIsPicking(false);
    navigation.setParams(EMPTY_PARAMS);
  }

  function goBack() {
    if (mode.name === 'preview') navigation.setParams(EMPTY_PARAMS);
    if (mode.name === 'picker') setIsPicking(false);
    if (mode.name === 'summary') dismissSummary();
  }

  useHardwareBack(goBack, isFocused && mode.name !== 'browse' && mode.name !== 'walking');

  useEffect(() => useMapVisibilityStore.setState({ isMapCovered: !isFocused }), [isFocused]);

  useEffect(() => {
    if (mode.name === 'preview') dismissSummary();
  }, [mode.name]);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { height, display: hasTabBar ? 'flex' : 'none' } });
  }, [navigation, hasTabBar, height]);

  return {
    mode,
    hasTabBar,
    /** Whether the map pins saved places, and a long press adds one. */
    hasSavedPlaces: hasTabBar || mode.name === 'picker',
    openPicker: () => setIsPicking(true),
    openPreview,
    closePlanning,
    goBack,
  };
}
