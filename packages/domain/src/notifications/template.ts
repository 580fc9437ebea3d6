import type { NotificationParams, NotificationType } from './content';

export interface NotificationText {
  title: string;
  body: string;
}

/** Only the caller knows the reader's time zone. */
export interface DateFormatters {
  formatDateTime: (instant: number) => string;
  formatCalendarDate: (calendarDate: string) => string;
}

interface TemplateContext extends DateFormatters {
  actorName: string;
}

export type NotificationTemplates = {
  [Type in NotificationType]: (
    params: NotificationParams[Type],
    context: TemplateContext,
  ) => NotificationText;
};

export function describeWalk(
  { placeName, startAt }: NotificationParams['walk-nearby'],
  { formatDateTime }: DateFormatters,
): string {
  return placeName ? `${placeName} · ${formatDateTime(startAt)}` : formatDateTime(startAt);
}

export function describeEvent(
  { title, startAt }: NotificationParams['event-joined'],
  { formatDateTime }: DateFormatters,
): string {
  return title ? `${title} · ${formatDateTime(startAt)}` : formatDateTime(startAt);
}
