import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { lostReportCollection, type LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildReunion, buildSightingDismissal } from '../../lib/lost-dogs/lost-dog-writes';
import { useOpenDirectChat } from '../chat/use-open-direct-chat';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';
import { useSightings } from './use-sightings';

export type LostReportViewModel = ReturnType<typeof useLostReportViewModel>;

export function useLostReportViewModel(report: LostReport) {
  const { t } = useTranslation('lost-dogs');
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const openChat = useOpenDirectChat();
  const isFocused = useIsFocused();
  const reunion = useAction();
  const dismissal = useAction();
  const sightings = useSightings(report);
  const [selectedSightingId, selectSighting] = useState<string | null>(null);
  const { id: reportId, ownerId } = report;
  const { name } = report.dog;
  const safetyItems = useSafetyMenuItems({
    ownerId,
    collectionPath: lostReportCollection.path,
    documentId: reportId,
  });

  function confirmReunion() {
    return reunion.runAction(() => outbox.submitWrite(buildReunion(report, getServerNow())), {
      title: t('report.confirmTitle', { name }),
      message: t('report.confirmMessage'),
      confirmLabel: t('report.markReunited'),
      isDestructive: false,
    });
  }

  function confirmDismissal(sightingId: string) {
    return dismissal.runAction(
      () => outbox.submitWrite(buildSightingDismissal(report, sightingId)),
      {
        title: t('sightings.dismissTitle'),
        message: t('sightings.dismissMessage'),
        confirmLabel: t('sightings.dismissConfirm'),
      },
    );
  }

  function openRoute(point: Point) {
    const destination = {
      ...toPoint(point),
      name: t('sightings.destination', { name }),
      parkId: null,
    };
    navigation.popTo('Tabs', { screen: 'Map', params: { destination } });
  }

  return {
    isOwner: ownerId === uid,
    isMissing: report.status === 'missing',
    safetyItems,
    sightings,
    // The sheet is drawn above the navigator, so it would cover a screen that it opens.
    selectedSighting: isFocused
      ? sightings.items.find(({ id }) => id === selectedSightingId)
      : undefined,
    selectSighting,
    confirmReunion,
    isReuniting: reunion.isRunning,
    confirmDismissal,
    openRoute,
    openChat,
    openEditor: () => navigation.navigate('LostReportEditor', { reportId }),
    openPoster: () => navigation.navigate('Poster', { reportId }),
    openSightingEditor: () => navigation.navigate('SightingEditor', { reportId }),
  };
}
