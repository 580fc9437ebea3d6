import type { NotificationCategory } from '@crosspaws/domain/notifications/category';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const CATEGORY_STYLES: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  chat: { icon: 'chat', tone: 'blue' },
  friends: { icon: 'account-plus', tone: 'teal' },
  'planned-walks': { icon: 'walk', tone: 'green' },
  events: { icon: 'calendar', tone: 'purple' },
  'lost-dogs': { icon: 'map-marker-alert', tone: 'red' },
  circles: { icon: 'account-group', tone: 'blue' },
  posts: { icon: 'comment-text', tone: 'teal' },
  'sit-requests': { icon: 'home-heart', tone: 'purple' },
  adoption: { icon: 'heart', tone: 'green' },
  health: { icon: 'needle', tone: 'amber' },
};

interface CategoryTileProps {
  category: NotificationCategory;
}

export function CategoryTile({ category }: CategoryTileProps) {
  return <IconTile {...CATEGORY_STYLES[category]} />;
}
