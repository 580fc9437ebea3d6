import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/account/use-profile';
import { useSession } from '../../hooks/core/use-session';
import { useTheme } from '../../hooks/core/use-theme';
import type { NumberedSighting } from '../../hooks/lost-dogs/use-sightings';
import { formatTimeAgo } from '../../lib/i18n/format';
import { radii, sizes } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

interface SightingRowProps {
  sighting: NumberedSighting;
  now: number;
  onPress: () => void;
}

export function SightingRow({ sighting, now, onPress }: SightingRowProps) {
  const { t } = useTranslation('lost-dogs');
  const { tones } = useTheme();
  const { uid } = useSession();
  const { number, note, placeName, seenAt, reporter } = sighting;
  const profile = useProfile(reporter?.reporterId ?? null).document;
  const reporterName = reporter?.reporterId === uid ? t('sightings.you') : profile?.displayName;
  const [title, unusedPlaceName] = compact([note, placeName]);

  return (
    <ListRow
      title={title ?? t('sightings.numbered', { number })}
      subtitle={compact([reporterName ?? unusedPlaceName, formatTimeAgo(seenAt, now)]).join(' · ')}
      leading={
        <View style={[styles.badge, { backgroundColor: tones.amber.background }]}>
          <AppText variant="headline" tone="amber" maxFontSizeMultiplier={1.3}>
            {number}
          </AppText>
        </View>
      }
      onPress={onPress}
    >
      <WriteStatusLabel status={sighting.writeStatus} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
