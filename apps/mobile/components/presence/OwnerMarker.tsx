import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import type { DogGroup } from '../../lib/map/marker-layout';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { TEMPERAMENT_TONES } from '../dogs/TemperamentTag';
import { MarkerCaption } from '../map/MarkerCaption';
import { Avatar } from '../ui/Avatar';
import { Touchable } from '../ui/Touchable';

/** The centre of one portrait when a caption hangs below it. */
const PORTRAIT_ANCHOR = { x: 0.5, y: 0.35 };
const MAX_ROW_WIDTH = 180;
/** A dog walker's further dogs show as portraits only. */
const MAX_CAPTION_COUNT = 3;

interface OwnerMarkerProps {
  group: DogGroup;
  /** Null unless the selected dog is in `group`. */
  selectedDogId: string | null;
  onSelectDog: (dogId: string) => void;
}

/** The dogs of one owner. Props are compared by value, because each snapshot recreates every dog. */
export const OwnerMarker = memo(function OwnerMarker({
  group,
  selectedDogId,
  onSelectDog,
}: OwnerMarkerProps) {
  const { t } = useTranslation('dogs');
  const { map } = useServices();
  const { tones } = useTheme();

  function describeDog(dog: ActiveDog) {
    const temperament = getPrimaryTemperament(dog.temperament);
    const { foreground } = tones[temperament ? TEMPERAMENT_TONES[temperament] : 'neutral'];
    return { ...dog, color: foreground, tag: temperament && t(`temperament.${temperament}`) };
  }

  const dogs = group.dogs.map(describeDog);
  const captionedDogs = group.hasCaptions ? dogs.slice(0, MAX_CAPTION_COUNT) : [];
  const isOnTop = selectedDogId !== null || dogs.some(hasWarningTemperament);
  return (
    <map.Marker point={group.point} anchor={PORTRAIT_ANCHOR} isSelected={isOnTop}>
      <View style={styles.marker}>
        <View style={styles.portraits}>
          {dogs.map(({ id, name, photoUrl, color, tag }) => (
            <Touchable
              key={id}
              aria-label={tag ? `${name}, ${tag}` : name}
              aria-selected={id === selectedDogId}
              onPress={() => onSelectDog(id)}
              style={styles.portrait}
            >
              <Avatar
                name={name}
                label={name}
                url={photoUrl}
                placeholderIcon="dog"
                ringColor={color}
                size={id === selectedDogId ? sizes.avatarLarge : sizes.touchTarget}
              />
            </Touchable>
          ))}
        </View>
        {captionedDogs.map(({ id, name, color, tag }) => (
          <Pressable key={id} aria-hidden tabIndex={-1} onPress={() => onSelectDog(id)}>
            <MarkerCaption>
              {name} {tag && <Text style={{ color }}>{tag}</Text>}
            </MarkerCaption>
          </Pressable>
        ))}
      </View>
    </map.Marker>
  );
}, isEqual);

const styles = StyleSheet.create({
  marker: { alignItems: 'center', gap: spacing.xxs, pointerEvents: 'box-none' },
  portraits: {
    maxWidth: MAX_ROW_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -spacing.xs,
  },
  portrait: { ...shadows.floating, borderRadius: radii.pill },
});
