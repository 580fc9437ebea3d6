import type { InputOf } from '@crosspaws/domain/core/contract';
import {
  markNotificationsReadContract,
  notificationCollection,
} from '@crosspaws/domain/notifications/notification';
import { i18n } from '../i18n/i18n';
import { buildCallWrite, describeUpdate, type Write } from '../offline/write';

export function buildInboxReadUpdate(input: InputOf<typeof markNotificationsReadContract>): Write {
  return buildCallWrite(markNotificationsReadContract, input, {
    title: i18n.t('inbox.write', { ns: 'notifications' }),
    optimisticUpdates: input.notificationIds.map((id) =>
      describeUpdate(notificationCollection, id, { isRead: true }),
    ),
  });
}
