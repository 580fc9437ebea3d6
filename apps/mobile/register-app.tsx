import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { App } from './App';
import { registerWalkTask } from './lib/walking/walk-task';
import type { Services } from './services/services';

/** Call at module scope: a headless launch runs the walk task without mounting `Root`. */
export function registerApp(
  services: Services,
  Root: ComponentType<{ services: Services }> = App,
): void {
  registerWalkTask(services);
  registerRootComponent(() => <Root services={services} />);
}
