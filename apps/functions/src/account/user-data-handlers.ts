import { adoptionUserData } from '../adoption/user-data';
import { careUserData } from '../care/user-data';
import { chatUserData } from '../chat/user-data';
import { circlesUserData } from '../circles/user-data';
import type { UserDataHandler } from '../core/user-data';
import { dogsUserData } from '../dogs/user-data';
import { eventsUserData } from '../events/user-data';
import { foundDogsUserData } from '../found-dogs/user-data';
import { friendsUserData } from '../friends/user-data';
import { galleryUserData } from '../gallery/user-data';
import { healthUserData } from '../health/user-data';
import { lostDogsUserData } from '../lost-dogs/user-data';
import { mediaUserData } from '../media/user-data';
import { moderationUserData } from '../moderation/user-data';
import { notificationsUserData } from '../notifications/user-data';
import { plannedWalksUserData } from '../planned-walks/user-data';
import { postsUserData } from '../posts/user-data';
import { presenceUserData } from '../presence/user-data';
import { savedPlacesUserData } from '../saved-places/user-data';
import { sitRequestsUserData } from '../sit-requests/user-data';
import { walkHistoryUserData } from '../walk-history/user-data';
import { accountUserData } from './user-data';

/**
 * In deletion order. Friendships precede walks, whose viewers they decide; walks precede their
 * chats; records that embed a dog precede it, so that its trigger finds nothing to close;
 * Presence follows the friendships and blocks that it copies; notifications follow the steps that
 * can queue some.
 */
export const USER_DATA_HANDLERS: UserDataHandler[] = [
  accountUserData,
  friendsUserData,
  plannedWalksUserData,
  eventsUserData,
  lostDogsUserData,
  foundDogsUserData,
  adoptionUserData,
  sitRequestsUserData,
  postsUserData,
  circlesUserData,
  walkHistoryUserData,
  dogsUserData,
  careUserData,
  healthUserData,
  galleryUserData,
  savedPlacesUserData,
  chatUserData,
  moderationUserData,
  presenceUserData,
  notificationsUserData,
  mediaUserData,
];
