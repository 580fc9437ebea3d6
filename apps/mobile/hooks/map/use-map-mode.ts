import { destinationSchema, type Destination } from '@crosspaws/domain/walking/destination';
import type { Walk, WalkSummary } from '@crosspaws/domain/walking/walk';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { dismissSummary } from '../../lib/walking/end-walk';
import type { TabParams } from '../../navigation/route-params';
import { useMapVisibilityStore } from '../../stores/map-visibility-store';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useHardwareBack } from '../core/use-hardware-back';
import { useTabBarHeight } from '../core/use-tab-bar-height';
import { useKeyedState } from './use-keyed-state';

export type MapMode =
  | { name: 'browse' }
  | { name: 'picker' }
  | { name: 'preview'; destination: Destination }
  | { name: 'walking'; walk: Walk }
  | { name: 'summary'; summary: WalkSummary };

/** Decides which overlay the map shows. The previewed destination is the tab's route parameter. */
export function useMapMode() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Map'>>();
  const { params } = useRoute<RouteProp<TabParams, 'Map'>>();
  const isFocused = useIsFocused();
  const height = useTabBarHeight();
  const walk = useActiveWalkStore((state) => state.walk);
  const summary = useActiveWalkStore((state) => state.summary);
  const [isPicking, setIsPicking] = useKeyedState<boolean>(walk?.startedAt);
  // A deep link can put any string in a parameter.
  const destination = destinationSchema.optional().safeParse(params?.destination).data;

  function getMode(): MapMode {
    if (destination) return { name: 'preview', destination };
    if (walk) return { name: 'walking', walk };
    if (summary) return { name: 'summary', summary };
    return { name: isPicking ? 'picker' : 'browse' };
  }

  const mode = getMode();
  const hasTabBar = mode.name === 'browse' || mode.name === 'summary';

  function setDestination(nextDestination: Destination | undefined) {
    navigation.setParams({ destination: nextDestination });
  }

  function goBack() {
    if (mode.name === 'preview') setDestination(undefined);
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

  return { mode, hasTabBar, openPicker: () => setIsPicking(true), setDestination, goBack };
}
