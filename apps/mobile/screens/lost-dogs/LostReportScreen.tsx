import { HOUR_MS } from '@crosspaws/domain/core/time';
import { isWarningTemperament } from '@crosspaws/domain/dogs/temperament';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TemperamentTags } from '../../components/dogs/TemperamentTags';
import { NearbyFinds } from '../../components/found-dogs/NearbyFinds';
import { OwnerRow } from '../../components/friends/OwnerRow';
import { AlertStatus } from '../../components/lost-dogs/AlertStatus';
import { PhotoHero } from '../../components/lost-dogs/PhotoHero';
import { SearchSteps } from '../../components/lost-dogs/SearchSteps';
import { SightingList } from '../../components/lost-dogs/SightingList';
import { SightingSheet } from '../../components/lost-dogs/SightingSheet';
import { SightingsMap } from '../../components/lost-dogs/SightingsMap';
import { StatusTitle } from '../../components/lost-dogs/StatusTitle';
import { NotificationPermissionNotice } from '../../components/notifications/NotificationPermissionNotice';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { WriteStatusLabel } from '../../components/offline/WriteStatusLabel';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { IconButton } from '../../components/ui/IconButton';
import { LinkedText } from '../../components/ui/LinkedText';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { useNow } from '../../hooks/core/use-now';
import { useLostReport } from '../../hooks/lost-dogs/use-lost-report';
import { useLostReportViewModel } from '../../hooks/lost-dogs/use-lost-report-view-model';
import { formatLostDogTraits, formatReportSummary } from '../../lib/lost-dogs/report-text';
import type { Synced } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';

interface ReportOverviewProps {
  report: Synced<LostReport>;
}

function ReportOverview({ report }: ReportOverviewProps) {
  const now = useNow();
  const { dog } = report;

  return (
    <>
      <View>
        <StatusTitle isHeading title={dog.name} status={report.status} />
        <AppText variant="secondary">{formatReportSummary(report, now)}</AppText>
        <AppText variant="secondary">{formatLostDogTraits(dog)}</AppText>
        <WriteStatusLabel status={report.writeStatus} />
      </View>
      <TemperamentTags temperaments={dog.temperament.filter(isWarningTemperament)} />
    </>
  );
}

interface ReportDetailProps {
  report: Synced<LostReport>;
}

function ReportDetail({ report }: ReportDetailProps) {
  const { t } = useTranslation(['lost-dogs', 'common']);
  const viewModel = useLostReportViewModel(report);
  const { isOwner, isMissing, sightings, selectedSighting, selectSighting } = viewModel;
  const isSearching = isOwner && isMissing;
  const isFirstHour = useNow() - report.createdAt < HOUR_MS;
  const latestSighting = sightings.items.at(0);

  const headerAction = (
    <>
      {isSearching && (
        <IconButton icon="pencil" label={t('report.edit')} onPress={viewModel.openEditor} />
      )}
      <OverflowMenu items={viewModel.menuItems} />
    </>
  );
  const footer = isOwner ? (
    <ButtonRow>
      <Button label={t('poster.share')} onPress={viewModel.openPoster} />
      <Button
        variant="secondary"
        label={t('report.markReunited')}
        isLoading={viewModel.isReuniting}
        onPress={viewModel.confirmReunion}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button variant="secondary" label={t('poster.share')} onPress={viewModel.openPoster} />
      <Button label={t('sightings.report')} onPress={() => viewModel.openSightingEditor()} />
    </ButtonRow>
  );
  const searchSteps = isSearching && (
    <SearchSteps dog={report.dog} isFirstHour={isFirstHour} onSearch={viewModel.openLatestRoute} />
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
      title={report.dog.name}
      isHeroFaded
      hero={<PhotoHero dog={report.dog} label={t('report.viewPhoto', { name: report.dog.name })} />}
      headerAction={headerAction}
      footer={isMissing && footer}
    >
      <ReportOverview report={report} />
      {!isMissing && !report.writeStatus && (
        <Notice
          tone="green"
          icon="home-heart"
          title={t('report.reunitedTitle', { name: report.dog.name })}
          message={t('report.reunitedMessage')}
        />
      )}
      {isSearching && (
        <>
          <AlertStatus
            report={report}
            onPress={latestSighting && (() => selectSighting(latestSighting.id))}
          />
          <NotificationPermissionNotice />
          <NearbyFinds report={report} />
        </>
      )}
      {isFirstHour && searchSteps}
      {report.description !== '' && <LinkedText text={report.description} />}
      <SightingsMap report={report} sightings={sightings.items} onSelect={selectSighting} />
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
      {!isFirstHour && searchSteps}
      {isSearching && <Notice tone="amber" icon="shield-alert" title={t('report.scamWarning')} />}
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
