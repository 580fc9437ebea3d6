import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/core/use-now';
import type { LostReportViewModel } from '../../hooks/lost-dogs/use-lost-report-view-model';
import { LoadMoreButton } from '../offline/LoadMoreButton';
import { LoadStateView } from '../offline/LoadStateView';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { SightingRow } from './SightingRow';

interface SightingListProps {
  report: LostReport;
  viewModel: LostReportViewModel;
}

export function SightingList({ report, viewModel }: SightingListProps) {
  const { t } = useTranslation('lost-dogs');
  const now = useNow();
  const { sightings, isOwner, isMissing, openLatestRoute, selectSighting } = viewModel;
  const latestSighting = sightings.items.at(0);
  const count = sightings.hasMore ? report.sightingCount : sightings.items.length;
  const routeAction = {
    label: t('sightings.walkThere'),
    onPress: openLatestRoute,
  };

  if (sightings.status !== 'ready') return <LoadStateView state={sightings} />;
  // The owner's alert status and search steps cover the empty state.
  if (!latestSighting && (isOwner || !isMissing)) return null;
  return (
    <>
      <SectionLabel
        title={latestSighting ? t('sightings.count', { count }) : t('sightings.title')}
        action={isMissing ? routeAction : undefined}
      />
      <ListGroup>
        {latestSighting ? (
          sightings.items.map((sighting) => (
            <SightingRow
              key={sighting.id}
              sighting={sighting}
              now={now}
              onPress={() => selectSighting(sighting.id)}
            />
          ))
        ) : (
          <ListRow
            title={t('sightings.emptyTitle')}
            subtitle={t('sightings.emptyMessage', { name: report.dog.name })}
            leading={<IconTile icon="binoculars" tone="amber" />}
          />
        )}
      </ListGroup>
      <LoadMoreButton list={sightings} />
    </>
  );
}
