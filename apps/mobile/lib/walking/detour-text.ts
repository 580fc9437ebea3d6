import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import type { Detour } from '@crosspaws/domain/walking/detour';
import { formatNameList } from '../i18n/format';
import { i18n } from '../i18n/i18n';
import type { AlertText } from './alert-text';
import { formatWalkingTime } from './guidance-text';

const MAX_NAMED_DOG_COUNT = 3;
/** A smaller difference would round to 0 minutes. */
const MIN_STATED_EXTRA_S = 30;

const t = i18n.getFixedT(null, 'walking');

export function formatDogNames(dogs: DogSummary[]): string {
  if (dogs.length > MAX_NAMED_DOG_COUNT) return t('detour.manyDogs', { dogCount: dogs.length });
  return formatNameList(dogs.map(({ name }) => name));
}

/** `avoidedDogs` must not be empty. */
export function formatDetourOffer({ avoidedDogs, extraDurationS }: Detour): string {
  const label = t('detour.avoid', { count: avoidedDogs.length, name: avoidedDogs[0].name });
  return extraDurationS < MIN_STATED_EXTRA_S
    ? label
    : `${label} +${formatWalkingTime(extraDurationS)}`;
}

export function formatRouteChange({ avoidedDogs, extraDurationS }: Detour): AlertText {
  return {
    title:
      avoidedDogs.length > 0
        ? t('detour.changedFor', { names: formatDogNames(avoidedDogs) })
        : t('detour.changed'),
    body:
      extraDurationS < MIN_STATED_EXTRA_S
        ? t('detour.noExtraTime')
        : t('detour.extraTime', { duration: formatWalkingTime(extraDurationS) }),
  };
}
