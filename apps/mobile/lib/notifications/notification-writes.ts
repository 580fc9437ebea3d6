import {
  markNotificationsReadContract,
  notificationCollection,
} from '@crosspaws/domain/notifications/notification';
import { i18n } from '../i18n/i18n';
import { buildCallWrite, describeUpdate, type Write } from '../offline/write';

export function buildInboxReadUpdate(notificationIds: string[]): Write {
  return buildCallWrite(
    markNotificationsReadContract,
    { notificationIds },
    {
      title: i18n.t('inbox.write', { ns: 'notifications' }),
      optimisticUpdates: notificationIds.map((id) =>
        describeUpdate(notificationCollection, id, { isRead: true }),
      ),
    },
  );
}
