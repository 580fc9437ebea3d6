import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { DAY_MS, HOUR_MS } from '@crosspaws/domain/core/time';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { acceptSitOffer } from '@crosspaws/functions/sit-requests/accept-sit-offer';
import { createSitRequest } from '@crosspaws/functions/sit-requests/create-sit-request';
import { submitSitOffer } from '@crosspaws/functions/sit-requests/submit-sit-offer';
import type { SeedContext } from '../../seed-context';

interface SeedSitRequest {
  ownerId: string;
  dogIds: string[];
  /** Days from today. */
  dayOffsets: [first: number, last: number];
  note: string;
  circleId?: string;
  offers?: [helperId: string, message: string][];
  acceptedHelperId?: string;
}

const SEED_SIT_REQUESTS: SeedSitRequest[] = [
  {
    ownerId: 'ana',
    dogIds: ['biscuit'],
    dayOffsets: [9, 12],
    note: 'We’re off to a wedding in Colonia. Two walks a day, and she’ll tell you when it’s dinner time.',
    offers: [
      ['elena', 'I work from home that week, and she already knows my sofa.'],
      ['sofia', 'Happy to have her. Simón could use some young company.'],
      ['martin', 'I have a fenced garden and grew up with retrievers.'],
    ],
  },
  {
    ownerId: 'ana',
    dogIds: ['luna'],
    dayOffsets: [-9, -7],
    circleId: 'circle-early-walkers',
    note: 'A quiet home suits her best.',
    offers: [['gabriela', 'Of course. Bring her blanket.']],
    acceptedHelperId: 'gabriela',
  },
  {
    ownerId: 'ana',
    dogIds: ['biscuit', 'luna'],
    dayOffsets: [19, 25],
    note: 'A week at my sister’s in Salto. They share a bed and have never been apart.',
    offers: [['elena', 'Both are welcome. I’ll take them to the rambla every morning.']],
    acceptedHelperId: 'elena',
  },
  {
    ownerId: 'joaquin',
    dogIds: ['milo'],
    dayOffsets: [3, 5],
    note: 'Easy company as long as the bin has a lid. I’ll drop him off with his food and bed.',
  },
  {
    ownerId: 'paula',
    dogIds: ['pecas'],
    dayOffsets: [14, 20],
    note: 'Ideal for a runner. She needs a good hour outside every morning.',
  },
  {
    ownerId: 'florencia',
    dogIds: ['lola'],
    dayOffsets: [6, 6],
    note: 'Just for the day while the flat is painted. Short walks in the shade, please.',
    offers: [['ana', 'I’m home all day and my two are gentle with small dogs.']],
  },
  {
    ownerId: 'diego',
    dogIds: ['mochi'],
    dayOffsets: [16, 18],
    circleId: 'circle-shy-dogs',
    note: 'He does best with someone he has already met.',
  },
  {
    ownerId: 'gabriela',
    dogIds: ['pipa'],
    dayOffsets: [2, 3],
    note: 'No stairs, please: she has a delicate back. One tablet with breakfast.',
    offers: [['ana', 'We have a lift, and I owe you one.']],
    acceptedHelperId: 'ana',
  },
  {
    ownerId: 'hernan',
    dogIds: ['kira'],
    dayOffsets: [22, 25],
    note: 'Comes with a frisbee and no off switch.',
    offers: [
      ['ana', 'She can join our morning walks.'],
      ['mateo', 'She and Lobo will tire each other out.'],
    ],
    acceptedHelperId: 'mateo',
  },
];

async function seedSitRequest(
  seed: SeedContext,
  { ownerId, dogIds, dayOffsets, note, circleId, offers = [], acceptedHelperId }: SeedSitRequest,
): Promise<void> {
  const requestId = `sit-${dogIds.join('-')}`;
  if ((await getDocumentRef(seed.db, sitRequestCollection, requestId).get()).exists) return;
  const [fromDate, toDate] = dayOffsets.map((offset) => toCalendarDate(seed.now + offset * DAY_MS));
  const createdAt = seed.now + (Math.min(0, ...dayOffsets) - 1) * DAY_MS;

  await createSitRequest(seed.getCallerContext(ownerId, createdAt), {
    id: requestId,
    dogIds,
    circleId: circleId ?? null,
    fromDate,
    toDate,
    note,
  });
  for (const [index, [helperId, message]] of offers.entries()) {
    const context = seed.getCallerContext(helperId, createdAt + (index + 1) * HOUR_MS);
    await submitSitOffer(context, { requestId, message });
  }
  if (acceptedHelperId) {
    const context = seed.getCallerContext(ownerId, createdAt + (offers.length + 1) * HOUR_MS);
    await acceptSitOffer(context, { requestId, helperId: acceptedHelperId });
  }
}

export async function seedSitRequests(seed: SeedContext): Promise<void> {
  for (const request of SEED_SIT_REQUESTS) await seedSitRequest(seed, request);
}
