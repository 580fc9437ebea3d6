import type { NotificationTarget } from '@crosspaws/domain/notifications/notification';
import type { RouteParams } from '../../navigation/route-params';

type RoutesByName = { [Name in keyof RouteParams]: { name: Name; params: RouteParams[Name] } };

export function getTargetRoute({ type, id }: NotificationTarget): RoutesByName[keyof RouteParams] {
  switch (type) {
    case 'owner':
      return { name: 'OwnerProfile', params: { ownerId: id } };
    case 'friends':
      return { name: 'Friends', params: undefined };
    case 'map':
      return { name: 'Tabs', params: { screen: 'Map' } };
    case 'conversation':
      return { name: 'Conversation', params: { conversationId: id } };
    case 'planned-walk':
      return { name: 'PlannedWalk', params: { walkId: id } };
    case 'event':
      return { name: 'Event', params: { eventId: id } };
    case 'lost-report':
      return { name: 'LostReport', params: { reportId: id } };
    case 'found-dog':
      return { name: 'FoundDog', params: { foundDogId: id } };
    case 'circle':
      return { name: 'Circle', params: { circleId: id } };
    case 'post':
      return { name: 'Post', params: { postId: id } };
    case 'sit-request':
      return { name: 'SitRequest', params: { requestId: id } };
    case 'listing':
      return { name: 'Listing', params: { listingId: id } };
    case 'vaccination-card':
      return { name: 'VaccinationCard', params: { dogId: id } };
    case 'event-list':
      return { name: 'Tabs', params: { screen: 'Events' } };
    case 'circle-list':
      return { name: 'Circles', params: undefined };
    case 'sit-request-list':
      return { name: 'SitRequests', params: undefined };
    case 'listing-list':
      return { name: 'Adoption', params: undefined };
  }
}
