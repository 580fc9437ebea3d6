import { countAttendees, isEventClosed, type EventRecord } from '@crosspaws/domain/events/event';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { formatAttendance } from '../../lib/gatherings/attendance-text';
import type { Synced } from '../../lib/offline/pending-changes';
import { GatheringCard } from '../gatherings/GatheringCard';
import { GatheringIcon } from '../gatherings/GatheringIcon';
import { APPEARANCE_BY_EVENT_TYPE } from './event-appearance';
import { EventTags } from './EventTags';

interface EventCardProps {
  event: Synced<EventRecord>;
}

export function EventCard({ event }: EventCardProps) {
  const navigation = useAppNavigation();
  const isClosed = isEventClosed(event, useNow());
  const { capacity } = event;

  return (
    <GatheringCard
      gathering={event}
      title={event.title}
      picture={<GatheringIcon {...APPEARANCE_BY_EVENT_TYPE[event.type]} />}
      attendanceText={formatAttendance({ count: countAttendees(event), capacity, isClosed })}
      tags={<EventTags event={event} />}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
