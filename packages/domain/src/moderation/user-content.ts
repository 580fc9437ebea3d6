import { profileCollection } from '../account/profile';
import { applicationCollection } from '../adoption/application';
import { listingCollection } from '../adoption/listing';
import { careCardCollection } from '../care/care-card';
import { careGrantCollection } from '../care/care-grant';
import { medicationCollection } from '../care/medication';
import { conversationCollection } from '../chat/conversation';
import { messageCollection } from '../chat/message';
import { circleCollection } from '../circles/circle';
import { membershipCollection } from '../circles/membership';
import type { Collection, StoredDocument } from '../core/collection';
import { dogCollection } from '../dogs/dog';
import { eventCollection, eventSummaryCollection } from '../events/event';
import { foundDogCollection } from '../found-dogs/found-dog';
import { photoCollection } from '../gallery/photo';
import { lostReportCollection } from '../lost-dogs/lost-report';
import { sightingCollection } from '../lost-dogs/sighting';
import { notificationCollection } from '../notifications/notification';
import { invitationCollection } from '../planned-walks/invitation';
import { plannedWalkCollection, walkSummaryCollection } from '../planned-walks/planned-walk';
import { commentCollection } from '../posts/comment';
import { postCollection } from '../posts/post';
import { sitOfferCollection } from '../sit-requests/sit-offer';
import { sitRequestCollection } from '../sit-requests/sit-request';

interface UserContent<Field extends string = string> {
  path: string;
  /** The app hides a document in which one of these fields names a blocked owner. */
  uidFields: Field[];
  /** The `collectionPath` of the document's abuse reports, or null when it cannot be reported. */
  reportPath: string | null;
  /** A reporter who is in this list still sees the document, in order to leave it. */
  memberField?: Field;
}

function defineUserContent<T extends StoredDocument>(
  { path }: Collection<T>,
  uidFields: (keyof T & string)[],
  options?: Partial<Pick<UserContent<keyof T & string>, 'reportPath' | 'memberField'>>,
): UserContent {
  return { path, uidFields, reportPath: path, ...options };
}

/** The collections in which one owner reads another's content. A test fails for an omitted one. */
export const USER_CONTENT = [
  defineUserContent(applicationCollection, ['applicantId', 'listerId']),
  defineUserContent(careCardCollection, ['ownerId'], { reportPath: null }),
  defineUserContent(careGrantCollection, ['ownerId', 'sitterId'], { reportPath: null }),
  defineUserContent(circleCollection, ['adminId']),
  defineUserContent(commentCollection, ['authorId']),
  // A blocked owner's conversation and profile stay readable, so that they can be reported.
  defineUserContent(conversationCollection, []),
  defineUserContent(profileCollection, []),
  defineUserContent(dogCollection, ['ownerId']),
  defineUserContent(eventCollection, ['hostId'], { memberField: 'memberIds' }),
  defineUserContent(eventSummaryCollection, ['hostId'], { reportPath: eventCollection.path }),
  defineUserContent(foundDogCollection, ['finderId']),
  defineUserContent(invitationCollection, ['hostId', 'inviteeId'], { reportPath: null }),
  defineUserContent(listingCollection, ['listerId']),
  defineUserContent(lostReportCollection, ['ownerId']),
  defineUserContent(medicationCollection, ['ownerId'], { reportPath: null }),
  defineUserContent(membershipCollection, ['userId'], { reportPath: null }),
  defineUserContent(messageCollection, ['senderId']),
  defineUserContent(notificationCollection, ['actorId'], { reportPath: null }),
  defineUserContent(photoCollection, ['ownerId']),
  defineUserContent(plannedWalkCollection, ['hostId'], { memberField: 'participantIds' }),
  defineUserContent(postCollection, ['authorId']),
  defineUserContent(sightingCollection, []),
  defineUserContent(sitOfferCollection, ['helperId', 'ownerId']),
  defineUserContent(sitRequestCollection, ['ownerId']),
  defineUserContent(walkSummaryCollection, ['hostId'], { reportPath: plannedWalkCollection.path }),
];
