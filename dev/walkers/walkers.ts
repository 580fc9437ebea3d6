import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { setPresenceContract, UPDATE_INTERVAL_MS } from '@crosspaws/domain/presence/sharing';
import { callFunction } from '@crosspaws/mobile/lib/firebase/call-function';
import type { FirebaseClient } from '@crosspaws/mobile/lib/firebase/client';
import { toCallableError } from '@crosspaws/mobile/lib/firebase/errors';
import { createRegionCatalog } from '@crosspaws/routing/region-catalog';
import { deleteApp } from 'firebase/app';
import type { Log } from '../backend/log';
import { REGIONS_DIRECTORY } from '../backend/paths';
import type { Backend } from '../backend/start-backend';
import { createNodeClient, signInSeedOwner } from './node-client';
import { getWalkerFix, listWalkerPaths, type WalkerPath } from './walker-paths';

interface Walker extends WalkerPath {
  firebase: FirebaseClient;
  sharingId: string | null;
}

async function publishPosition(walker: Walker): Promise<void> {
  const { owner, polyline, firebase } = walker;
  if (!firebase.auth.currentUser) await signInSeedOwner(firebase, owner.uid);
  const fix = getWalkerFix(polyline, Date.now());
  if (walker.sharingId) {
    await callFunction(firebase, setPresenceContract, {
      action: 'update',
      sharingId: walker.sharingId,
      fix,
    });
    return;
  }
  const sharingId = randomUUID();
  const dogIds = owner.dogs.map(({ id }) => id);
  await callFunction(firebase, setPresenceContract, {
    action: 'start',
    sharingId,
    dogIds,
    visibility: 'public',
    fix,
  });
  walker.sharingId = sharingId;
}

/** Never rejects: the walker's next turn is the retry. */
async function updateWalker(walker: Walker, log: Log): Promise<void> {
  try {
    await publishPosition(walker);
  } catch (error) {
    const { code } = toCallableError(error);
    // A period expires while the computer sleeps, and functions are unavailable while they reload.
    if (code === 'sharing-ended') walker.sharingId = null;
    else if (code !== 'unavailable') log(`[walkers] ${walker.owner.uid}: ${code}`);
  }
}

/**
 * Walks the seeded neighbours through the real callable, one request at a time. Returns the stop
 * function.
 */
export function startWalkers(
  { addresses }: Pick<Backend, 'addresses'>,
  log: Log = console.log,
): () => Promise<void> {
  const walkers = listWalkerPaths(createRegionCatalog(REGIONS_DIRECTORY)).map((path): Walker => ({
    ...path,
    firebase: createNodeClient(addresses),
    sharingId: null,
  }));
  let isStopped = false;

  async function runWalkers(): Promise<void> {
    for (let turn = 0; !isStopped; turn += 1) {
      await updateWalker(walkers[turn % walkers.length], log);
      // The first round has no pauses, so that the map is populated at once.
      if (turn >= walkers.length) await setTimeout(UPDATE_INTERVAL_MS / walkers.length);
    }
    await Promise.all(walkers.map(({ firebase }) => deleteApp(firebase.auth.app)));
  }

  const completion = runWalkers();
  return () => {
    isStopped = true;
    return completion;
  };
}
