import { App } from '../../../apps/mobile/App';
import { registerWalkTask } from '../../../apps/mobile/lib/walking/walk-task';

export const appModules = { App, registerWalkTask };

export type AppModules = typeof appModules;
