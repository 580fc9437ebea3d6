import { toPoint } from '@crosspaws/domain/geo/point';
import { walkRecordCollection, type WalkRecord } from '@crosspaws/domain/walk-history/walk-record';
import { useTranslation } from 'react-i18next';
import { deleteRecordedWalk } from '../../lib/walk-history/walk-record-writes';
import { formatWalkTitle } from '../../lib/walk-history/walk-text';
import type { TabParams } from '../../navigation/route-params';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useSession } from '../core/use-session';
import { useUserPosition } from '../map/use-user-position';
import { useTrackFile } from './use-track-file';
import { useRecentWalks, useWalkRecords } from './use-walk-records';

/** A recent walk comes from a persisted list, so that it opens offline too. */
export function useWalkRecord(id: string, dogId: string | undefined): LiveDocument<WalkRecord> {
  const records = [...useRecentWalks().items, ...useWalkRecords(Infinity, dogId).items];
  const listedRecord = records.find((record) => record.id === id);
  const liveRecord = useLiveDocument(
    listedRecord ? null : { collection: walkRecordCollection, id },
  );
  return listedRecord ? { ...liveRecord, status: 'ready', document: listedRecord } : liveRecord;
}

export function useRecordedWalkViewModel(record: WalkRecord) {
  const { t } = useTranslation(['walk-history', 'common']);
  const session = useSession();
  const navigation = useAppNavigation();
  const position = useUserPosition();
  const trackFile = useTrackFile(record.id);
  const { runAction } = useAction();

  /** Undefined when the destination's point is on another phone. A loop starts where the user is. */
  function getRepeatParams(): TabParams['Map'] {
    const { loop, destinationName } = record;
    if (loop) {
      const name = formatWalkTitle(record);
      return { destination: { ...toPoint(position), name, parkId: null, loop } };
    }
    if (destinationName === null) return { isJustWalk: true };
    return trackFile?.destination ? { destination: trackFile.destination } : undefined;
  }

  async function deleteWalk() {
    navigation.goBack();
    await deleteRecordedWalk(session, record);
  }

  const params = getRepeatParams();
  return {
    trackFile,
    repeatWalk: params && (() => navigation.popTo('Tabs', { screen: 'Map', params })),
    confirmDeletion: () =>
      runAction(deleteWalk, {
        title: t('detail.deleteTitle'),
        message: t('detail.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
      }),
  };
}
