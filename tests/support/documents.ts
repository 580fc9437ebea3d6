import type { Profile } from '@crosspaws/domain/account/profile';
import type { Settings } from '@crosspaws/domain/account/settings';
import type { Dog } from '@crosspaws/domain/dogs/dog';
import { createId } from './ids';

/** A profile as the client first writes it. */
export function buildProfile(uid: string, overrides: Partial<Profile> = {}): Profile {
  return {
    id: uid,
    displayName: 'Ana',
    avatarUrl: null,
    districtName: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Settings as the client first writes them. */
export function buildSettings(uid: string, overrides: Partial<Settings> = {}): Settings {
  return {
    id: uid,
    homeArea: null,
    shareLocation: false,
    radiusKm: 1,
    mutedCategories: [],
    language: 'en',
    timeZone: 'UTC',
    dateLocale: 'en-GB-u-hc-h23',
    termsAcceptedAt: Date.now(),
    ...overrides,
  };
}

export function buildDog(ownerId: string, overrides: Partial<Dog> = {}): Dog {
  return {
    id: createId(),
    ownerId,
    name: 'Biscuit',
    photoUrl: null,
    breed: 'Beagle',
    birthDate: '2021-03-14',
    size: 'medium',
    sex: 'm',
    temperament: ['friendly'],
    bio: '',
    createdAt: Date.now(),
    ...overrides,
  };
}
