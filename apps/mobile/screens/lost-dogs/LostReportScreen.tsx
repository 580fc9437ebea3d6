import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { OwnerRow } from '../../components/friends/OwnerRow';
import { ReportOverview } from '../../components/lost-dogs/ReportOverview';
import { SightingList } from '../../components/lost-dogs/SightingList';
import { SightingSheet } from '../../components/lost-dogs/SightingSheet';
import { SightingsMap } from '../../components/lost-dogs/SightingsMap';
import { NotificationPermissionNotice } from '../../components/notifications/NotificationPermissionNotice';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Chip } from '../../components/ui/Chip';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { useIsCreationUnsent } from '../../hooks/core/use-outbox-status';
import { useLostReport } from '../../hooks/lost-dogs/use-lost-report';
import { useLostReportViewModel } from '../../hooks/lost-dogs/use-lost-report-view-model';
import type { Synced } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';

interface ReportDetailProps {
  report: Synced<LostReport>;
}

function ReportDetail({ report }: ReportDetailProps) {
  const { t } = useTranslation(['lost-dogs', 'common']);
  const viewModel = useLostReportViewModel(report);
  const { isOwner, isMissing, selectedSighting } = viewModel;
  const isUnsent = useIsCreationUnsent(report.id);

  const headerAction = (
    <>
      {isMissing && (
        <Chip icon="export-variant" label={t('poster.share')} onPress={viewModel.openPoster} />
      )}
      {isMissing && isOwner && (
        <IconButton icon="pencil" label={t('report.edit')} onPress={viewModel.openEditor} />
      )}
      <OverflowMenu items={viewModel.safetyItems} />
    </>
  );
  const footer = isMissing && (
    <ButtonRow>
      <Button
        variant={isOwner ? 'secondary' : 'primary'}
        label={t('sightings.report')}
        onPress={viewModel.openSightingEditor}
      />
      {isOwner && (
        <Button
          variant="success"
          label={t('report.markReunited')}
          isLoading={viewModel.isReuniting}
          onPress={viewModel.confirmReunion}
        />
      )}
    </ButtonRow>
  );
  const messageButton = report.isChatEnabled && (
    <Button
      size="small"
      variant="secondary"
      label={t('common:actions.message')}
      onPress={() => viewModel.openChat(report.ownerId)}
    />
  );

  return (
    <HeroScreen
      hero={
        <SightingsMap
          report={report}
          sightings={viewModel.sightings.items}
          onSelect={viewModel.selectSighting}
        />
      }
      headerAction={headerAction}
      footer={footer}
    >
      <ReportOverview report={report} />
      {isUnsent && (
        <Notice
          tone="red"
          icon="bell-off"
          title={t('report.unsentTitle')}
          message={t('report.unsentMessage')}
        />
      )}
      {!isMissing && !report.writeStatus && (
        <Notice
          tone="green"
          icon="home-heart"
          title={t('report.reunitedTitle', { name: report.dog.name })}
          message={t('report.reunitedMessage')}
        />
      )}
      {isMissing && isOwner && (
        <>
          <NotificationPermissionNotice />
          <Notice tone="amber" icon="shield-alert" title={t('report.scamWarning')} />
        </>
      )}
      {!isOwner && (
        <ListGroup>
          <OwnerRow
            ownerId={report.ownerId}
            subtitle={t('report.owner')}
            trailing={messageButton}
          />
        </ListGroup>
      )}
      <SightingList report={report} viewModel={viewModel} />
      {selectedSighting && <SightingSheet sighting={selectedSighting} viewModel={viewModel} />}
    </HeroScreen>
  );
}

export function LostReportScreen({ route }: ScreenProps<'LostReport'>) {
  const { t } = useTranslation('lost-dogs');
  const liveReport = useLostReport(route.params.reportId);

  if (!liveReport.document) return <LoadStateScreen title={t('report.title')} state={liveReport} />;
  return <ReportDetail report={liveReport.document} />;
}
