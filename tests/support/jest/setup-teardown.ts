import { registerTeardownHooks } from '../teardown';

registerTeardownHooks();
