import { useTranslation } from 'react-i18next';
import { useCircle } from '../../hooks/circles/use-circles';
import { useCircleSitRequests } from '../../hooks/sit-requests/use-sit-requests';
import { Button } from '../ui/Button';
import { SectionLabel } from '../ui/SectionLabel';
import { SitRequestCard } from './SitRequestCard';

interface CircleSitRequestsProps {
  circleId: string;
  /** Defaults to the circle's name. */
  title?: string;
}

/** A section with the circle's open requests, or nothing when it has none. */
export function CircleSitRequests({ circleId, title }: CircleSitRequestsProps) {
  const { t } = useTranslation('offline');
  const circle = useCircle(circleId).document;
  const requests = useCircleSitRequests(circleId);
  if (!circle || requests.items.length === 0) return null;

  return (
    <>
      <SectionLabel title={title ?? circle.name} />
      {requests.items.map((request) => (
        <SitRequestCard key={request.id} request={request} />
      ))}
      {requests.hasMore && (
        <Button variant="plain" label={t('load.more')} onPress={requests.loadMore} />
      )}
    </>
  );
}
