import type { MenuItem } from './ActionSheet';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

export function DestructiveRow({ label, icon, onPress }: Omit<MenuItem, 'isDestructive'>) {
  return (
    <ListGroup>
      <ListRow
        title={label}
        leading={<IconTile icon={icon} tone="red" />}
        isDestructive
        onPress={onPress}
      />
    </ListGroup>
  );
}
