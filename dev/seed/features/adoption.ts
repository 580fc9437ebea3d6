import { listingCollection, UNKNOWN_ATTRIBUTES } from '@crosspaws/domain/adoption/listing';
import { DAY_MS, HOUR_MS } from '@crosspaws/domain/core/time';
import {
  answerApplication,
  setListingStatus,
} from '@crosspaws/functions/adoption/answer-application';
import { createListing } from '@crosspaws/functions/adoption/save-listing';
import { submitApplication } from '@crosspaws/functions/adoption/submit-application';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { getBreedAppearance } from '../../portraits/breeds';
import { drawDogPortrait } from '../../portraits/draw-dog-portrait';
import type { SeedContext } from '../seed-context';
import { SEED_LISTINGS, type SeedListing } from './adoption/listings';

const STEP_INTERVAL_MS = 3 * HOUR_MS;
/** Skips the appearances that the seeded owners' dogs use. */
const FIRST_APPEARANCE_INDEX = 5;

function uploadPhotos(
  seed: SeedContext,
  { listerId, breed }: SeedListing,
  index: number,
): Promise<string[]> {
  const appearance = getBreedAppearance(breed, FIRST_APPEARANCE_INDEX + index);
  const variants = [0, 1 + (index % 3), 4 + (index % 3)];
  return Promise.all(
    variants.map(async (variant) =>
      seed.uploadPhoto(listerId, await drawDogPortrait({ ...appearance, variant })),
    ),
  );
}

async function seedListing(seed: SeedContext, listing: SeedListing, index: number): Promise<void> {
  const { listerId, name, breed, size, sex, ageMonths, description, applications = [] } = listing;
  const listingId = `adopt-${name.toLowerCase()}`;
  if ((await getDocumentRef(seed.db, listingCollection, listingId).get()).exists) return;

  let stepTime = seed.now - (index + 1) * DAY_MS;
  function getNextContext(uid: string) {
    stepTime += STEP_INTERVAL_MS;
    return seed.getCallerContext(uid, stepTime);
  }

  const photoUrls = await uploadPhotos(seed, listing, index);
  await createListing(getNextContext(listerId), {
    ...UNKNOWN_ATTRIBUTES,
    ...listing.attributes,
    id: listingId,
    name,
    breed,
    size,
    sex,
    ageMonths,
    description,
    photoUrls,
  });
  for (const { applicantId, answer, ...details } of applications) {
    await submitApplication(getNextContext(applicantId), {
      ...details,
      listingId,
      submissionId: 'seed',
    });
    if (answer)
      await answerApplication(getNextContext(listerId), { listingId, applicantId, status: answer });
  }
  if (listing.isAdopted)
    await setListingStatus(getNextContext(listerId), { listingId, status: 'adopted' });
}

export async function seedFeature(seed: SeedContext): Promise<void> {
  await Promise.all(SEED_LISTINGS.map((listing, index) => seedListing(seed, listing, index)));
}
