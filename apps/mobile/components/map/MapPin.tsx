import type { Point } from '@crosspaws/domain/geo/point';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/core/use-services';
import type { Placement } from '../../lib/map/marker-layout';
import { MarkerButton } from './MarkerButton';
import { MarkerCaption } from './MarkerCaption';
import { MarkerCaptions } from './MarkerCaptions';
import { PinBadge, type PinBadgeProps } from './PinBadge';

interface MapPinProps extends PinBadgeProps {
  point: Point;
  label: string;
  caption?: string;
  /** Defaults to `point`, with the caption below. */
  placement?: Placement;
  isOnTop?: boolean;
  onPress?: () => void;
}

export function MapPin({
  point,
  symbol,
  color,
  photoUrl,
  label,
  caption,
  placement = { point, captionSide: 'bottom' },
  isOnTop,
  onPress,
}: MapPinProps) {
  const { map } = useServices();

  return (
    <map.Marker point={placement.point} isOnTop={isOnTop}>
      <MarkerButton aria-label={label} onPress={onPress} style={styles.pin}>
        <PinBadge symbol={symbol} color={color} photoUrl={photoUrl} />
        {caption && placement.captionSide ? (
          <MarkerCaptions side={placement.captionSide}>
            <MarkerCaption>{caption}</MarkerCaption>
          </MarkerCaptions>
        ) : null}
      </MarkerButton>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', justifyContent: 'center' },
});
