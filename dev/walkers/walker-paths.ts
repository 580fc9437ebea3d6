import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { Point } from '@crosspaws/domain/geo/point';
import type { ReportedFix } from '@crosspaws/domain/presence/sharing';
import {
  getBearingAtOffset,
  getPointAtOffset,
  getPolylineLengthM,
} from '@crosspaws/domain/walking/polyline';
import type { RegionCatalog } from '@crosspaws/routing/region-catalog';
import { NEIGHBOURS } from '../seed/neighbours';
import type { SeedOwner } from '../seed/seed-owner';

const SPEED_M_PER_S = 1;

type Endpoints = [fromLat: number, fromLng: number, toLat: number, toLng: number];

/** Every path stays out of its owner's privacy zone, wherever the zone's centre is sampled. */
const ENDPOINTS_BY_UID: Partial<Record<string, Endpoints>> = {
  // On the route from DEMO_POSITION to Parque Rodó, so that no offset moves them out of its
  // corridor. The first causes an early alert; the second's dog is reactive.
  elena: [-34.90886, -56.15944, -34.90915, -56.15941],
  facundo: [-34.91098, -56.15953, -34.91152, -56.16041],
  natalia: [-34.91258, -56.16108, -34.91334, -56.16239],

  // In Parque Rodó.
  ines: [-34.9128, -56.1668, -34.9138, -56.1682],
  martin: [-34.9122, -56.1685, -34.9135, -56.166],
  nicolas: [-34.9142, -56.1655, -34.9148, -56.1675],
  // In Plazuela Varela, Plazuela Paranhos and Plaza Florencio Sánchez.
  camila: [-34.9061, -56.1632, -34.9067, -56.1629],
  pablo: [-34.9064, -56.1625, -34.9065, -56.1633],
  florencia: [-34.9086, -56.1541, -34.9089, -56.1538],
  santiago: [-34.9118, -56.1655, -34.9122, -56.1653],

  // On the surrounding streets.
  diego: [-34.9045, -56.1585, -34.9028, -56.1562],
  gabriela: [-34.9052, -56.1562, -34.9062, -56.1535],
  hernan: [-34.9042, -56.1605, -34.9022, -56.1625],
  joaquin: [-34.9088, -56.1625, -34.9092, -56.1655],
  lucia: [-34.9112, -56.1555, -34.9132, -56.1535],
  mateo: [-34.9065, -56.1665, -34.9045, -56.1685],
  oscar: [-34.9012, -56.1585, -34.9002, -56.1555],
  paula: [-34.9155, -56.1582, -34.9182, -56.1572],
  rafael: [-34.9072, -56.1512, -34.9048, -56.1492],
  sofia: [-34.9105, -56.1512, -34.9135, -56.1492],
  tomas: [-34.9168, -56.1502, -34.9174, -56.1492],
  valentina: [-34.9082, -56.1702, -34.9092, -56.1742],
  andres: [-34.9098, -56.1445, -34.9118, -56.1465],
  julieta: [-34.9025, -56.1662, -34.9005, -56.1685],
  emma: [-34.8972, -56.1612, -34.8962, -56.1588],
};

export interface WalkerPath {
  owner: SeedOwner;
  polyline: Point[];
}

export function listWalkerPaths(regions: RegionCatalog): WalkerPath[] {
  return NEIGHBOURS.flatMap((owner) => {
    const endpoints = ENDPOINTS_BY_UID[owner.uid];
    if (!endpoints) return [];
    const [fromLat, fromLng, toLat, toLng] = endpoints;
    const { polyline } = regions.findRoute({
      origin: { lat: fromLat, lng: fromLng },
      destination: { lat: toLat, lng: toLng },
      parkId: null,
      avoidedPoints: [],
    });
    return { owner, polyline };
  });
}

/** Where a walker who goes back and forth along `polyline` is at `timestamp`. */
export function getWalkerFix(polyline: Point[], timestamp: number): ReportedFix {
  const lengthM = getPolylineLengthM(polyline);
  const lapOffsetM = ((SPEED_M_PER_S * timestamp) / SECOND_MS) % (2 * lengthM);
  const isReturning = lapOffsetM > lengthM;
  const offsetM = isReturning ? 2 * lengthM - lapOffsetM : lapOffsetM;
  const headingDeg = (getBearingAtOffset(polyline, offsetM) + (isReturning ? 180 : 0)) % 360;
  return { ...getPointAtOffset(polyline, offsetM), headingDeg, timestamp };
}
