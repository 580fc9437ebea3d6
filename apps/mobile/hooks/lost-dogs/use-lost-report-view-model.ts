import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { lostReportCollection, type LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../lib/clock/server-clock';
import {
  buildReportDeletion,
  buildReunion,
  buildSightingDismissal,
} from '../../lib/lost-dogs/lost-dog-writes';
import { listTrailPoints } from '../../lib/lost-dogs/search-trail';
import { useOpenDirectChat } from '../chat/use-open-direct-chat';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';
import { useSightings } from './use-sightings';

export type LostReportViewModel = ReturnType<typeof useLostReportViewModel>;

export function useLostReportViewModel(report: LostReport) {
  const { t } = useTranslation(['lost-dogs', 'common']);
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const openChat = useOpenDirectChat();
  const isFocused = useIsFocused();
  const reunion = useAction();
  const removal = useAction();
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

  async function confirmDeletion() {
    const isDeleted = await removal.runAction(
      () => outbox.submitWrite(buildReportDeletion(report)),
      {
        title: t('report.deleteTitle', { name }),
        message: t('report.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
      },
    );
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  function confirmSightingRemoval(sightingId: string, action: 'dismiss' | 'withdraw') {
    return removal.runAction(() => outbox.submitWrite(buildSightingDismissal(report, sightingId)), {
      title: t(`sightings.${action}Title`),
      message: t('sightings.dismissMessage'),
      confirmLabel: t(`sightings.${action}Confirm`),
    });
  }

  function openSightingEditor(sightingId?: string) {
    navigation.navigate('SightingEditor', { reportId, sightingId });
  }

  function openRoute(point: Point) {
    const destination = {
      ...toPoint(point),
      name: t('sightings.destination', { name }),
      parkId: null,
    };
    navigation.popTo('Tabs', { screen: 'Map', params: { destination } });
  }

  const isOwner = ownerId === uid;
  const isMissing = report.status === 'missing';
  const sightingItem = {
    label: t('sightings.report'),
    icon: 'binoculars',
    onPress: () => openSightingEditor(),
  } as const;
  const deletionItem = {
    label: t('report.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmDeletion,
  } as const;
  const ownerItems = isMissing ? [sightingItem, deletionItem] : [deletionItem];

  return {
    isOwner,
    isMissing,
    menuItems: isOwner ? ownerItems : safetyItems,
    sightings,
    // The sheet is drawn above the navigator, so it would cover a screen that it opens.
    selectedSighting: isFocused
      ? sightings.items.find(({ id }) => id === selectedSightingId)
      : undefined,
    selectSighting,
    confirmReunion,
    isReuniting: reunion.isRunning,
    confirmSightingRemoval,
    openRoute,
    openLatestRoute: () => openRoute(listTrailPoints(report, sightings.items).at(-1) ?? report),
    openChat,
    openEditor: () => navigation.navigate('LostReportEditor', { reportId }),
    openPoster: () => navigation.navigate('Poster', { reportId }),
    openSightingEditor,
  };
}
