import { HOME_AREA_STEP_DEG } from '@crosspaws/domain/account/home-area';
import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection, type Settings } from '@crosspaws/domain/account/settings';
import { roundPoint, type Point } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { homeCollection } from '@crosspaws/functions/account/privacy-zone';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { hashText } from '@crosspaws/functions/core/hash';
import { pushTokenCollection } from '@crosspaws/functions/notifications/push-tokens';
import { chunk } from 'es-toolkit';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { buildProfile, buildSettings } from '../../support/documents';

const OWNERS_PER_BATCH = 125;

export interface RecipientSeed {
  uid: string;
  home: Point;
  settings?: Partial<Settings>;
  /** Defaults to true. The device's token is `<uid>-phone`. */
  hasDevice?: boolean;
}

function writeRecipient(db: Firestore, batch: WriteBatch, seed: RecipientSeed): void {
  const { uid, home, settings, hasDevice = true } = seed;
  const homeArea = roundPoint(home, HOME_AREA_STEP_DEG);
  batch.set(getDocumentRef(db, profileCollection, uid), buildProfile(uid));
  batch.set(
    getDocumentRef(db, settingsCollection, uid),
    buildSettings(uid, { homeArea, ...settings }),
  );
  batch.set(getDocumentRef(db, homeCollection, uid), {
    id: uid,
    homeArea,
    tileIds: toLocated(homeArea).tileIds,
    privacyZoneCenter: home,
    offsetBearingDeg: 0,
    district: { name: null, center: homeArea },
  });
  if (!hasDevice) return;

  const value = `${uid}-phone`;
  const tokenId = hashText(value);
  batch.set(getDocumentRef(db, pushTokenCollection, tokenId), {
    id: tokenId,
    ownerId: uid,
    value,
    platform: 'ios',
    registeredAt: 0,
    signedInAt: 0,
  });
}

/** Writes onboarded owners without Auth accounts. */
export async function seedRecipients(db: Firestore, seeds: RecipientSeed[]): Promise<void> {
  for (const batchSeeds of chunk(seeds, OWNERS_PER_BATCH)) {
    const batch = db.batch();
    for (const seed of batchSeeds) writeRecipient(db, batch, seed);
    await batch.commit();
  }
}
