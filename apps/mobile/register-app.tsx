import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Appearance } from 'react-native';
import { App } from './App';
import { registerWalkTask } from './lib/walking/walk-task';
import type { Services } from './services/services';
import { usePreferencesStore } from './stores/preferences-store';

/** Makes native dialogs, pickers and the keyboard follow the in-app appearance setting. */
function syncNativeAppearance(): void {
  usePreferencesStore.subscribe(({ appearance }) => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  });
}

/** Call at module scope: a headless launch runs the walk task without mounting `Root`. */
export function registerApp(
  services: Services,
  Root: ComponentType<{ services: Services }> = App,
): void {
  syncNativeAppearance();
  registerWalkTask(services);
  registerRootComponent(() => <Root services={services} />);
}
