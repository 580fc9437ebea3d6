import type { MediaKind } from '@crosspaws/domain/media/media';
import { createServerContext, type CallerContext } from '@crosspaws/functions/core/context';
import { encodeThumbnails, writeStoredFile } from '@crosspaws/functions/media/stored-files';
import type { Firestore } from 'firebase-admin/firestore';
import type { BackendAddresses } from '../backend/addresses';
import { connectAdmin } from '../backend/admin';
import { createDevServices } from '../backend/dev-services';
import { SEED_OWNERS } from './owners';
import type { SeedOwner } from './seed-owner';

export interface SeedContext {
  db: Firestore;
  now: number;
  owners: SeedOwner[];
  getOwner(uid: string): SeedOwner;
  /** The context for calling a real handler as `uid`, at a past time when `now` is given. */
  getCallerContext(uid: string, now?: number): CallerContext;
  /** Resolves to the URL of the photo, which `uid` owns. */
  uploadPhoto(uid: string, jpeg: Uint8Array, kind?: MediaKind): Promise<string>;
}

function getOwner(uid: string): SeedOwner {
  const owner = SEED_OWNERS.find((candidate) => candidate.uid === uid);
  if (!owner) throw new Error(`No seeded owner has the uid "${uid}"`);
  return owner;
}

export function createSeedContext(addresses: BackendAddresses): SeedContext {
  connectAdmin(addresses);
  const serverContext = createServerContext(createDevServices(addresses));

  return {
    db: serverContext.db,
    now: serverContext.now,
    owners: SEED_OWNERS,
    getOwner,
    getCallerContext: (uid, now = Date.now()) => ({ ...serverContext, uid, now, signedInAt: now }),
    async uploadPhoto(uid, jpeg, kind = 'photo') {
      const { mediaStorage } = serverContext;
      const url = mediaStorage.createUrl(uid, kind, 'image/jpeg');
      await writeStoredFile(mediaStorage, url, jpeg);
      for (const { size, content } of await encodeThumbnails(jpeg)) {
        await writeStoredFile(mediaStorage, url, content, size);
      }
      return url;
    },
  };
}
