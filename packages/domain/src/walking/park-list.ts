import { sortBy } from 'es-toolkit/array/sortBy';
import { clamp } from 'es-toolkit/math/clamp';
import { listSearchWords, listSpellings } from '../core/text-search';
import { getDistanceM, type Point } from '../geo/point';
import { isInsideRing } from './park-dogs';
import { listPolylineMatches } from './polyline';
import type { Park } from './route';

/** Added to every distance, so that a tiny park at a near-zero distance does not rank first. */
const BASE_DISTANCE_M = 200;
/** A park with eight times the area ranks equally at twice the distance. */
const AREA_EXPONENT = 1 / 3;
const MIN_RANKED_AREAS_M2 = { park: 200, dogPark: 100_000 };
/** One walk covers no more than this. */
const MAX_RANKED_AREA_M2 = 300_000;

/** What people type for a park's kind and tags, in each language of the app. */
const KEYWORDS = {
  park: 'park parks parque parques the for of de del el la los las para',
  dogPark: 'dog dogs dogpark run perro perros canino caninos canil pipican',
  fenced: 'fenced enclosed cercado cercados vallado vallados',
  'on-lead': 'on lead leash leashed onlead onleash con correa',
  'off-lead': 'off lead leash unleashed offlead offleash sin correa sueltos',
};

type SearchablePark = Pick<Park, 'name' | 'otherNames' | 'isDogPark' | 'isFenced' | 'leadRule'>;

const searchTermsByPark = new WeakMap<
  SearchablePark,
  { spellings: string[]; keywords: string[] }
>();

function createSearchTerms({ name, otherNames, isDogPark, isFenced, leadRule }: SearchablePark) {
  const keywordLists = [
    KEYWORDS.park,
    isDogPark ? KEYWORDS.dogPark : '',
    isFenced ? KEYWORDS.fenced : '',
    leadRule ? KEYWORDS[leadRule] : '',
  ];
  return {
    spellings: [name ?? '', ...otherNames].flatMap(listSpellings),
    keywords: keywordLists.join(' ').split(' '),
  };
}

/** Matches a park when each word of `searchText` is in one of its names or starts a keyword. */
export function createParkMatcher(searchText: string): (park: SearchablePark) => boolean {
  const words = listSearchWords(searchText);
  return (park) =>
    words.every((word) => {
      const terms = searchTermsByPark.get(park) ?? createSearchTerms(park);
      searchTermsByPark.set(park, terms);
      return (
        terms.spellings.some((spelling) => spelling.includes(word)) ||
        terms.keywords.some((keyword) => keyword.startsWith(word))
      );
    });
}

/** To the park's edge, where a route ends, and zero inside it. */
export function getParkDistanceM(park: Park, origin: Point): number {
  if (park.outline.some((ring) => isInsideRing(origin, ring))) return 0;
  const radiusM = getDistanceM(origin, park);
  const matches = park.outline.flatMap((ring) => listPolylineMatches(ring, origin, { radiusM }));
  return Math.min(radiusM, ...matches.map(({ distanceM }) => distanceM));
}

/** Lower for a nearer or a larger park. */
export function getParkRank(park: Pick<Park, 'areaM2' | 'isDogPark'>, distanceM: number): number {
  const minAreaM2 = MIN_RANKED_AREAS_M2[park.isDogPark ? 'dogPark' : 'park'];
  const areaM2 = clamp(park.areaM2, minAreaM2, MAX_RANKED_AREA_M2);
  return (BASE_DISTANCE_M + distanceM) / areaM2 ** AREA_EXPONENT;
}

export function rankParks(parks: Park[], origin: Point): Park[] {
  const rankedParks = parks.map((park) => ({
    park,
    rank: getParkRank(park, getParkDistanceM(park, origin)),
  }));
  return sortBy(rankedParks, ['rank']).map(({ park }) => park);
}
