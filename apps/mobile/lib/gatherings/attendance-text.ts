import { i18n } from '../i18n/i18n';

interface Attendance {
  count: number;
  isClosed: boolean;
  capacity?: number | null;
}

export function formatAttendance({ count, isClosed, capacity }: Attendance): string {
  if (isClosed) return i18n.t('people.joined', { ns: 'events', count });
  if (!capacity) return i18n.t('people.going', { ns: 'events', count });
  return i18n.t('people.goingOfCapacity', { ns: 'events', attendeeCount: count, capacity });
}
