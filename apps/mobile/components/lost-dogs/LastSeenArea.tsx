import { LAST_SEEN_RADIUS_M } from '@crosspaws/domain/lost-dogs/last-seen-area';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import type { Placement } from '../../lib/map/marker-layout';
import { MapPin } from '../map/MapPin';

const AREA_OPACITY = 0.16;

interface LastSeenAreaProps {
  report: LostReport;
  caption: string;
  placement?: Placement;
  onPress?: () => void;
}

export function LastSeenArea({ report, caption, placement, onPress }: LastSeenAreaProps) {
  const { map } = useServices();
  const { colors } = useTheme();
  const isMissing = report.status === 'missing';
  const color = isMissing ? colors.danger : colors.secondaryText;

  return (
    <>
      <map.Circle
        id={`last-seen-${report.id}`}
        center={report}
        radiusM={LAST_SEEN_RADIUS_M}
        color={color}
        opacity={AREA_OPACITY}
      />
      <MapPin
        isOnTop
        point={report}
        symbol={isMissing ? 'alert' : 'paw'}
        color={color}
        label={caption}
        caption={caption}
        placement={placement}
        onPress={onPress}
      />
    </>
  );
}
