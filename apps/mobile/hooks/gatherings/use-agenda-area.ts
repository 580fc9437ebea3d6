import { AGENDA_RADIUS_M } from '@crosspaws/domain/gatherings/agenda';
import type { Area } from '@crosspaws/domain/geo/tiles';
import { useNearbyCenter } from '../map/use-nearby-center';

export function useAgendaArea(): Area {
  return { center: useNearbyCenter(), radiusM: AGENDA_RADIUS_M };
}
