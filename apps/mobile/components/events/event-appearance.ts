import type { EventType } from '@crosspaws/domain/events/event';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

export const APPEARANCE_BY_EVENT_TYPE: Record<EventType, { icon: IconName; tone: Tone }> = {
  walk: { icon: 'walk', tone: 'teal' },
  training: { icon: 'whistle', tone: 'purple' },
  meetup: { icon: 'paw', tone: 'blue' },
};
