import { toPoint } from '@crosspaws/domain/geo/point';
import { LOST_DOG_RADIUS_M, type LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveList } from '../../hooks/core/use-live-list';
import { getFoundDogsQuery } from '../../lib/found-dogs/found-dog-queries';
import { LoadMoreButton } from '../offline/LoadMoreButton';
import { LoadStateRow } from '../offline/LoadStateRow';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { FoundDogRow } from './FoundDogRow';

const COLLAPSED_ROW_COUNT = 2;

interface NearbyFindsProps {
  report: LostReport;
}

/** The dogs that others found around a report's last-seen point, also before it was posted. */
export function NearbyFinds({ report }: NearbyFindsProps) {
  const { t } = useTranslation(['found-dogs', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const query = getFoundDogsQuery([{ center: toPoint(report), radiusM: LOST_DOG_RADIUS_M }]);
  const finds = useLiveList({ ...query, cacheKey: `found-dogs/reports/${report.id}` });
  const candidates = finds.items.filter(({ finderId }) => finderId !== report.ownerId);
  const isCollapsed = !isExpanded && candidates.length > COLLAPSED_ROW_COUNT;
  const visibleFinds = isCollapsed ? candidates.slice(0, COLLAPSED_ROW_COUNT) : candidates;
  const expandAction = { label: t('common:actions.seeAll'), onPress: () => setIsExpanded(true) };

  if (candidates.length === 0 && !finds.hasMore && finds.status !== 'error') return null;
  return (
    <>
      <SectionLabel
        title={t('nearReport', { name: report.dog.name })}
        action={isCollapsed ? expandAction : undefined}
      />
      <ListGroup>
        {finds.status === 'error' && <LoadStateRow status="error" />}
        {visibleFinds.map((foundDog) => (
          <FoundDogRow key={foundDog.id} foundDog={foundDog} origin={report} />
        ))}
      </ListGroup>
      {!isCollapsed && <LoadMoreButton list={finds} />}
    </>
  );
}
