import {
  getEventStatus,
  isEventClosed,
  listEventGuests,
  type EventRecord,
} from '@crosspaws/domain/events/event';
import { useTranslation } from 'react-i18next';
import { buildAttendanceChange, buildEventCancellation } from '../../lib/events/event-writes';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useGuests } from '../gatherings/use-guests';

export function useEventViewModel(event: EventRecord) {
  const { t } = useTranslation('events');
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const now = useNow();
  const { runAction, isRunning } = useAction();
  const guestList = useGuests('event', event, listEventGuests(event));

  return {
    guestList,
    status: getEventStatus(event, now),
    isClosed: isEventClosed(event, now),
    isHost: event.hostId === uid,
    isAttendee: event.attendeeIds.includes(uid),
    isRunning,
    openEditor: () => navigation.navigate('EventEditor', { eventId: event.id }),
    joinEvent: () =>
      runAction(
        () => outbox.submitWrite(buildAttendanceChange(event, uid, true)),
        guestList.joinConfirmation,
      ),
    confirmLeave: () =>
      runAction(() => outbox.submitWrite(buildAttendanceChange(event, uid, false)), {
        title: t('detail.leaveTitle'),
        message: t('detail.leaveMessage'),
        confirmLabel: t('detail.leave'),
      }),
    confirmCancellation: () =>
      runAction(() => outbox.submitWrite(buildEventCancellation(event)), {
        title: t('detail.cancelTitle'),
        message: t('detail.cancelMessage'),
        confirmLabel: t('detail.cancel'),
        cancelLabel: t('detail.keep'),
      }),
  };
}

export type EventViewModel = ReturnType<typeof useEventViewModel>;
