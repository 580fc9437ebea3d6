// Expo compiles only this file; the hook lets it import another TypeScript module.
import 'tsx/cjs';

export { sharedConfig as default } from '@crosspaws/mobile/app.config';
