import {
  checkAccountDeletionContract,
  deleteAccountContract,
  exportAccountDataContract,
} from '@crosspaws/domain/account/account-data';
import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { checkSessionContract } from '@crosspaws/domain/core/protocol';
import * as application from '@crosspaws/domain/adoption/application';
import * as listing from '@crosspaws/domain/adoption/listing';
import * as signInCode from '@crosspaws/domain/auth/sign-in-code';
import { updateCareCardContract } from '@crosspaws/domain/care/care-card';
import { deleteGivenDoseContract, markDoseGivenContract } from '@crosspaws/domain/care/medication';
import { markConversationReadContract } from '@crosspaws/domain/chat/conversation';
import { deleteMessageContract, sendMessageContract } from '@crosspaws/domain/chat/message';
import {
  createCircleContract,
  transferCircleContract,
  updateCircleContract,
} from '@crosspaws/domain/circles/circle';
import { setCircleMembershipContract } from '@crosspaws/domain/circles/membership';
import type { Contract } from '@crosspaws/domain/core/contract';
import { getPairId } from '@crosspaws/domain/core/fields';
import { reportErrorContract } from '@crosspaws/domain/diagnostics/error-report';
import { deleteDogContract } from '@crosspaws/domain/dogs/dog';
import * as event from '@crosspaws/domain/events/event';
import {
  setFriendshipContract,
  setFriendSubscriptionContract,
} from '@crosspaws/domain/friends/friendship';
import { movePoint } from '@crosspaws/domain/geo/point';
import * as found from '@crosspaws/domain/found-dogs/found-dog';
import * as agenda from '@crosspaws/domain/gatherings/agenda';
import * as lostReport from '@crosspaws/domain/lost-dogs/lost-report';
import { listNearbyReportsContract } from '@crosspaws/domain/lost-dogs/nearby-reports';
import * as sighting from '@crosspaws/domain/lost-dogs/sighting';
import {
  createUploadContract,
  removeMediaContract,
  signMediaReadsContract,
} from '@crosspaws/domain/media/media';
import { reportAbuseContract } from '@crosspaws/domain/moderation/abuse-report';
import { setBlockContract } from '@crosspaws/domain/moderation/block';
import { markNotificationsReadContract } from '@crosspaws/domain/notifications/notification';
import * as pushToken from '@crosspaws/domain/notifications/push-token';
import * as plannedWalk from '@crosspaws/domain/planned-walks/planned-walk';
import {
  createCommentContract,
  deleteCommentContract,
  updateCommentContract,
} from '@crosspaws/domain/posts/comment';
import {
  createPostContract,
  deletePostContract,
  updatePostContract,
} from '@crosspaws/domain/posts/post';
import { findPresenceContract } from '@crosspaws/domain/presence/find-presence';
import { buildScope } from '@crosspaws/domain/presence/scope';
import { setPresenceContract } from '@crosspaws/domain/presence/sharing';
import * as sitOffer from '@crosspaws/domain/sit-requests/sit-offer';
import * as sitRequest from '@crosspaws/domain/sit-requests/sit-request';
import { getNearbyParksContract, getRouteContract } from '@crosspaws/domain/walking/route';
import { buildApplicationInput } from '../../support/fixtures/adoption';
import { buildEventInput } from '../../support/fixtures/events';
import { buildReportInput } from '../../support/fixtures/moderation';
import { buildWalkInput } from '../../support/fixtures/planned-walks';
import { buildDoseInput } from '../../support/fixtures/care';
import { buildSitRequestInput } from '../../support/fixtures/sit-requests';
import { buildReportedFix } from '../../support/presence';
import { buildAvoidedPoint, ORIGIN, STRAIGHT_ROUTE } from '../../support/walking/builders';
import type { Scenario } from './scenario';

const POCITOS = { lat: -34.9075, lng: -56.159 };
const NEW_ID = 'new-document';

export interface ValidCall {
  contract: Contract;
  /** An input that succeeds when the scenario's `owner` sends it. */
  buildInput(scenario: Scenario): object;
}

function defineCall(contract: Contract, buildInput: ValidCall['buildInput']): ValidCall {
  return { contract, buildInput };
}

function getDirectConversationId({ owner, otherOwner }: Scenario): string {
  return getPairId(owner.uid, otherOwner.uid);
}

