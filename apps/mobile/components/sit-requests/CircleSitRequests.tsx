import { useCircle } from '../../hooks/circles/use-circles';
import { useCircleSitRequests } from '../../hooks/sit-requests/use-sit-requests';
import { LoadMoreButton } from '../offline/LoadMoreButton';
import { SectionLabel } from '../ui/SectionLabel';
import { SitRequestCard } from './SitRequestCard';

interface CircleSitRequestsProps {
  circleId: string;
  /** Defaults to the circle's name. */
  title?: string;
}

/** A section with the circle's open requests, or nothing when it has none. */
export function CircleSitRequests({ circleId, title }: CircleSitRequestsProps) {
  const circle = useCircle(circleId).document;
  const requests = useCircleSitRequests(circleId);
  if (!circle || requests.items.length === 0) return null;

  return (
    <>
      <SectionLabel title={title ?? circle.name} />
      {requests.items.map((request) => (
        <SitRequestCard key={request.id} request={request} />
      ))}
      <LoadMoreButton list={requests} />
    </>
  );
}
