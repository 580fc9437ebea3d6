import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import type { Destination } from '@crosspaws/domain/walking/destination';
import { minBy } from 'es-toolkit/array/minBy';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNearbyParks } from '../../hooks/walking/use-nearby-parks';
import { formatLength } from '../../lib/i18n/format';
import { toParkDestination } from '../../lib/walking/destinations';
import { spacing } from '../../theme/tokens';
import type { FieldProps } from '../form/field-props';
import { FieldFrame } from '../form/FieldFrame';
import { PickerButton } from '../form/PickerButton';
import { Notice } from '../ui/Notice';
import { PlacePickerModal } from './PlacePickerModal';

interface NearestParkOfferProps {
  point: Point;
  onAccept: (place: Destination) => void;
}

function NearestParkOffer({ point, onAccept }: NearestParkOfferProps) {
  const { t } = useTranslation('events');
  const { parks } = useNearbyParks(point);
  const park = minBy(parks, (candidate) => getDistanceM(point, candidate));
  if (!park) return null;

  const place = toParkDestination(park);
  return (
    <Notice
      tone="green"
      icon="tree"
      title={t('place.nearestPark', { name: place.name })}
      message={t('place.nearestParkDistance', {
        distance: formatLength(getDistanceM(point, park)),
      })}
      action={{ label: t('place.meetAtPark'), onPress: () => onAccept(place) }}
    />
  );
}

/** Selects a park, a saved place or a map pin. */
export function PlaceField<TValues extends FieldValues, TOutput>({
  control,
  name,
}: Pick<FieldProps<TValues, Destination | null, TOutput>, 'control' | 'name'>) {
  const { t } = useTranslation('events');
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const place: Destination | null = field.value;
  const hint = place?.parkId === null ? t('place.publicNameHint') : undefined;

  function selectPlace(selectedPlace: Destination) {
    field.onChange(selectedPlace);
    setIsPicking(false);
  }

  return (
    <View style={styles.field}>
      <FieldFrame label={t('place.label')} hint={hint} error={fieldState.error?.message}>
        <PickerButton
          label={t('place.label')}
          valueText={place?.name ?? null}
          placeholder={t('place.placeholder')}
          icon={place?.parkId ? 'tree' : 'map-marker'}
          hasError={fieldState.invalid}
          onPress={() => setIsPicking(true)}
        />
      </FieldFrame>
      {place && fieldState.error?.type === 'inside-privacy-zone' && (
        <NearestParkOffer point={place} onAccept={selectPlace} />
      )}
      {isPicking && (
        <PlacePickerModal
          initialPoint={place}
          onSelect={selectPlace}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
