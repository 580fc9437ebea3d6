import { StyleSheet, View } from 'react-native';
import { COURSE_ARROW_SIZE, type CoursePlacement } from '../../lib/map/marker-layout';
import { Icon } from '../ui/Icon';

interface CourseArrowProps {
  placement: CoursePlacement;
  color: string;
}

/** The parent must centre its children. */
export function CourseArrow({ placement: { offset, rotationDeg }, color }: CourseArrowProps) {
  const transform = [
    { translateX: offset.x },
    { translateY: offset.y },
    { rotate: `${rotationDeg}deg` },
  ];

  return (
    <View aria-hidden style={[styles.arrow, { transform }]}>
      <Icon name="navigation" size={COURSE_ARROW_SIZE} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ arrow: { position: 'absolute' } });
