import type { Circle } from '@crosspaws/domain/circles/circle';
import { StyleSheet, View } from 'react-native';
import { formatCircleFacts } from '../../lib/circles/circle-text';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes, spacing } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { LinkedText } from '../ui/LinkedText';

interface CircleHeadingProps {
  circle: Synced<Circle>;
}

export function CircleHeading({ circle }: CircleHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.identity}>
        <Avatar
          name={circle.name}
          url={null}
          size={sizes.avatarLarge}
          placeholderIcon="account-group"
        />
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {circle.name}
          </AppText>
          <AppText variant="secondary">{formatCircleFacts(circle)}</AppText>
          <WriteStatusLabel status={circle.writeStatus} />
        </View>
      </View>
      {circle.description ? <LinkedText text={circle.description} selectable /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingVertical: spacing.xs },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start' },
});
