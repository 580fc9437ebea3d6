import { ERROR_MESSAGES } from '@crosspaws/domain/core/errors';
import account from './locales/en/account.json';
import adoption from './locales/en/adoption.json';
import auth from './locales/en/auth.json';
import care from './locales/en/care.json';
import chat from './locales/en/chat.json';
import circles from './locales/en/circles.json';
import common from './locales/en/common.json';
import dogs from './locales/en/dogs.json';
import events from './locales/en/events.json';
import foundDogs from './locales/en/found-dogs.json';
import friends from './locales/en/friends.json';
import gallery from './locales/en/gallery.json';
import health from './locales/en/health.json';
import legal from './locales/en/legal.json';
import lostDogs from './locales/en/lost-dogs.json';
import media from './locales/en/media.json';
import moderation from './locales/en/moderation.json';
import navigation from './locales/en/navigation.json';
import notifications from './locales/en/notifications.json';
import offline from './locales/en/offline.json';
import onboarding from './locales/en/onboarding.json';
import plannedWalks from './locales/en/planned-walks.json';
import posts from './locales/en/posts.json';
import presence from './locales/en/presence.json';
import proximity from './locales/en/proximity.json';
import savedPlaces from './locales/en/saved-places.json';
import sitRequests from './locales/en/sit-requests.json';
import walkHistory from './locales/en/walk-history.json';
import walking from './locales/en/walking.json';

export const englishResources = {
  account,
  adoption,
  auth,
  care,
  chat,
  circles,
  common,
  dogs,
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
  errors: ERROR_MESSAGES,
};
