import type { Point } from '@crosspaws/domain/geo/point';
import { LAST_SEEN_RADIUS_M } from '@crosspaws/domain/lost-dogs/last-seen-area';
import { useServices } from '../../hooks/core/use-services';

const AREA_OPACITY = 0.16;

interface PublishedAreaProps {
  /** A document at a snapped point. */
  center: Point & { id: string };
  color: string;
}

export function PublishedArea({ center, color }: PublishedAreaProps) {
  const { map } = useServices();

  return (
    <map.Circle
      id={`area-${center.id}`}
      center={center}
      radiusM={LAST_SEEN_RADIUS_M}
      color={color}
      opacity={AREA_OPACITY}
    />
  );
}
