import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { FieldValue } from 'firebase-admin/firestore';
import type { Migration } from '../migration';

/** For example `-03:00`. */
function formatOffset(offsetMin: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMin) * MINUTE_MS).toISOString().slice(11, 16);
  return `${offsetMin < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** The fixed offset applies until the updated app stores the phone's time zone. */
export const timeZoneMigration: Migration = {
  id: 'version-2-time-zone',
  collectionPath: 'settings',
  async migrateDocument(_context, snapshot) {
    const offsetMin: unknown = snapshot.get('utcOffsetMin');
    if (typeof offsetMin !== 'number') return;
    await snapshot.ref.update({
      timeZone: formatOffset(offsetMin),
      dateLocale: null,
      utcOffsetMin: FieldValue.delete(),
    });
  },
};
