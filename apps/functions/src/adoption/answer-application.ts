import {
  applicationCollection,
  type answerApplicationContract,
  type Application,
} from '@crosspaws/domain/adoption/application';
import {
  listingCollection,
  type Listing,
  type setListingStatusContract,
} from '@crosspaws/domain/adoption/listing';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { joinIds } from '@crosspaws/domain/core/fields';
import { partition } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { writeDirectConversation } from '../chat/conversation-writes';
import type { CallerContext } from '../core/context';
import { assertExpectedStatus } from '../core/expected-status';
import { getDocumentRef, listData, queryByField, requireData } from '../core/firestore';
import { assertCanContact } from '../moderation/contact-rules';
import { withdrawNotifications } from '../notifications/sync-notifications';
import { requireOwnListing } from './adoption-queries';
import { queueListingNotification } from './listing-notification';

const STATUS_BY_OUTCOME = {
  'application-accepted': 'accepted',
  'application-declined': 'declined',
  'dog-adopted': 'declined',
} as const;

interface Answer {
  listing: Listing;
  applications: Application[];
  outcome: keyof typeof STATUS_BY_OUTCOME;
}

function writeAnswer(
  context: CallerContext,
  transaction: Transaction,
  { listing, applications, outcome }: Answer,
): void {
  for (const { id } of applications) {
    transaction.update(getDocumentRef(context.db, applicationCollection, id), {
      status: STATUS_BY_OUTCOME[outcome],
    });
  }
  queueListingNotification(context, transaction, {
    type: outcome,
    listing,
    actorId: context.uid,
    recipientIds: applications.map(({ applicantId }) => applicantId),
  });
}

/** Declining the accepted application reopens its listing. */
export async function answerApplication(
  context: CallerContext,
  { listingId, applicantId, status, expectedStatus }: InputOf<typeof answerApplicationContract>,
): Promise<void> {
  const { db, uid } = context;
  const listingRef = getDocumentRef(db, listingCollection, listingId);
  const applicationRef = getDocumentRef(db, applicationCollection, joinIds(listingId, applicantId));

  await db.runTransaction(async (transaction) => {
    const listing = await requireOwnListing(context, transaction, listingId);
    const application = requireData(await transaction.get(applicationRef));
    if (application.status === status) return;
    assertExpectedStatus(application, expectedStatus);
    if (listing.status === 'adopted') throw new CallableError('listing-closed');

    if (status === 'accepted') {
      if (listing.status === 'pending') throw new CallableError('listing-closed');
      await assertCanContact(context, transaction, applicantId);
      transaction.update(listingRef, { status: 'pending' });
      writeDirectConversation(context, transaction, uid, applicantId);
    } else if (application.status === 'accepted') {
      transaction.update(listingRef, { status: 'available' });
    }
    writeAnswer(context, transaction, {
      listing,
      applications: [application],
      outcome: `application-${status}`,
    });
  });
  const target = { type: 'listing', id: listingId } as const;
  await withdrawNotifications(context, {
    target,
    types: [status === 'accepted' ? 'application-declined' : 'application-accepted'],
    recipientId: applicantId,
  });
  if (status === 'accepted') {
    await withdrawNotifications(context, { target, types: ['application-withdrawn'] });
  }
}

/** `adopted` declines the unanswered applications; `available` declines the accepted one. */
export async function setListingStatus(
  context: CallerContext,
  { listingId, status, expectedApplicantId }: InputOf<typeof setListingStatusContract>,
): Promise<void> {
  const { db } = context;
  const applications = queryByField(db, applicationCollection, 'listingId', listingId);

  await db.runTransaction(async (transaction) => {
    const listing = await requireOwnListing(context, transaction, listingId);
    if (listing.status === status) return;
    if (listing.status === 'adopted') throw new CallableError('listing-closed');
    if (listing.status === 'available') throw new CallableError('no-accepted-application');
    if (expectedApplicantId) {
      const applicationId = joinIds(listingId, expectedApplicantId);
      const applicationRef = getDocumentRef(db, applicationCollection, applicationId);
      assertExpectedStatus(requireData(await transaction.get(applicationRef)), 'accepted');
    }

    const openApplications = listData(
      await transaction.get(applications.where('status', 'in', ['submitted', 'accepted'])),
    );
    const [accepted, unanswered] = partition(
      openApplications,
      (item) => item.status === 'accepted',
    );
    transaction.update(getDocumentRef(db, listingCollection, listingId), { status });
    if (status === 'available') {
      writeAnswer(context, transaction, {
        listing,
        applications: accepted,
        outcome: 'application-declined',
      });
      return;
    }
    writeAnswer(context, transaction, {
      listing,
      applications: unanswered,
      outcome: 'dog-adopted',
    });
    queueListingNotification(context, transaction, {
      type: 'adoption-confirmed',
      listing,
      actorId: context.uid,
      recipientIds: accepted.map(({ applicantId }) => applicantId),
    });
  });
  const target = { type: 'listing', id: listingId } as const;
  await withdrawNotifications(context, { target, types: ['application-accepted'] });
}
