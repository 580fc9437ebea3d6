import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import type { Destination } from '@crosspaws/domain/walking/destination';
import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import { useSavedPlaces } from '../../hooks/saved-places/use-saved-places';
import { toPlaceDestination } from '../../lib/walking/destinations';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MAX_PIN_COUNT = 5;

interface SavedPlacePinsProps {
  /** Only the places nearest to this point get a pin. */
  center: Point;
  onSelect: (destination: Destination) => void;
}

export function SavedPlacePins({ center, onSelect }: SavedPlacePinsProps) {
  const { t } = useTranslation('saved-places');
  const { map } = useServices();
  const { colors, tones } = useTheme();
  const places = sortBy(useSavedPlaces().items, [(place) => getDistanceM(center, place)]);

  // The native map removes and re-adds a child whose index changes.
  return sortBy(places.slice(0, MAX_PIN_COUNT), ['id']).map((place) => (
    <map.Marker key={place.id} point={place}>
      <Touchable
        aria-label={t('walkTo', { name: place.name })}
        onPress={() => onSelect(toPlaceDestination(place))}
        style={styles.target}
      >
        <View
          style={[
            styles.badge,
            { backgroundColor: tones.amber.background, borderColor: colors.card },
          ]}
        >
          <Icon name="star" size={sizes.iconSmall} color={tones.amber.foreground} />
        </View>
      </Touchable>
    </map.Marker>
  ));
}

const styles = StyleSheet.create({
  target: { padding: spacing.sm },
  badge: {
    ...shadows.floating,
    padding: spacing.xs,
    borderWidth: sizes.ring,
    borderRadius: radii.pill,
  },
});
