import {
  countParticipants,
  getWalkStatus,
  MAX_WALK_PARTICIPANT_COUNT,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import { useIsInvited } from '../../hooks/planned-walks/use-invitations';
import { GatheringTag } from '../gatherings/GatheringTag';
import { Tag } from '../ui/Tag';
import { TagRow } from '../ui/TagRow';

const ICON_BY_VISIBILITY = { private: 'lock', friends: 'account-heart', public: 'earth' } as const;

function getTagKind(walk: PlannedWalk, uid: string, now: number) {
  const status = getWalkStatus(walk, now);
  if (status !== 'planned') return status;
  if (walk.hostId === uid) return 'hosting';
  if (walk.participantIds.includes(uid)) return 'going';
  return countParticipants(walk) >= MAX_WALK_PARTICIPANT_COUNT ? 'full' : null;
}

interface PlannedWalkTagsProps {
  walk: PlannedWalk;
}

export function PlannedWalkTags({ walk }: PlannedWalkTagsProps) {
  const { t } = useTranslation('planned-walks');
  const isInvited = useIsInvited(walk);
  const tagKind = getTagKind(walk, useSession().uid, useNow()) ?? (isInvited ? 'invited' : null);

  return (
    <TagRow>
      <Tag
        tone="neutral"
        icon={ICON_BY_VISIBILITY[walk.visibility]}
        label={t(`visibility.${walk.visibility}`)}
      />
      {tagKind && <GatheringTag kind={tagKind} />}
    </TagRow>
  );
}
