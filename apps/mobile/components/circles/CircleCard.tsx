import type { Circle } from '@crosspaws/domain/circles/circle';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { formatCircleFacts } from '../../lib/circles/circle-text';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

interface CircleCardProps {
  circle: Circle;
}

export function CircleCard({ circle }: CircleCardProps) {
  const navigation = useAppNavigation();
  const { id: circleId, name, description } = circle;

  return (
    <Card onPress={() => navigation.navigate('Circle', { circleId })} style={styles.card}>
      <ListRow
        isFlush
        title={name}
        subtitle={formatCircleFacts(circle)}
        leading={<Avatar name={name} url={null} placeholderIcon="account-group" />}
      />
      {description ? (
        <AppText variant="secondary" numberOfLines={2} style={styles.description}>
          {description}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  description: { paddingBottom: spacing.md },
});
