import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/core/use-session';
import { useTheme } from '../../hooks/core/use-theme';
import { useEnteredSearchAreas } from '../../hooks/lost-dogs/use-entered-search-areas';
import { useNearbyLostReports } from '../../hooks/lost-dogs/use-nearby-lost-reports';
import { useReportNavigation } from '../../hooks/lost-dogs/use-report-navigation';
import { useHasUrgentBanner } from '../../hooks/walking/use-has-urgent-banner';
import {
  dismissSearchAlert,
  formatSearchAlert,
  setSearchAreas,
} from '../../lib/lost-dogs/search-areas';
import { DogPortrait } from '../dogs/DogPortrait';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface SearchAreaBannerProps {
  walkStartedAt: number;
}

/**
 * Passes the open reports to the running walk, and shows those whose search area it has entered.
 */
export function SearchAreaBanner({ walkStartedAt }: SearchAreaBannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const session = useSession();
  const openReports = useReportNavigation();
  const { status, items } = useNearbyLostReports();
  const areas = useEnteredSearchAreas(walkStartedAt);
  const hasUrgentBanner = useHasUrgentBanner();
  const { report } = session.services.errorReporter;

  useEffect(() => {
    if (status === 'ready') setSearchAreas(session, items).catch(report);
  }, [session, status, items, report]);

  if (hasUrgentBanner || areas.length === 0) return null;

  const dismissButton = (
    <IconButton
      icon="close"
      variant="plain"
      color="secondaryText"
      label={t('actions.dismiss')}
      onPress={() => dismissSearchAlert(session).catch(report)}
    />
  );
  return (
    <ListGroup>
      <ListRow
        title={formatSearchAlert(areas).title}
        subtitle={areas.length === 1 ? areas[0].traits : null}
        leading={<DogPortrait dog={areas[0].dog} ringColor={colors.danger} />}
        trailing={dismissButton}
        onPress={() => openReports(areas)}
      />
    </ListGroup>
  );
}
