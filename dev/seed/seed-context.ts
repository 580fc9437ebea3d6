import { createServerContext, type CallerContext } from '@crosspaws/functions/core/context';
import type { Firestore } from 'firebase-admin/firestore';
import type { BackendAddresses } from '../backend/addresses';
import { connectAdmin } from '../backend/admin';
import { fetchOrThrow } from '../backend/dev-server-client';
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
  uploadPhoto(uid: string, jpeg: Uint8Array): Promise<string>;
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
    async uploadPhoto(uid, jpeg) {
      const { uploadUrl, headers, url } = await serverContext.mediaStorage.createUpload(uid, {
        kind: 'photo',
        contentType: 'image/jpeg',
        sizeBytes: jpeg.byteLength,
      });
      await fetchOrThrow(uploadUrl, { method: 'PUT', headers, body: new Uint8Array(jpeg) });
      return url;
    },
  };
}
