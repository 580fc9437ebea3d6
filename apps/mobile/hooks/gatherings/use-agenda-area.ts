import type { Area } from '@crosspaws/domain/geo/tiles';
import { useNearbyCenter } from '../map/use-nearby-center';

const AGENDA_RADIUS_M = 5000;

export function useAgendaArea(): Area {
  return { center: useNearbyCenter(), radiusM: AGENDA_RADIUS_M };
}
