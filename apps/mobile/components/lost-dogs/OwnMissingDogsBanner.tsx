import { sumBy } from 'es-toolkit/math/sumBy';
import { useTranslation } from 'react-i18next';
import { useIsCreationUnsent } from '../../hooks/core/use-outbox-status';
import { useTheme } from '../../hooks/core/use-theme';
import { useOwnOpenReports } from '../../hooks/lost-dogs/use-lost-report';
import { useReportNavigation } from '../../hooks/lost-dogs/use-report-navigation';
import { formatNameList } from '../../lib/i18n/format';
import { formatSightingCount } from '../../lib/lost-dogs/report-text';
import { DogPortrait } from '../dogs/DogPortrait';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Links to the user's open reports from the map, regardless of its viewport. */
export function OwnMissingDogsBanner() {
  const { t } = useTranslation('lost-dogs');
  const { colors } = useTheme();
  const openReports = useReportNavigation();
  const reports = useOwnOpenReports();
  const latestReport = reports.at(0);
  const isUnsent = useIsCreationUnsent(latestReport?.id ?? '');
  if (!latestReport) return null;

  const name = formatNameList(reports.map(({ dog }) => dog.name));
  const sightingCount = sumBy(reports, (report) => report.sightingCount);
  return (
    <ListGroup>
      <ListRow
        title={t('map.ownMissing', { name, count: reports.length })}
        subtitle={isUnsent ? t('report.unsentTitle') : formatSightingCount(sightingCount)}
        leading={<DogPortrait dog={latestReport.dog} ringColor={colors.danger} />}
        onPress={() => openReports(reports)}
      />
    </ListGroup>
  );
}
