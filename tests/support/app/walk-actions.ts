import { movePoint } from '@crosspaws/domain/geo/point';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createOwner } from '../owners';
import { getIsolatedPoint } from '../points';
import { PARK_NAME } from '../walking/park-walker';
import { renderApp, type TestApp } from './render-app';
import { enterText, pressButton } from './user-actions';

/** Renders the app outside every region. */
export async function renderIsolatedApp(options?: Parameters<typeof renderApp>[0]) {
  const position = getIsolatedPoint();
  const app = await renderApp({ owner: await createOwner(), position, ...options });
  const destination = { ...movePoint(position, 500, 90), name: 'The pond', parkId: null };
  const previewDestination = () =>
    app.openScreen('Tabs', { screen: 'Map', params: { destination } });
  return { app, position, destination, previewDestination };
}

export function getLinePoints({ map }: TestApp, id: 'route-walked' | 'route-remaining') {
  return map.getLines().find((line) => line.id === id)?.points ?? [];
}

export async function previewParkRoute(): Promise<void> {
  await pressButton('Start a walk');
  await enterText('Search parks and places', 'jose enrique');
  await pressButton(new RegExp(PARK_NAME));
  await screen.findByText(/ · arrive /);
}

export function findEndWalkControl() {
  return screen.findByRole('button', { name: 'End walk' });
}

export async function startPreviewedWalk(buttonName: string | RegExp = 'Start'): Promise<void> {
  await pressButton(buttonName);
  await findEndWalkControl();
}

export async function startWalkWithoutDestination(buttonName?: string): Promise<void> {
  await pressButton('Start a walk');
  await pressButton(/Just walk/);
  await startPreviewedWalk(buttonName);
}

export async function slideToEndWalk(): Promise<void> {
  await fireEventAsync(await findEndWalkControl(), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}
