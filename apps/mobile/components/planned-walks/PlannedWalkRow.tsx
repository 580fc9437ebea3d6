import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { usePlannedWalkTitle } from '../../hooks/planned-walks/use-planned-walk';
import { formatDayAndTime } from '../../lib/i18n/format';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface PlannedWalkRowProps {
  walk: PlannedWalk;
}

export function PlannedWalkRow({ walk }: PlannedWalkRowProps) {
  const navigation = useAppNavigation();
  const now = useNow();
  const title = usePlannedWalkTitle(walk);

  return (
    <ListRow
      title={title}
      subtitle={formatDayAndTime(walk.startAt, now)}
      leading={<IconTile icon="walk" tone="blue" />}
      onPress={() => navigation.push('PlannedWalk', { walkId: walk.id })}
    />
  );
}
