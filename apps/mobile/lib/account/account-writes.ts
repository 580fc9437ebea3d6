import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { profileCollection, type Profile } from '@crosspaws/domain/account/profile';
import {
  settingsCollection,
  type LocaleSettings,
  type Settings,
} from '@crosspaws/domain/account/settings';
import { getChanges, type Changes } from '@crosspaws/domain/core/changes';
import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  buildDocumentWrite,
  describeCreation,
  describeUpdate,
  listPhotoUploads,
  type Write,
} from '../offline/write';
import { getLocaleSettings } from './locale-settings';

type ProfileDetails = Pick<Profile, 'displayName'> & Partial<Pick<Profile, 'avatarUrl'>>;
type Preferences = Pick<Settings, 'radiusKm' | 'mutedCategories'> & LocaleSettings;

export function buildProfileCreation(uid: string, displayName: string, now: number): Write {
  const profile = { id: uid, displayName, avatarUrl: null, districtName: null, createdAt: now };
  return buildDocumentWrite(describeCreation(profileCollection, profile), {
    title: i18n.t('writes.profile', { ns: 'account' }),
    text: displayName,
  });
}

export function buildProfileUpdate(initialProfile: Profile, details: ProfileDetails): Write {
  const changes = getChanges(initialProfile, details);
  return buildDocumentWrite(describeUpdate(profileCollection, initialProfile.id, changes), {
    title: i18n.t('writes.profile', { ns: 'account' }),
    text: details.displayName,
    uploads: listPhotoUploads([changes.avatarUrl ?? null]),
  });
}

export function buildSettingsCreation(uid: string, now: number): Write {
  const settings: Settings = {
    id: uid,
    homeArea: null,
    shareLocation: false,
    radiusKm: 1,
    mutedCategories: [],
    ...getLocaleSettings(),
    termsAcceptedAt: now,
  };
  return buildDocumentWrite(describeCreation(settingsCollection, settings), {
    title: i18n.t('writes.settings', { ns: 'account' }),
  });
}

export function buildSettingsUpdate(uid: string, preferences: Changes<Preferences>): Write {
  return buildDocumentWrite(describeUpdate(settingsCollection, uid, preferences), {
    title: i18n.t('writes.settings', { ns: 'account' }),
  });
}

export function buildHomeAreaUpdate(selectedPoint: Point): Write {
  return buildCallWrite(
    setHomeAreaContract,
    { selectedPoint: toPoint(selectedPoint) },
    { title: i18n.t('writes.homeArea', { ns: 'account' }) },
  );
}
