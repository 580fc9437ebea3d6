import type { Profile } from '@crosspaws/domain/account/profile';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';

interface OwnerHeaderProps {
  profile: Profile;
}

export function OwnerHeader({ profile }: OwnerHeaderProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.header}>
      <Avatar name={profile.displayName} url={profile.avatarUrl} size={sizes.avatarHuge} />
      <AppText role="heading" variant="largeTitle" isCentered style={styles.name}>
        {profile.displayName}
      </AppText>
      {profile.districtName !== null && (
        <View style={styles.district}>
          <Icon name="map-marker" size={sizes.iconSmall} color={colors.secondaryText} />
          <AppText variant="secondary" style={styles.districtName}>
            {profile.districtName}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingVertical: spacing.sm },
  name: { marginTop: spacing.md },
  district: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  districtName: { flexShrink: 1 },
});
