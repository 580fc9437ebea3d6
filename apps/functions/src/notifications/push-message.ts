import type { LocaleSettings } from '@crosspaws/domain/account/settings';
import {
  pushDataSchema,
  type NotificationRecord,
} from '@crosspaws/domain/notifications/notification';
import { formatNotification } from '@crosspaws/domain/notifications/notification-text';
import type { DateFormatters } from '@crosspaws/domain/notifications/template';
import { z } from 'zod';
import { toLocalTime } from '../core/time-zone';

/** Keeps a push in any script well under the 4 KB payload limit of APNs and FCM. */
const MAX_BODY_CODE_POINT_COUNT = 240;

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: pushDataSchema,
});

function createDateFormatters({ language, timeZone, dateLocale }: LocaleSettings): DateFormatters {
  const locale = dateLocale ?? language;
  const dayOptions = { timeZone: 'UTC', weekday: 'short', day: 'numeric', month: 'short' } as const;
  const timeOptions = { ...dayOptions, hour: 'numeric', minute: '2-digit' } as const;
  return {
    formatDateTime: (instant) =>
      new Date(toLocalTime(instant, timeZone)).toLocaleString(locale, timeOptions),
    formatCalendarDate: (calendarDate) =>
      new Date(`${calendarDate}T00:00Z`).toLocaleDateString(locale, dayOptions),
  };
}

function truncateBody(body: string): string {
  const codePoints = [...body];
  if (codePoints.length <= MAX_BODY_CODE_POINT_COUNT) return body;
  return `${codePoints.slice(0, MAX_BODY_CODE_POINT_COUNT).join('')}…`;
}

export function createPushMessage(
  record: NotificationRecord,
  locale: LocaleSettings,
): z.infer<typeof pushMessageSchema> {
  const { title, body } = formatNotification(record, locale.language, createDateFormatters(locale));
  return {
    title,
    body: truncateBody(body),
    data: { notificationId: record.id, targetType: record.target.type, targetId: record.target.id },
  };
}
