import { profileCollection } from '@crosspaws/domain/account/profile';
import { applicationCollection } from '@crosspaws/domain/adoption/application';
import { listingCollection } from '@crosspaws/domain/adoption/listing';
import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { messageCollection } from '@crosspaws/domain/chat/message';
import { circleCollection } from '@crosspaws/domain/circles/circle';
import { CallableError } from '@crosspaws/domain/core/errors';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { eventCollection } from '@crosspaws/domain/events/event';
import { foundDogCollection } from '@crosspaws/domain/found-dogs/found-dog';
import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  sightingCollection,
  sightingReporterCollection,
} from '@crosspaws/domain/lost-dogs/sighting';
import type { ReportTarget } from '@crosspaws/domain/moderation/abuse-report';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { commentCollection } from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import { sitOfferCollection } from '@crosspaws/domain/sit-requests/sit-offer';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { isInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { fetchByIds } from '../core/firestore';
import { canViewEvent } from '../events/event-documents';
import { canViewWalk } from '../planned-walks/walk-audience';
import type { Evidence } from './abuse-report';
import { readConversationEvidence, readMessageEvidence } from './chat-evidence';
import {
  buildEvidence,
  defineEvidenceReader,
  defineUnparsedEvidenceReader,
} from './evidence-reader';

/** One reader per reportable collection. Each access check mirrors that collection's read rule. */
export const EVIDENCE_READERS = [
  defineUnparsedEvidenceReader(profileCollection, 'id', ['displayName'], 'avatarUrl'),
  defineUnparsedEvidenceReader(dogCollection, 'ownerId', ['name', 'breed', 'bio'], 'photoUrl'),
  defineUnparsedEvidenceReader(photoCollection, 'ownerId', [], 'url'),
  defineEvidenceReader(plannedWalkCollection, async (walk, context) =>
    (await canViewWalk(context, walk)) ? buildEvidence(walk.hostId, [walk.note]) : null,
  ),
  defineEvidenceReader(eventCollection, (event, context) =>
    canViewEvent(context, event) ? buildEvidence(event.hostId, [event.title, event.note]) : null,
  ),
  defineEvidenceReader(conversationCollection, readConversationEvidence),
  defineEvidenceReader(messageCollection, readMessageEvidence),
  defineEvidenceReader(lostReportCollection, ({ ownerId, dog, description }) =>
    buildEvidence(ownerId, [dog.name, description], [dog.photoUrl]),
  ),
  defineEvidenceReader(sightingCollection, async ({ id, note }, { db }) => {
    const [privatePart] = await fetchByIds(db, sightingReporterCollection, [id]);
    if (!privatePart) return null;
    return buildEvidence(privatePart.reporterId, [note], [privatePart.photoUrl]);
  }),
  defineEvidenceReader(foundDogCollection, ({ finderId, description, photoUrl }) =>
    buildEvidence(finderId, [description], [photoUrl]),
  ),
  defineEvidenceReader(circleCollection, ({ adminId, name, description }) =>
    buildEvidence(adminId, [name, description]),
  ),
  defineEvidenceReader(postCollection, async ({ authorId, circleId, text, photoUrl }, context) =>
    (await isInAudience(context, circleId)) ? buildEvidence(authorId, [text], [photoUrl]) : null,
  ),
  defineEvidenceReader(commentCollection, async ({ authorId, circleId, text }, context) =>
    (await isInAudience(context, circleId)) ? buildEvidence(authorId, [text]) : null,
  ),
  defineEvidenceReader(sitRequestCollection, async ({ ownerId, circleId, dogs, note }, context) =>
    (await isInAudience(context, circleId))
      ? buildEvidence(ownerId, [...dogs.map(({ name }) => name), note])
      : null,
  ),
  defineEvidenceReader(sitOfferCollection, ({ helperId, ownerId, message }, { uid }) =>
    ownerId === uid ? buildEvidence(helperId, [message]) : null,
  ),
  defineEvidenceReader(listingCollection, ({ listerId, name, description, photoUrls }) =>
    buildEvidence(listerId, [name, description], photoUrls),
  ),
  defineEvidenceReader(applicationCollection, ({ applicantId, listerId, message }, { uid }) =>
    listerId === uid ? buildEvidence(applicantId, [message]) : null,
  ),
];

/** Null for content that is absent or hidden from the caller, so that no report exposes it. */
export async function readEvidence(
  context: CallerContext,
  { collectionPath, documentId }: ReportTarget,
): Promise<Evidence | null> {
  const reader = EVIDENCE_READERS.find(({ path }) => path === collectionPath);
  if (!reader) throw new CallableError('invalid-input');
  return reader.readEvidence(context, documentId);
}
