import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { useTranslation } from 'react-i18next';
import type { Write } from '../../lib/offline/write';
import {
  buildInvitationDecline,
  buildParticipationChange,
  buildWalkCancellation,
} from '../../lib/planned-walks/planned-walk-writes';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';

export function usePlannedWalkActions(walk: PlannedWalk) {
  const { t } = useTranslation('planned-walks');
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const { runAction, isRunning } = useAction();
  const isPrivate = walk.visibility === 'private';

  async function submitExit(write: Write) {
    await outbox.submitWrite(write);
    if (isPrivate && navigation.isFocused()) navigation.goBack();
  }

  return {
    isRunning,
    joinWalk: () => runAction(() => outbox.submitWrite(buildParticipationChange(walk, uid, true))),
    confirmLeave: () =>
      runAction(() => submitExit(buildParticipationChange(walk, uid, false)), {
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
