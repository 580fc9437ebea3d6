import { describeEvent, describeWalk, type NotificationTemplates } from './template';

export const englishTemplates: NotificationTemplates = {
  'friend-request': (_, { actorName }) => ({
    title: 'New friend request',
    body: `${actorName} wants to be your friend.`,
  }),
  'friend-accepted': (_, { actorName }) => ({
    title: 'You have a new friend',
    body: `${actorName} accepted your request.`,
  }),
  'friend-out': ({ dogName }, { actorName }) => ({
    title: `${dogName} is out nearby`,
    body: `${actorName} is on a walk near you.`,
  }),

  'direct-message': ({ text }, { actorName }) => ({ title: actorName, body: text }),
  'direct-photo': (_, { actorName }) => ({ title: actorName, body: 'Sent you a photo.' }),
  'group-message': ({ placeName, text }, { actorName }) => ({
    title: placeName ? `Walk at ${placeName}` : 'Walk chat',
    body: `${actorName}: ${text}`,
  }),
  'group-photo': ({ placeName }, { actorName }) => ({
    title: placeName ? `Walk at ${placeName}` : 'Walk chat',
    body: `${actorName} sent a photo.`,
  }),

  'walk-nearby': (walk, context) => ({
    title: `${context.actorName} planned a walk near you`,
    body: describeWalk(walk, context),
  }),
  'walk-invited': (walk, context) => ({
    title: `${context.actorName} invited you to a walk`,
    body: describeWalk(walk, context),
  }),
  'walk-joined': (walk, context) => ({
    title: `${context.actorName} joined your walk`,
    body: describeWalk(walk, context),
  }),
  'walk-edited': (walk, context) => ({
    title: `${context.actorName} updated the walk`,
    body: describeWalk(walk, context),
  }),
  'walk-cancelled': (walk, context) => ({
    title: 'Walk cancelled',
    body: describeWalk(walk, context),
  }),
  'walk-reminder': (walk, context) => ({
    title: 'Your walk starts soon',
    body: describeWalk(walk, context),
  }),
  'walk-removed': (walk, context) => ({
    title: `You're no longer on the walk with ${context.actorName}`,
    body: describeWalk(walk, context),
  }),
  'walk-guest-removed': (walk, context) => ({
    title: `${context.actorName} is no longer on your walk`,
    body: describeWalk(walk, context),
  }),
  'walk-blocked-guest': (walk, context) => ({
    title: 'Someone you blocked is on a walk you joined',
    body: describeWalk(walk, context),
  }),
  'walk-unannounced': (walk, context) => ({
    title: "Nearby owners weren't notified of your walk",
    body: `You've reached today's limit. The walk is published, and you can invite friends. ${describeWalk(walk, context)}`,
  }),

  'event-blocked-guest': (event, context) => ({
    title: 'Someone you blocked is going to an event you joined',
    body: describeEvent(event, context),
  }),
  'event-joined': (event, context) => ({
    title: `${context.actorName} is going to your event`,
    body: describeEvent(event, context),
  }),
  'event-edited': (event, context) => ({
    title: `${context.actorName} updated the event`,
    body: describeEvent(event, context),
  }),
  'event-cancelled': (event, context) => ({
    title: 'Event cancelled',
    body: describeEvent(event, context),
  }),

  'lost-dog-nearby': ({ dogName, areaName }) => ({
    title: `${dogName} is missing near you`,
    body: `Last seen ${areaName ? `around ${areaName}` : 'in your area'}. Please keep an eye out.`,
  }),
  'lost-dog-sighting': ({ dogName }, { actorName }) => ({
    title: `New sighting of ${dogName}`,
    body: `${actorName} marked the spot on the map.`,
  }),
  'found-dog-nearby': (_params, { actorName }) => ({
    title: 'A dog was found near your search',
    body: `${actorName} posted it. Take a look: is it yours?`,
  }),
  'lost-dog-reunited': ({ dogName }) => ({
    title: `${dogName} is back home`,
    body: 'Thank you for helping with the search.',
  }),

  'circle-request': ({ circleName }, { actorName }) => ({
    title: circleName,
    body: `${actorName} asked to join your circle.`,
  }),
  'circle-approved': ({ circleName }) => ({
    title: circleName,
    body: "You're in. Say hello to the circle.",
  }),
  'circle-declined': ({ circleName }) => ({
    title: circleName,
    body: "Your request to join wasn't approved.",
  }),
  'circle-removed': ({ circleName }) => ({
    title: circleName,
    body: "You're no longer a member of this circle.",
  }),
  'circle-admin': ({ circleName }) => ({
    title: circleName,
    body: "You're now the admin of this circle.",
  }),
  'circle-deleted': ({ name }) => ({
    title: name ? `${name} was deleted` : 'A circle was deleted',
    body: 'Your request or membership ended with it.',
  }),

  'comment-reply': ({ text }, { actorName }) => ({
    title: `${actorName} replied on their post`,
    body: text,
  }),
  comment: ({ text }, { actorName }) => ({
    title: `${actorName} commented on your post`,
    body: text,
  }),

  'sit-offer': ({ dogName }, { actorName }) => ({
    title: 'New offer to help',
    body: `${actorName} can look after ${dogName}.`,
  }),
  'sit-offer-accepted': ({ dogName }, { actorName }) => ({
    title: `You're looking after ${dogName}`,
    body: `${actorName} accepted your offer. Arrange the details in your chat.`,
  }),
  'sit-offer-not-chosen': ({ dogName }) => ({
    title: `Sitter found for ${dogName}`,
    body: 'Someone else is helping this time. Thank you for offering.',
  }),
  'sit-offer-withdrawn': ({ dogName }) => ({
    title: `You need another sitter for ${dogName}`,
    body: 'Your sitter can no longer help.',
  }),
  'sit-request': ({ dogName }, { actorName }) => ({
    title: `Can you look after ${dogName}?`,
    body: `${actorName} asked your circle for a sitter.`,
  }),
  'sit-request-edited': ({ dogName }, { actorName }) => ({
    title: `The request for ${dogName} changed`,
    body: `${actorName} changed its dates or dogs. Check that you can still help.`,
  }),
  'sit-dates-changed': ({ dogName }, { actorName }) => ({
    title: `New dates for ${dogName}`,
    body: `${actorName} changed the dates. Can you still help?`,
  }),
  'sit-dates-confirmed': ({ dogName }, { actorName }) => ({
    title: 'New dates confirmed',
    body: `${actorName} can still look after ${dogName}.`,
  }),
  'sit-request-left-circle': ({ dogName }) => ({
    title: `The request for ${dogName} was removed`,
    body: 'It is no longer in your circle. Thank you for offering.',
  }),
  'sit-request-closed': ({ dogName }) => ({
    title: dogName ? `No sitter needed for ${dogName}` : 'A sitting request was removed',
    body: 'The request was closed. Thank you for offering.',
  }),

  'application-received': ({ dogName }, { actorName }) => ({
    title: 'New adoption application',
    body: `${actorName} would like to adopt ${dogName}.`,
  }),
  'application-accepted': ({ dogName }, { actorName }) => ({
    title: `Your application for ${dogName} was accepted`,
    body: `Chat with ${actorName} about the next steps.`,
  }),
  'application-declined': ({ dogName }) => ({
    title: `Your application for ${dogName}`,
    body: "It wasn't accepted this time. Thank you for offering a home.",
  }),
  'application-withdrawn': ({ dogName }) => ({
    title: `${dogName} is available again`,
    body: 'The application that you accepted was withdrawn.',
  }),
  'adoption-confirmed': ({ dogName }, { actorName }) => ({
    title: `Welcome home, ${dogName}`,
    body: `${actorName} confirmed your adoption. Congratulations!`,
  }),
  'listing-deleted': ({ name }) => ({
    title: `${name ?? 'A dog you applied for'} is no longer listed`,
    body: 'The listing was removed. Thank you for offering a home.',
  }),
  'dog-adopted': ({ dogName }) => ({
    title: `${dogName} has been adopted`,
    body: 'Thank you for offering a home.',
  }),

  'vaccination-due': ({ dogName, vaccine, dueAt }, { formatCalendarDate }) => ({
    title: `${dogName} has a vaccination coming up`,
    body: `${vaccine} · due ${formatCalendarDate(dueAt)}`,
  }),
};
