import type { MenuItem } from '../ui/ActionSheet';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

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
