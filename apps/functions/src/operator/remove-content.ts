import { profileCollection } from '@crosspaws/domain/account/profile';
import { applicationCollection } from '@crosspaws/domain/adoption/application';
import { listingCollection } from '@crosspaws/domain/adoption/listing';
import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { messageCollection } from '@crosspaws/domain/chat/message';
import { circleCollection } from '@crosspaws/domain/circles/circle';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { eventCollection } from '@crosspaws/domain/events/event';
import { foundDogCollection } from '@crosspaws/domain/found-dogs/found-dog';
import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { sightingCollection } from '@crosspaws/domain/lost-dogs/sighting';
import type { ReportTarget } from '@crosspaws/domain/moderation/abuse-report';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { commentCollection } from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import { sitOfferCollection } from '@crosspaws/domain/sit-requests/sit-offer';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { isString } from 'es-toolkit';
import { removeApplication } from '../adoption/remove-application';
import { removeListing } from '../adoption/remove-listing';
import { removeMessage } from '../chat/remove-message';
import { removeCircle } from '../circles/remove-circle';
import type { ServerContext } from '../core/context';
import { forEachMatch, queryByField } from '../core/firestore';
import { removeDog } from '../dogs/delete-dog';
import { removeEvent } from '../events/close-event';
import { removeFoundDog } from '../found-dogs/close-found-dog';
import { removePhoto } from '../gallery/remove-photo';
import { removeLostReport } from '../lost-dogs/remove-lost-report';
import { removeSighting } from '../lost-dogs/remove-sighting';
import { removeOwnedMedia } from '../media/media-ownership';
import { removePlannedWalk } from '../planned-walks/close-walk';
import { removeComment } from '../posts/remove-comment';
import { removePost } from '../posts/remove-post';
import { removeSitRequest } from '../sit-requests/close-sit-request';
import { removeSitOffer } from '../sit-requests/remove-sit-offer';

const REPLACEMENT_DISPLAY_NAME = 'Dog owner';

/** Succeeds when the content is already absent. */
type ContentRemover = (
  context: ServerContext,
  documentId: string,
  authorId: string,
) => Promise<void>;

/** An account cannot work without its profile, so only the name and the avatar are removed. */
async function resetProfile(context: ServerContext, uid: string): Promise<void> {
  // Unparsed, because its owner could make it invalid.
  const profileRef = context.db.collection(profileCollection.path).doc(uid);
  const profile = await profileRef.get();
  if (!profile.exists) return;
  await removeOwnedMedia(context, uid, [profile.get('avatarUrl')].filter(isString));
  await profileRef.update({ displayName: REPLACEMENT_DISPLAY_NAME, avatarUrl: null });
}

async function removeSentMessages(
  context: ServerContext,
  conversationId: string,
  senderId: string,
): Promise<void> {
  const sentMessages = queryByField(
    context.db,
    messageCollection,
    'conversationId',
    conversationId,
  ).where('senderId', '==', senderId);
  await forEachMatch(sentMessages, ({ id }) => removeMessage(context, id));
}

export const REMOVER_BY_COLLECTION_PATH: Record<string, ContentRemover> = {
  [profileCollection.path]: resetProfile,
  [dogCollection.path]: removeDog,
  [photoCollection.path]: removePhoto,
  [plannedWalkCollection.path]: removePlannedWalk,
  [eventCollection.path]: removeEvent,
  [conversationCollection.path]: removeSentMessages,
  [messageCollection.path]: removeMessage,
  [lostReportCollection.path]: removeLostReport,
  [sightingCollection.path]: removeSighting,
  [foundDogCollection.path]: removeFoundDog,
  [circleCollection.path]: (context, circleId) => removeCircle(context, circleId),
  [postCollection.path]: removePost,
  [commentCollection.path]: removeComment,
  [sitRequestCollection.path]: (context, id) => removeSitRequest(context, id),
  [sitOfferCollection.path]: (context, offerId) => removeSitOffer(context, offerId),
  [listingCollection.path]: (context, listingId) => removeListing(context, listingId),
  [applicationCollection.path]: (context, id) => removeApplication(context, id),
};

export function removeContent(
  context: ServerContext,
  { collectionPath, documentId, ownerId }: ReportTarget & { ownerId: string },
): Promise<void> {
  return REMOVER_BY_COLLECTION_PATH[collectionPath](context, documentId, ownerId);
}
