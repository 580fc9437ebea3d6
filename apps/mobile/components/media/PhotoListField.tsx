import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { trackPreparation } from '../../hooks/core/form-preparations';
import { usePhotoPicker, type PhotoSource } from '../../hooks/media/use-photo-picker';
import { radii, spacing } from '../../theme/tokens';
import type { FieldProps } from '../form/field-props';
import { FieldFrame } from '../form/FieldFrame';
import { StoredImage } from '../ui/StoredImage';
import { Touchable } from '../ui/Touchable';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { RemovePhotoButton } from './RemovePhotoButton';

/** Three columns. An exact third could wrap after rounding. */
const CELL_WIDTH = '33.3%';

interface PhotoListFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  string[],
  TOutput
> {
  maxCount: number;
}

/** A newly picked photo is a local URI until the outbox has uploaded it. */
export function PhotoListField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  maxCount,
}: PhotoListFieldProps<TValues, TOutput>) {
  const { t } = useTranslation('media');
  const { field, fieldState } = useController({ control, name });
  const { preparePhotos, isProcessing } = usePhotoPicker();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const photoUrls: string[] = field.value;
  const remainingCount = maxCount - photoUrls.length;

  function addPhotos(source: PhotoSource) {
    const appendPhotos = (uris: string[]) => field.onChange([...photoUrls, ...uris]);
    return trackPreparation(control, preparePhotos(source, remainingCount, appendPhotos));
  }

  return (
    <FieldFrame
      label={label}
      hint={hint ?? t('photoCount', { photoCount: photoUrls.length, maxCount })}
      error={
        fieldState.error?.type === 'too_small' ? t('photoRequired') : fieldState.error?.message
      }
    >
      <View style={styles.grid}>
        {photoUrls.map((url, index) => (
          <View key={url} style={styles.cell}>
            <StoredImage
              url={url}
              size="medium"
              label={t('photoNumber', { number: index + 1 })}
              style={styles.tile}
            />
            <RemovePhotoButton
              label={t('removePhotoNumber', { number: index + 1 })}
              isDisabled={isProcessing}
              onPress={() => field.onChange(photoUrls.filter((otherUrl) => otherUrl !== url))}
            />
          </View>
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-label={t('addPhoto')}
            aria-busy={isProcessing}
            disabled={isProcessing}
            onPress={() => setIsSheetVisible(true)}
            style={styles.cell}
          >
            <PhotoPlaceholder isProcessing={isProcessing} style={styles.tile} />
          </Touchable>
        )}
      </View>
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={addPhotos}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding of the outer cells.
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: CELL_WIDTH, padding: spacing.xs },
  tile: { aspectRatio: 1, borderRadius: radii.card },
});
