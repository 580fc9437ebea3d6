import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { MarkerCaption } from '../map/MarkerCaption';

/** Tells a map that is still loading from one with no dogs. */
export function DogsLoadingLabel() {
  const { t } = useTranslation('walking');

  return (
    <View style={styles.label}>
      <MarkerCaption>{t('dogs.loading')}</MarkerCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'center', marginTop: spacing.md, pointerEvents: 'none' },
});
