import type { Point } from '@crosspaws/domain/geo/point';
import { Pressable, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/core/use-services';
import { MarkerCaption } from './MarkerCaption';
import { PinBadge, type PinBadgeProps } from './PinBadge';

/** The centre of the badge when a caption hangs below it. */
const CAPTIONED_ANCHOR = { x: 0.5, y: 0.33 };

interface MapPinProps extends PinBadgeProps {
  point: Point;
  label: string;
  caption?: string;
  isOnTop?: boolean;
  onPress?: () => void;
}

export function MapPin({ point, symbol, color, label, caption, isOnTop, onPress }: MapPinProps) {
  const { map } = useServices();

  return (
    <map.Marker point={point} anchor={caption ? CAPTIONED_ANCHOR : undefined} isOnTop={isOnTop}>
      <Pressable
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        onPress={onPress}
        style={styles.pin}
      >
        <PinBadge symbol={symbol} color={color} />
        {caption ? <MarkerCaption>{caption}</MarkerCaption> : null}
      </Pressable>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
});
