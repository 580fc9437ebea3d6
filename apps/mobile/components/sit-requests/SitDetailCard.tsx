import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { useTranslation } from 'react-i18next';
import type { Synced } from '../../lib/offline/pending-changes';
import { CircleTag } from '../circles/CircleTag';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { Card } from '../ui/Card';
import { LinkedText } from '../ui/LinkedText';
import { Tag } from '../ui/Tag';
import { TagRow } from '../ui/TagRow';
import { SitStateTag } from './SitStateTag';
import { SitSummary } from './SitSummary';

interface SitDetailCardProps {
  request: Synced<SitRequest>;
}

export function SitDetailCard({ request }: SitDetailCardProps) {
  const { t } = useTranslation('circles');

  return (
    <Card>
      <SitSummary request={request} />
      {request.note ? <LinkedText text={request.note} selectable /> : null}
      <TagRow>
        <SitStateTag state={request.status} />
        {request.circleId ? (
          <CircleTag circleId={request.circleId} />
        ) : (
          <Tag tone="neutral" icon="map-marker-radius" label={t('audience.neighbourhood')} />
        )}
        <WriteStatusLabel status={request.writeStatus} />
      </TagRow>
    </Card>
  );
}
