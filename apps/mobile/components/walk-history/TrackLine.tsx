import type { Track } from '@crosspaws/domain/walk-history/track';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';

const LINE_WIDTH = 5;

interface TrackLineProps {
  track: Track;
  /** Leaves the accent colour to a route on the same map. */
  isDimmed?: boolean;
}

export function TrackLine({ track, isDimmed }: TrackLineProps) {
  const { map } = useServices();
  const { colors } = useTheme();

  return track.map((segment, index) => (
    <map.Line
      key={index}
      id={`track-${index}`}
      points={segment}
      color={isDimmed ? colors.secondaryText : colors.accent}
      width={LINE_WIDTH}
    />
  ));
}
