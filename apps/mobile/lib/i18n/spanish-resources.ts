import type { englishResources } from './english-resources';
import account from './locales/es/account.json';
import adoption from './locales/es/adoption.json';
import auth from './locales/es/auth.json';
import care from './locales/es/care.json';
import chat from './locales/es/chat.json';
import circles from './locales/es/circles.json';
import common from './locales/es/common.json';
import dogs from './locales/es/dogs.json';
import errors from './locales/es/errors.json';
import events from './locales/es/events.json';
import foundDogs from './locales/es/found-dogs.json';
import friends from './locales/es/friends.json';
import gallery from './locales/es/gallery.json';
import health from './locales/es/health.json';
import legal from './locales/es/legal.json';
import lostDogs from './locales/es/lost-dogs.json';
import media from './locales/es/media.json';
import moderation from './locales/es/moderation.json';
import navigation from './locales/es/navigation.json';
import notifications from './locales/es/notifications.json';
import offline from './locales/es/offline.json';
import onboarding from './locales/es/onboarding.json';
import plannedWalks from './locales/es/planned-walks.json';
import posts from './locales/es/posts.json';
import presence from './locales/es/presence.json';
import proximity from './locales/es/proximity.json';
import savedPlaces from './locales/es/saved-places.json';
import sitRequests from './locales/es/sit-requests.json';
import walkHistory from './locales/es/walk-history.json';
import walking from './locales/es/walking.json';

export const spanishResources: typeof englishResources = {
  account,
  adoption,
  auth,
  care,
  chat,
  circles,
  common,
  dogs,
  errors,
  events,
  'found-dogs': foundDogs,
  friends,
  gallery,
  health,
  legal,
  'lost-dogs': lostDogs,
  media,
  moderation,
  navigation,
  notifications,
  offline,
  onboarding,
  'planned-walks': plannedWalks,
  posts,
  presence,
  proximity,
  'saved-places': savedPlaces,
  'sit-requests': sitRequests,
  'walk-history': walkHistory,
  walking,
};
