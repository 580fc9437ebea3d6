import { getEventStatus, type EventRecord } from '@crosspaws/domain/events/event';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import { GatheringTag } from '../gatherings/GatheringTag';
import { Tag } from '../ui/Tag';
import { TagRow } from '../ui/TagRow';
import { APPEARANCE_BY_EVENT_TYPE } from './event-appearance';

function getTagKind(event: EventRecord, uid: string, now: number) {
  const status = getEventStatus(event, now);
  if (status === 'cancelled' || status === 'past') return status;
  if (event.hostId === uid) return 'hosting';
  if (event.attendeeIds.includes(uid)) return 'going';
  return status === 'full' ? status : null;
}

interface EventTagsProps {
  event: EventRecord;
}

export function EventTags({ event }: EventTagsProps) {
  const { t } = useTranslation('events');
  const tagKind = getTagKind(event, useSession().uid, useNow());

  return (
    <TagRow>
      <Tag tone={APPEARANCE_BY_EVENT_TYPE[event.type].tone} label={t(`types.${event.type}`)} />
      {tagKind && <GatheringTag kind={tagKind} />}
    </TagRow>
  );
}
