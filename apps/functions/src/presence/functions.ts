import { findPresenceContract } from '@crosspaws/domain/presence/find-presence';
import { setPresenceContract } from '@crosspaws/domain/presence/sharing';
import { createScheduledJob } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { sweepPresence } from './end-sharing';
import { findPresence } from './find-presence';
import { setPresence } from './set-presence';

/** Both handlers call `assertPresenceSession`. */
const CALLABLE_OPTIONS = { isRevocationCheckedByHandler: true };

export function createPresenceFunctions(getServices: ServicesProvider) {
  return {
    findPresence: createCallable(getServices, findPresenceContract, findPresence, CALLABLE_OPTIONS),
    setPresence: createCallable(getServices, setPresenceContract, setPresence, CALLABLE_OPTIONS),
    sweepPresence: createScheduledJob(getServices, 'every 1 minutes', sweepPresence),
  };
}
