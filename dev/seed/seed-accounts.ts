import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { setHomeArea } from '@crosspaws/functions/account/set-home-area';
import { getCollection } from '@crosspaws/functions/core/firestore';
import { drawSeedDog } from './dog-portraits';
import { getSeedEmail, TEST_PASSWORD } from './logins';
import type { SeedContext } from './seed-context';
import type { SeedOwner } from './seed-owner';
import { createVerifiedUser } from './verified-user';

const ACCOUNT_AGE_MS = 120 * DAY_MS;
const YEAR_MS = 365 * DAY_MS;

async function seedAccount(seed: SeedContext, owner: SeedOwner, createdAt: number) {
  const { uid, displayName, home } = owner;
  const context = seed.getCallerContext(uid, createdAt);
  await createVerifiedUser({ uid, email: getSeedEmail(uid), password: TEST_PASSWORD });
  await getCollection(seed.db, profileCollection)
    .doc(uid)
    .set({ id: uid, displayName, avatarUrl: null, districtName: null, createdAt });
  await getCollection(seed.db, settingsCollection).doc(uid).set({
    id: uid,
    homeArea: null,
    shareLocation: false,
    radiusKm: 1,
    mutedCategories: [],
    language: 'en',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    dateLocale: null,
    termsAcceptedAt: createdAt,
  });
  await setHomeArea(context, { selectedPoint: home });
}

async function seedDogs(seed: SeedContext, { uid, dogs }: SeedOwner, createdAt: number) {
  for (const [index, { ageYears, ...dog }] of dogs.entries()) {
    const photoUrl = await seed.uploadPhoto(uid, await drawSeedDog(dog.id));
    const birthDate = toCalendarDate(new Date(createdAt - ageYears * YEAR_MS));
    await getCollection(seed.db, dogCollection)
      .doc(dog.id)
      .set({ ...dog, ownerId: uid, photoUrl, birthDate, createdAt: createdAt + index });
  }
}

/** Creates every seeded owner as onboarding would, with their dogs. */
export async function seedAccounts(seed: SeedContext): Promise<void> {
  const createdAt = seed.now - ACCOUNT_AGE_MS;
  await Promise.all(
    seed.owners.map(async (owner) => {
      await seedAccount(seed, owner, createdAt);
      await seedDogs(seed, owner, createdAt);
    }),
  );
}
