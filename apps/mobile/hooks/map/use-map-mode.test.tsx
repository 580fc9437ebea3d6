import { summarizeWalk } from '@crosspaws/domain/walk-history/walk-summary';
import { createWalk } from '@crosspaws/domain/walking/walk';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useMapMode } from './use-map-mode';

const Tabs = createBottomTabNavigator();
const walk = createWalk({ destination: null, routeErrorCode: null }, 0);
const summary = summarizeWalk(walk, 'user', 0);

function MapTab({ children }: PropsWithChildren) {
  return (
    <NavigationContainer>
      <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Map">{() => children}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

function renderMapMode() {
  return renderHook(useMapMode, { wrapper: MapTab }).result;
}

test.each([
  ['browse', {}, true],
  ['walking', { walk }, false],
  ['summary', { summary }, false],
])('the walk state selects the %s mode', (name, state, hasTabBar) => {
  useActiveWalkStore.setState(state);

  expect(renderMapMode().current).toMatchObject({ mode: { name }, hasTabBar });
});

test('a preview opens over a running walk', () => {
  useActiveWalkStore.setState({ walk });
  const result = renderMapMode();

  act(() => result.current.openPreview({ loopMinutes: 30 }));

  expect(result.current.mode).toMatchObject({ name: 'preview', target: { kind: 'loop' } });
});

test('a second preview replaces the target of the first', () => {
  const result = renderMapMode();
  act(() => result.current.openPreview({ loopMinutes: 30 }));

  act(() => result.current.openPreview({ isJustWalk: true }));

  expect(result.current.mode).toEqual({ name: 'preview', target: { kind: 'just-walk' } });
});

test.each([
  ['goBack', 'picker'],
  ['closePlanning', 'browse'],
] as const)("%s leads from the picker's preview to the %s mode", (action, expectedName) => {
  const result = renderMapMode();
  act(() => result.current.openPicker());
  act(() => result.current.openPreview({ loopMinutes: 30 }));

  act(() => result.current[action]());

  expect(result.current.mode.name).toBe(expectedName);
});

test('the picker closes when the walk under it ends', () => {
  useActiveWalkStore.setState({ walk });
  const result = renderMapMode();
  act(() => result.current.openPicker());

  act(() => useActiveWalkStore.setState({ walk: null, summary }));

  expect(result.current.mode.name).toBe('summary');
});

test('a summary does not return after a preview', () => {
  useActiveWalkStore.setState({ summary });
  const result = renderMapMode();
  act(() => result.current.openPreview({ loopMinutes: 30 }));

  act(() => result.current.goBack());

  expect(result.current.mode.name).toBe('browse');
});
