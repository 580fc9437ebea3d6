import type { Dog } from '@crosspaws/domain/dogs/dog';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';

const RING_SIZE = sizes.avatarWithRing;
const STROKE_WIDTH = 4;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface GoalRingProps {
  dog: Dog;
  /** The walked share of the daily goal. 1 or more closes the ring. */
  fraction: number;
}

export function GoalRing({ dog, fraction }: GoalRingProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.controlFill} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.progress}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <DogPortrait dog={dog} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
});
