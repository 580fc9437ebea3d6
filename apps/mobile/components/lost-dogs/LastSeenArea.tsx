import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTheme } from '../../hooks/core/use-theme';
import type { Placement } from '../../lib/map/marker-layout';
import { MapPin } from '../map/MapPin';
import { PublishedArea } from './PublishedArea';

interface LastSeenAreaProps {
  report: LostReport;
  caption: string;
  placement?: Placement;
  onPress?: () => void;
}

export function LastSeenArea({ report, caption, placement, onPress }: LastSeenAreaProps) {
  const { colors } = useTheme();
  const isMissing = report.status === 'missing';
  const color = isMissing ? colors.danger : colors.secondaryText;

  return (
    <>
      <PublishedArea center={report} color={color} />
      <MapPin
        isOnTop
        point={report}
        symbol={isMissing ? 'alert' : 'paw'}
        photoUrl={report.dog.photoUrl}
        color={color}
        label={caption}
        caption={caption}
        placement={placement}
        onPress={onPress}
      />
    </>
  );
}
