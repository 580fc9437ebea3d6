import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../../theme/tokens';
import { guardDoubleTap } from './double-tap-guard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Called without the press event, so that a handler's optional parameters stay unset. */
  onPress?: () => void;
  /** For a control that people tap in quick succession, such as a stepper. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ onPress, isRepeatable, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={guardDoubleTap(onPress, isRepeatable)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
