import { HOME_AREA_STEP_DEG, type setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { roundPoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { relocateListings } from '../adoption/save-listing';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { applyHomeChange } from '../presence/refresh-presence';
import { readSharing } from '../presence/sharing-record';
import { choosePrivacyZoneCenter, homeCollection } from './privacy-zone';

/** `selectedPoint` is the user's address: it must never be stored or logged. */
export async function setHomeArea(
  context: CallerContext,
  { selectedPoint }: InputOf<typeof setHomeAreaContract>,
): Promise<void> {
  const { db, uid, random, regions } = context;
  const homeRef = getDocumentRef(db, homeCollection, uid);
  const profileRef = getDocumentRef(db, profileCollection, uid);
  const settingsRef = getDocumentRef(db, settingsCollection, uid);
  const homeArea = roundPoint(selectedPoint, HOME_AREA_STEP_DEG);

  await db.runTransaction(async (transaction) => {
    const [home, profile, settings, sharing] = await Promise.all([
      transaction.get(homeRef),
      transaction.get(profileRef),
      transaction.get(settingsRef),
      readSharing(db, transaction, uid),
    ]);
    if (!profile.exists || !settings.exists) throw new CallableError('onboarding-required');

    const currentCenter = home.data()?.privacyZoneCenter;
    const privacyZoneCenter = choosePrivacyZoneCenter(selectedPoint, currentCenter, random);
    const district = regions.getDistrict(privacyZoneCenter);
    transaction.set(homeRef, {
      id: uid,
      homeArea,
      tileIds: toLocated(homeArea).tileIds,
      privacyZoneCenter,
      offsetBearingDeg: home.data()?.offsetBearingDeg ?? 360 * random(),
      district,
    });
    transaction.update(settingsRef, { homeArea });
    transaction.update(profileRef, { districtName: district.name });
    applyHomeChange(sharing, { privacyZoneCenter, homeArea });
  });
  await relocateListings(context);
}
