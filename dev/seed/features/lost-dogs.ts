import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import type { Point } from '@crosspaws/domain/geo/point';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { getCollection, getDocumentRef } from '@crosspaws/functions/core/firestore';
import { markReunited } from '@crosspaws/functions/lost-dogs/mark-reunited';
import { reportSighting } from '@crosspaws/functions/lost-dogs/report-sighting';
import { createLostReport } from '@crosspaws/functions/lost-dogs/save-lost-report';
import { omit } from 'es-toolkit';
import { getBreedAppearance } from '../../portraits/breeds';
import { drawDogPortrait } from '../../portraits/draw-dog-portrait';
import { drawSeedDog } from '../dog-portraits';
import type { SeedContext } from '../seed-context';
import { createSeedDog, type SeedDog } from '../seed-owner';

interface SeedSighting {
  reporterId: string;
  point: Point;
  ageMin: number;
  note: string;
  photoVariant?: number;
}

interface SeedReport {
  ownerId: string;
  dogId: string;
  point: Point;
  ageMin: number;
  description: string;
  sightings: SeedSighting[];
  reunitedAgeMin?: number;
}

/** Not among the neighbours' seeded dogs, because those are out on simulated walks. */
const MISSING_DOG_BY_OWNER = {
  lucia: createSeedDog('Pimienta', 'Dalmatian', 'f', 3, ['shy'], 'Afraid of buses.'),
  santiago: createSeedDog('Chicho', 'Corgi', 'm', 2, ['friendly'], 'An escape artist.'),
};

const REPORTS: SeedReport[] = [
  {
    ownerId: 'ana',
    dogId: 'luna',
    point: { lat: -34.9168, lng: -56.1578 },
    ageMin: 150,
    description: 'Black and white, purple bow. She is shy, so please don’t chase her.',
    sightings: [
      {
        reporterId: 'gabriela',
        point: { lat: -34.9159, lng: -56.1617 },
        ageMin: 70,
        note: 'Running towards the park',
      },
      {
        reporterId: 'valentina',
        point: { lat: -34.9141, lng: -56.1655 },
        ageMin: 12,
        note: 'By the playground',
        photoVariant: 1,
      },
    ],
  },
  {
    ownerId: 'lucia',
    dogId: 'pimienta',
    point: { lat: -34.9026, lng: -56.1636 },
    ageMin: 320,
    description:
      'Slipped her harness when a bus backfired. She has a chip. She hides under parked cars.',
    sightings: [
      {
        reporterId: 'natalia',
        point: { lat: -34.9004, lng: -56.1607 },
        ageMin: 240,
        note: 'Sniffing around the bakery',
      },
      {
        reporterId: 'ana',
        point: { lat: -34.9021, lng: -56.1574 },
        ageMin: 185,
        note: 'Under a white van. She ran when I crouched down.',
      },
      { reporterId: 'paula', point: { lat: -34.9009, lng: -56.1546 }, ageMin: 35, note: '' },
    ],
  },
  {
    ownerId: 'santiago',
    dogId: 'chicho',
    point: { lat: -34.8968, lng: -56.1489 },
    ageMin: 45,
    description: 'Got out through the garden gate. Very friendly, and will get into any open car.',
    sightings: [],
  },
  {
    ownerId: 'joaquin',
    dogId: 'milo',
    point: { lat: -34.9221, lng: -56.1561 },
    ageMin: 3300,
    description: 'Followed his nose out of the street market. Green collar.',
    sightings: [
      {
        reporterId: 'ana',
        point: { lat: -34.9189, lng: -56.1538 },
        ageMin: 3180,
        note: 'Waiting outside the butcher’s',
      },
    ],
    reunitedAgeMin: 3120,
  },
];

async function seedMissingDog(seed: SeedContext, ownerId: string, dog: SeedDog): Promise<void> {
  const portrait = await drawDogPortrait(getBreedAppearance(dog.breed, 1));
  const photoUrl = await seed.uploadPhoto(ownerId, portrait);
  const dogRef = getCollection(seed.db, dogCollection).doc(dog.id);
  await dogRef.set({
    ...omit(dog, ['ageYears']),
    ownerId,
    photoUrl,
    birthDate: null,
    createdAt: seed.now,
  });
}

async function seedReport(seed: SeedContext, report: SeedReport): Promise<void> {
  const { ownerId, dogId, description, reunitedAgeMin } = report;
  const reportId = `lost-${dogId}`;
  if ((await getDocumentRef(seed.db, lostReportCollection, reportId).get()).exists) return;

  function getPastContext(uid: string, ageMin: number) {
    return seed.getCallerContext(uid, seed.now - ageMin * MINUTE_MS);
  }

  const ownerContext = getPastContext(ownerId, report.ageMin);
  await createLostReport(ownerContext, {
    id: reportId,
    dogId,
    description,
    lastSeenPoint: report.point,
    lastSeenAt: ownerContext.now,
    isChatEnabled: true,
  });

  for (const [
    index,
    { reporterId, point, ageMin, note, photoVariant },
  ] of report.sightings.entries()) {
    const context = getPastContext(reporterId, ageMin);
    const photoUrl = photoVariant
      ? await seed.uploadPhoto(reporterId, await drawSeedDog(dogId, photoVariant), 'private-photo')
      : null;
    await reportSighting(context, {
      id: `${reportId}-${index}`,
      reportId,
      point,
      note,
      photoUrl,
      seenAt: context.now,
    });
  }
  if (reunitedAgeMin) await markReunited(getPastContext(ownerId, reunitedAgeMin), { reportId });
}

export async function seedFeature(seed: SeedContext): Promise<void> {
  for (const [ownerId, dog] of Object.entries(MISSING_DOG_BY_OWNER)) {
    await seedMissingDog(seed, ownerId, dog);
  }
  await Promise.all(REPORTS.map((report) => seedReport(seed, report)));
}
