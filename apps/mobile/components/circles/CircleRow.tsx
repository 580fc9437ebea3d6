import type { Circle } from '@crosspaws/domain/circles/circle';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { formatCircleFacts } from '../../lib/circles/circle-text';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

interface CircleRowProps {
  circle: Circle;
  /** Rendered under the district and the member count. */
  children?: ReactNode;
}

export function CircleRow({ circle, children }: CircleRowProps) {
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={circle.name}
      subtitle={formatCircleFacts(circle)}
      leading={<Avatar name={circle.name} url={null} placeholderIcon="account-group" />}
      onPress={() => navigation.navigate('Circle', { circleId: circle.id })}
    >
      {children}
    </ListRow>
  );
}
