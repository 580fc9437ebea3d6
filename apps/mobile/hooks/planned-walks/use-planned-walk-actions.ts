import { MAX_DOGS_PER_OWNER } from '@crosspaws/domain/dogs/dog';
import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { xor } from 'es-toolkit/array/xor';
import { useTranslation } from 'react-i18next';
import type { Write } from '../../lib/offline/write';
import {
  buildInvitationDecline,
  buildWalkCancellation,
  buildWalkDeparture,
  buildWalkJoin,
} from '../../lib/planned-walks/planned-walk-writes';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useMyDogs } from '../dogs/use-dogs';
import type { GuestList } from '../gatherings/use-guests';

export function usePlannedWalkActions(walk: PlannedWalk, { joinConfirmation }: GuestList) {
  const { t } = useTranslation('planned-walks');
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const { runAction, isRunning } = useAction();
  const isPrivate = walk.visibility === 'private';
  const ownDogs = useMyDogs().items.slice(0, MAX_DOGS_PER_OWNER);
  const comingDogIds = walk.dogIdsByGuestId[uid] ?? ownDogs.map(({ id }) => id);

  function submitJoin(dogIds: string[]) {
    return outbox.submitWrite(buildWalkJoin(walk, uid, dogIds));
  }

  async function submitExit(write: Write) {
    await outbox.submitWrite(write);
    if (isPrivate && navigation.isFocused()) navigation.goBack();
  }

  return {
    isRunning,
    ownDogs,
    comingDogIds,
    joinWalk: () => runAction(() => submitJoin(comingDogIds), joinConfirmation),
    toggleDog: (dogId: string) => runAction(() => submitJoin(xor(comingDogIds, [dogId]))),
    confirmLeave: () =>
      runAction(() => submitExit(buildWalkDeparture(walk, uid)), {
        title: t('detail.leaveTitle'),
        message: isPrivate ? t('detail.privateMessage') : t('detail.leaveMessage'),
        confirmLabel: t('detail.leave'),
      }),
    declineInvitation() {
      const submitDecline = () => submitExit(buildInvitationDecline(walk, uid));
      if (!isPrivate) return runAction(submitDecline);
      return runAction(submitDecline, {
        title: t('detail.declineTitle'),
        message: t('detail.privateMessage'),
        confirmLabel: t('detail.decline'),
      });
    },
    confirmCancellation: () =>
      runAction(() => outbox.submitWrite(buildWalkCancellation(walk)), {
        title: t('detail.cancelTitle'),
        message: t('detail.cancelMessage'),
        confirmLabel: t('detail.cancel'),
        cancelLabel: t('detail.keep'),
      }),
  };
}