const PUBLIC_CALLS = [
  defineCall(signInCode.requestSignInCodeContract, ({ signIn }) => ({
    email: signIn.email,
    language: 'es',
  })),
  defineCall(signInCode.verifySignInCodeContract, ({ signIn }) => signIn),
  defineCall(pushToken.removePushTokenContract, () => ({ value: 'token' })),
  defineCall(checkAccountDeletionContract, () => ({ uid: 'absent' })),
  defineCall(reportErrorContract, () => ({
    name: 'TypeError',
    message: 'Failed',
    stack: 'at render',
    platform: 'ios',
    appVersion: '1.0.0',
  })),
];

export const SIGNED_IN_CALLS = [
  defineCall(checkSessionContract, () => ({})),
  defineCall(setHomeAreaContract, () => ({ selectedPoint: POCITOS })),
  defineCall(exportAccountDataContract, () => ({})),
  defineCall(deleteAccountContract, () => ({ isConfirmed: true })),
  defineCall(deleteDogContract, ({ dog }) => ({ dogId: dog.id })),

  defineCall(createUploadContract, () => ({
    kind: 'photo',
    contentType: 'image/jpeg',
    byteCounts: [1000, 100, 200],
    retriedUrl: null,
  })),
  defineCall(signMediaReadsContract, ({ unusedPhotoUrl }) => ({
    files: [{ url: unusedPhotoUrl, size: 'small' }],
  })),
  defineCall(removeMediaContract, ({ unusedPhotoUrl }) => ({ url: unusedPhotoUrl })),

  defineCall(pushToken.registerPushTokenContract, () => ({ value: 'token', platform: 'ios' })),
  defineCall(markNotificationsReadContract, () => ({ notificationIds: [NEW_ID] })),

  defineCall(getRouteContract, () => ({
    origin: POCITOS,
    destination: movePoint(POCITOS, 800, 0),
    parkId: null,
    avoidedPoints: [buildAvoidedPoint(movePoint(POCITOS, 400, 0))],
  })),
  defineCall(getNearbyParksContract, () => ({ center: POCITOS, searchText: 'Rodó' })),
  defineCall(findPresenceContract, () => ({
    scope: buildScope(ORIGIN, {
      radiusM: 1000,
      routes: [STRAIGHT_ROUTE.polyline],
      includesFriends: true,
    }),
    parkIds: ['way-1'],
  })),
  defineCall(setPresenceContract, ({ dog }) => ({
    action: 'start',
    sharingId: NEW_ID,
    dogIds: [dog.id],
    visibility: 'public',
    fix: buildReportedFix(POCITOS, { headingDeg: 90 }),
  })),
  defineCall(setPresenceContract, ({ sharingId }) => ({
    action: 'update',
    sharingId,
    fix: buildReportedFix(POCITOS),
  })),
  defineCall(setPresenceContract, ({ sharingId, dog }) => ({
    action: 'change',
    sharingId,
    dogIds: [dog.id],
    visibility: 'public',
  })),
  defineCall(setPresenceContract, ({ sharingId }) => ({ action: 'stop', sharingId })),

  defineCall(setFriendshipContract, ({ unrelatedOwner }) => ({
    ownerId: unrelatedOwner.uid,
    action: 'request',
  })),
  defineCall(setFriendSubscriptionContract, ({ otherOwner }) => ({
    ownerId: otherOwner.uid,
    isSubscribed: true,
  })),
  defineCall(setBlockContract, ({ otherOwner }) => ({ ownerId: otherOwner.uid, isBlocked: true })),
  defineCall(reportAbuseContract, ({ otherOwner }) => buildReportInput(otherOwner)),

  defineCall(sendMessageContract, (scenario) => ({
    id: NEW_ID,
    conversationId: getDirectConversationId(scenario),
    text: 'Hello',
    photoUrl: scenario.unusedPhotoUrl,
  })),
  defineCall(deleteMessageContract, ({ ownMessageId }) => ({ messageId: ownMessageId })),
  defineCall(markConversationReadContract, (scenario) => ({
    conversationId: getDirectConversationId(scenario),
    sequence: 2,
  })),

  defineCall(plannedWalk.createPlannedWalkContract, ({ owner, dog }) =>
    buildWalkInput(owner, { dogIds: [dog.id], place: { ...POCITOS, parkId: null } }),
  ),
  defineCall(plannedWalk.updatePlannedWalkContract, ({ walks, dog }) => ({
    id: walks.hostedWalk.id,
    changes: {
      note: 'Bring water',
      place: { ...POCITOS, parkId: null },
      dogIds: { added: [dog.id], removed: [NEW_ID] },
    },
  })),
  defineCall(plannedWalk.declineWalkInvitationContract, ({ walks }) => ({
    walkId: walks.privateWalk.id,
  })),
  defineCall(plannedWalk.cancelPlannedWalkContract, ({ walks }) => ({
    walkId: walks.hostedWalk.id,
  })),
  defineCall(plannedWalk.setWalkParticipationContract, ({ walks }) => ({
    walkId: walks.joinedWalk.id,
    isGoing: false,
  })),
  defineCall(plannedWalk.setWalkInvitationContract, ({ walks, otherOwner }) => ({
    walkId: walks.hostedWalk.id,
    friendId: otherOwner.uid,
    isInvited: true,
  })),

  defineCall(agenda.listNearbyGatheringsContract, ({ owner }) => ({
    kind: 'walk' as const,
    center: owner.home,
    radiusM: 1000,
    limit: 50,
  })),
  defineCall(agenda.listFriendWalksContract, () => ({ limit: 50 })),
  defineCall(agenda.listGuestsContract, ({ walks }) => ({
    kind: 'walk' as const,
    id: walks.privateWalk.id,
  })),

  defineCall(event.createEventContract, ({ owner }) => buildEventInput(owner, { capacity: 10 })),
  defineCall(event.updateEventContract, ({ events }) => ({
    id: events.hostedEvent.id,
    changes: { title: 'Beach day', durationMin: 90, capacity: 10 },
  })),
  defineCall(event.cancelEventContract, ({ events }) => ({ eventId: events.hostedEvent.id })),
  defineCall(event.setEventAttendanceContract, ({ events }) => ({
    eventId: events.joinedEvent.id,
    isGoing: false,
  })),

  defineCall(listNearbyReportsContract, ({ owner }) => ({
    kind: 'missing',
    areas: [{ center: owner.home, radiusM: 5000 }],
    limit: 50,
  })),
  defineCall(lostReport.createLostReportContract, ({ lostDogs, dog }) => ({
    ...lostDogs.ownReport,
    id: NEW_ID,
    dogId: dog.id,
  })),
  defineCall(lostReport.updateLostReportContract, ({ lostDogs }) => ({
    id: lostDogs.ownReport.id,
    changes: { description: 'No collar', lastSeenPoint: POCITOS },
  })),
  defineCall(lostReport.markReunitedContract, ({ lostDogs }) => ({
    reportId: lostDogs.ownReport.id,
  })),
  defineCall(lostReport.retryLostAlertContract, ({ lostDogs }) => ({
    reportId: lostDogs.ownReport.id,
  })),
  defineCall(lostReport.deleteLostReportContract, ({ lostDogs }) => ({
    reportId: lostDogs.ownReport.id,
  })),
  defineCall(sighting.reportSightingContract, ({ lostDogs }) => ({
    ...lostDogs.ownSighting,
    id: NEW_ID,
  })),
  defineCall(sighting.updateSightingContract, ({ lostDogs }) => ({
    id: lostDogs.ownSighting.id,
    changes: { note: 'By the lake', point: POCITOS },
  })),
  defineCall(sighting.dismissSightingContract, ({ unrelatedOwner }) => ({
    sightingId: unrelatedOwner.sightingId,
  })),

  defineCall(found.createFoundDogContract, ({ foundDog }) => ({ ...foundDog, id: NEW_ID })),
  defineCall(found.updateFoundDogContract, ({ foundDog }) => ({
    id: foundDog.id,
    changes: { description: 'Blue collar', point: POCITOS },
  })),
  defineCall(found.closeFoundDogContract, ({ foundDog }) => ({ foundDogId: foundDog.id })),
  defineCall(found.deleteFoundDogContract, ({ foundDog }) => ({ foundDogId: foundDog.id })),

  defineCall(createCircleContract, () => ({ id: NEW_ID, name: 'Beagles', description: 'Sundays' })),
  defineCall(updateCircleContract, ({ circles }) => ({
    id: circles.sharedCircleId,
    changes: { name: 'Beagles' },
  })),
  defineCall(transferCircleContract, ({ circles, otherOwner }) => ({
    circleId: circles.sharedCircleId,
    adminId: otherOwner.uid,
  })),
  defineCall(setCircleMembershipContract, ({ circles, owner }) => ({
    circleId: circles.joinedCircleId,
    userId: owner.uid,
    status: 'none',
  })),

  defineCall(createPostContract, ({ posts }) => ({ ...posts.ownPost, id: NEW_ID })),
  defineCall(updatePostContract, ({ posts, unusedPhotoUrl }) => ({
    id: posts.ownPost.id,
    changes: { text: 'Open again', photoUrl: unusedPhotoUrl },
  })),
  defineCall(deletePostContract, ({ posts }) => ({ postId: posts.ownPost.id })),
  defineCall(createCommentContract, ({ posts }) => ({ ...posts.ownComment, id: NEW_ID })),
  defineCall(updateCommentContract, ({ posts }) => ({
    id: posts.ownComment.id,
    changes: { text: 'Noted' },
  })),
  defineCall(deleteCommentContract, ({ posts }) => ({ commentId: posts.ownComment.id })),

  defineCall(updateCareCardContract, ({ dog }) => ({ dogId: dog.id, changes: { food: 'Kibble' } })),
  defineCall(markDoseGivenContract, ({ care }) => buildDoseInput(care.medication.id)),
  defineCall(deleteGivenDoseContract, ({ dose }) => ({
    id: dose.id,
    medicationId: dose.medicationId,
  })),
  defineCall(sitRequest.createSitRequestContract, ({ dog }) => buildSitRequestInput(dog.id)),
  defineCall(sitRequest.updateSitRequestContract, ({ sitting }) => ({
    id: sitting.ownRequest.id,
    changes: { note: 'Bring a towel.' },
  })),
  defineCall(sitOffer.confirmSitDatesContract, ({ sitting }) => ({
    requestId: sitting.otherRequest.id,
    fromDate: sitting.otherRequest.fromDate,
    toDate: sitting.otherRequest.toDate,
  })),
  defineCall(sitRequest.closeSitRequestContract, ({ sitting }) => ({
    requestId: sitting.ownRequest.id,
  })),
  defineCall(sitOffer.submitSitOfferContract, ({ unrelatedOwner }) => ({
    requestId: unrelatedOwner.sitRequestId,
    message: 'I can help',
  })),
  defineCall(sitOffer.withdrawSitOfferContract, ({ sitting }) => ({
    requestId: sitting.otherRequest.id,
  })),
  defineCall(sitOffer.acceptSitOfferContract, ({ sitting, otherOwner }) => ({
    requestId: sitting.ownRequest.id,
    helperId: otherOwner.uid,
  })),

  defineCall(listing.createListingContract, ({ adoption }) => ({
    ...adoption.ownListing,
    id: NEW_ID,
  })),
  defineCall(listing.updateListingContract, ({ adoption, unusedPhotoUrl }) => ({
    id: adoption.ownListing.id,
    changes: {
      name: 'Sol',
      photoUrls: { added: [unusedPhotoUrl], removed: adoption.ownListing.photoUrls },
    },
  })),
  defineCall(listing.setListingStatusContract, ({ adoption }) => ({
    listingId: adoption.ownListing.id,
    status: 'available',
  })),
  defineCall(listing.deleteListingContract, ({ adoption }) => ({
    listingId: adoption.ownListing.id,
  })),
  defineCall(application.submitApplicationContract, ({ unrelatedOwner }) =>
    buildApplicationInput(unrelatedOwner.listingId),
  ),
  defineCall(application.withdrawApplicationContract, ({ adoption }) => ({
    listingId: adoption.otherListing.id,
    expectedStatus: 'accepted',
  })),
  defineCall(application.answerApplicationContract, ({ adoption, otherOwner }) => ({
    listingId: adoption.ownListing.id,
    applicantId: otherOwner.uid,
    status: 'accepted',
  })),
];

export const VALID_CALLS = [...PUBLIC_CALLS, ...SIGNED_IN_CALLS];
