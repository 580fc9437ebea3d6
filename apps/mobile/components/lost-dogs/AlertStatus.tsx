import { LOST_DOG_RADIUS_M, type LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useIsCreationUnsent } from '../../hooks/core/use-outbox-status';
import { useSession } from '../../hooks/core/use-session';
import { formatLength } from '../../lib/i18n/format';
import { buildAlertRetry } from '../../lib/lost-dogs/lost-dog-writes';
import { formatSightingCount } from '../../lib/lost-dogs/report-text';
import type { Synced } from '../../lib/offline/pending-changes';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

interface AlertStatusProps {
  report: Synced<LostReport>;
  onPress?: () => void;
}

export function AlertStatus({ report, onPress }: AlertStatusProps) {
  const { t } = useTranslation(['lost-dogs', 'common']);
  const { outbox } = useSession();
  const { runAction } = useAction();
  const isCreationUnsent = useIsCreationUnsent(report.id);
  const { alertStatus, writeStatus } = report;

  function retryAlert() {
    return runAction(() => outbox.submitWrite(buildAlertRetry(report)));
  }

  if (isCreationUnsent) {
    return (
      <Notice
        tone="red"
        icon="bell-off"
        title={t('report.unsentTitle')}
        message={t('report.unsentMessage')}
      />
    );
  }
  if (alertStatus === 'sending' && writeStatus) {
    return <Notice tone="red" icon="bell-off" title={t('alert.unsentUpdate')} />;
  }
  if (alertStatus === 'withheld') {
    return (
      <Notice
        tone="red"
        icon="bell-off"
        title={t('alert.withheldTitle')}
        message={t('alert.withheldMessage')}
        action={{ label: t('common:actions.retry'), onPress: retryAlert }}
      />
    );
  }
  return (
    <ListGroup>
      <ListRow
        title={t(`alert.${alertStatus}`, { distance: formatLength(LOST_DOG_RADIUS_M) })}
        subtitle={formatSightingCount(report.sightingCount)}
        leading={<IconTile icon="bell-ring" tone={alertStatus === 'sent' ? 'green' : 'amber'} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
