import type { Destination } from '@crosspaws/domain/walking/destination';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { FieldProps } from '../form/field-props';
import { FieldFrame } from '../form/FieldFrame';
import { PickerButton } from '../form/PickerButton';
import { NearestParkOffer } from './NearestParkOffer';
import { PlacePickerModal } from './PlacePickerModal';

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
