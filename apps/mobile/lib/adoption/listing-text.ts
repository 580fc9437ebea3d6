import { getCurrentAgeMonths, type Listing } from '@crosspaws/domain/adoption/listing';
import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import { compact } from 'es-toolkit/array/compact';
import { getServerNow } from '../clock/server-clock';
import { formatDogSize } from '../dogs/dog-text';
import { formatAgeMonths, formatLength } from '../i18n/format';
import { i18n } from '../i18n/i18n';

/** A listing lies at its district's centre, so a finer distance would mislead. */
const DISTANCE_STEP_M = 1000;

export function formatListingAge(listing: Listing): string {
  return formatAgeMonths(getCurrentAgeMonths(listing, getServerNow()));
}

/** For example "2 years · Small · Female". */
export function formatListingTraits(listing: Listing): string {
  const t = i18n.getFixedT(null, 'dogs');
  const { size, sex } = listing;
  return [formatListingAge(listing), formatDogSize(size, sex), t(`sex.${sex}`)].join(' · ');
}

export function formatListingArea(listing: Listing, origin: Point): string {
  const stepCount = Math.max(1, Math.ceil(getDistanceM(origin, listing) / DISTANCE_STEP_M));
  return compact([listing.districtName, formatLength(stepCount * DISTANCE_STEP_M)]).join(' · ');
}
