import { useLiveList } from '../../hooks/core/use-live-list';
import { getCircleMemberQuery } from '../../lib/circles/circle-queries';
import { CircleTag } from '../circles/CircleTag';

interface SharedCircleTagProps {
  /** One of the user's own circles. */
  circleId: string;
  helperId: string;
}

/** Renders nothing unless the helper is a member too. */
export function SharedCircleTag({ circleId, helperId }: SharedCircleTagProps) {
  const isShared = useLiveList(getCircleMemberQuery(circleId, helperId)).items.length > 0;
  return isShared && <CircleTag circleId={circleId} />;
}
