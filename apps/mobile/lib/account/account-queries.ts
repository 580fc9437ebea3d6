import { profileCollection, type Profile } from '@crosspaws/domain/account/profile';
import { settingsCollection, type Settings } from '@crosspaws/domain/account/settings';
import type { DocumentQuery } from '../firebase/live-query';
import { ACCOUNT_CACHE_PREFIX, PROFILE_CACHE_PREFIX } from '../offline/persisted-cache';

export function getProfileQuery(uid: string): DocumentQuery<Profile> {
  return { collection: profileCollection, id: uid, cacheKey: `${PROFILE_CACHE_PREFIX}${uid}` };
}

export function getOwnProfileQuery(uid: string): DocumentQuery<Profile> {
  return { ...getProfileQuery(uid), cacheKey: `${ACCOUNT_CACHE_PREFIX}profile` };
}

export function getSettingsQuery(uid: string): DocumentQuery<Settings> {
  return { collection: settingsCollection, id: uid, cacheKey: `${ACCOUNT_CACHE_PREFIX}settings` };
}
