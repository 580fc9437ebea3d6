import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import {
  COURSE_ARROW_SIZE,
  MAX_CAPTION_COUNT,
  MAX_PORTRAITS_PER_ROW,
  type CoursePlacement,
  type DogMarker,
} from '../../lib/map/marker-layout';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { TEMPERAMENT_TONES } from '../dogs/TemperamentTag';
import { FriendMark } from '../friends/FriendMark';
import { MarkerButton } from '../map/MarkerButton';
import { MarkerCaption } from '../map/MarkerCaption';
import { MarkerCaptions } from '../map/MarkerCaptions';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { MarkerBadge } from './MarkerBadge';

interface CourseArrowProps {
  placement: CoursePlacement;
  color: string;
}

/** The parent must centre its children. */
function CourseArrow({ placement: { offset, rotationDeg }, color }: CourseArrowProps) {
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

interface OwnerMarkerProps {
  marker: DogMarker;
  /** Null unless the selected dog is in `marker`. */
  selectedDogId: string | null;
  onSelectDog: (dogId: string) => void;
}

/** The dogs of one owner. Props are compared by value, because each snapshot recreates every dog. */
export const OwnerMarker = memo(function OwnerMarker({
  marker,
  selectedDogId,
  onSelectDog,
}: OwnerMarkerProps) {
  const { t } = useTranslation(['dogs', 'friends']);
  const { map } = useServices();
  const { colors, tones } = useTheme();

  function describeDog(dog: ActiveDog) {
    const temperament = getPrimaryTemperament(dog.temperament);
    const { foreground } = tones[temperament ? TEMPERAMENT_TONES[temperament] : 'neutral'];
    return { ...dog, color: foreground, tag: temperament && t(`temperament.${temperament}`) };
  }

  const { point, portraitSize, captionSide, course } = marker;
  const dogs = marker.dogs.map(describeDog);
  const hasWarning = dogs.some(hasWarningTemperament);
  const { isFriend } = dogs[0];
  // A small portrait keeps a full touch target, except towards its neighbours.
  const padding = (sizes.touchTarget - portraitSize) / 2;
  const hitSlop = dogs.length === 1 ? padding : { top: padding, bottom: padding };
  const maxWidth = portraitSize * MAX_PORTRAITS_PER_ROW + 2 * padding;

  return (
    <map.Marker isAnimated point={point} isOnTop={selectedDogId !== null || hasWarning}>
      <View style={[styles.portraits, { padding, maxWidth }]}>
        {dogs.map(({ id, name, photoUrl, color, tag }) => (
          <MarkerButton
            key={id}
            aria-label={compact([name, tag, isFriend && t('friends:friendMark')]).join(', ')}
            aria-selected={id === selectedDogId}
            hitSlop={hitSlop}
            onPress={() => onSelectDog(id)}
            style={styles.portrait}
          >
            <Avatar
              name={name}
              label={name}
              url={photoUrl}
              placeholderIcon="dog"
              ringColor={color}
              size={id === selectedDogId ? sizes.avatarLarge : portraitSize}
            />
          </MarkerButton>
        ))}
        <View style={[StyleSheet.absoluteFill, styles.annotations, { margin: padding }]}>
          {course && (
            <CourseArrow
              placement={course}
              color={(dogs.find(hasWarningTemperament) ?? dogs[0]).color}
            />
          )}
          {hasWarning && !captionSide && <MarkerBadge hasWarning />}
          {isFriend && (
            <View style={[styles.friendBadge, { backgroundColor: colors.card }]}>
              <FriendMark />
            </View>
          )}
          {captionSide && (
            <MarkerCaptions side={captionSide}>
              {dogs.slice(0, MAX_CAPTION_COUNT).map(({ id, name, color, tag }) => (
                <MarkerCaption key={id}>
                  {name} {tag && <Text style={{ color }}>{tag}</Text>}
                </MarkerCaption>
              ))}
            </MarkerCaptions>
          )}
        </View>
      </View>
    </map.Marker>
  );
}, isEqual);

const styles = StyleSheet.create({
  portraits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  portrait: { ...shadows.floating, borderRadius: radii.pill },
  friendBadge: {
    ...shadows.floating,
    position: 'absolute',
    top: -spacing.sm,
    left: -spacing.sm,
    padding: spacing.xxs,
    borderRadius: radii.pill,
  },
  annotations: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  arrow: { position: 'absolute' },
});
