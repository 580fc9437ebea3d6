import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { trackPreparation } from '../../hooks/core/form-preparations';
import { usePhotoPicker, type PhotoSource } from '../../hooks/media/use-photo-picker';
import { radii, sizes, spacing } from '../../theme/tokens';
import type { FieldProps } from '../form/field-props';
import { FieldFrame } from '../form/FieldFrame';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { InlineError } from '../ui/InlineError';
import { StoredImage } from '../ui/StoredImage';
import { Touchable } from '../ui/Touchable';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface PhotoFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  FieldProps<TValues, string | null, TOutput>,
  'hint'
> {
  shape: 'circle' | 'wide';
  placeholderIcon?: IconName;
}

/** A newly picked photo is a local URI until the outbox has uploaded it. */
export function PhotoField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  shape,
  placeholderIcon,
}: PhotoFieldProps<TValues, TOutput>) {
  const { t } = useTranslation('media');
  const { field, fieldState } = useController({ control, name });
  const { preparePhotos, isProcessing } = usePhotoPicker();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const photoUrl: string | null = field.value;
  const actionLabel = photoUrl ? t('changePhoto') : t('addPhoto');
  const errorMessage = fieldState.error?.message;
  const isCircle = shape === 'circle';

  function replacePhoto(source: PhotoSource) {
    const preparation = preparePhotos(source, 1, ([uri]) => field.onChange(uri));
    return trackPreparation(control, preparation);
  }

  const input = (
    <>
      <Touchable
        aria-label={`${label}, ${actionLabel}`}
        aria-busy={isProcessing}
        disabled={isProcessing}
        onPress={() => setIsSheetVisible(true)}
        style={styles.column}
      >
        {photoUrl && !isProcessing ? (
          <StoredImage
            url={photoUrl}
            size={isCircle ? 'medium' : 'full'}
            style={isCircle ? styles.circle : styles.widePhoto}
          />
        ) : (
          <PhotoPlaceholder
            icon={placeholderIcon}
            isProcessing={isProcessing}
            style={isCircle ? styles.circle : styles.widePlaceholder}
          />
        )}
        <AppText variant="secondary" color="accent" isStrong isCentered>
          {actionLabel}
        </AppText>
      </Touchable>
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={replacePhoto}
        onRemove={photoUrl ? () => field.onChange(null) : undefined}
      />
    </>
  );

  if (isCircle) {
    return (
      <View style={styles.column}>
        {input}
        {errorMessage ? <InlineError message={errorMessage} /> : null}
      </View>
    );
  }
  return (
    <FieldFrame label={label} error={errorMessage}>
      {input}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.sm },
  circle: { width: sizes.avatarHuge, height: sizes.avatarHuge, borderRadius: radii.pill },
  widePhoto: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.card },
  widePlaceholder: { width: '100%', height: sizes.avatarHuge, borderRadius: radii.card },
});
