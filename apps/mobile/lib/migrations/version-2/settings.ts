import { omit } from 'es-toolkit/object/omit';
import { getLocaleSettings } from '../../account/locale-settings';
import type { Write } from '../../offline/write';

/** Replaces `utcOffsetMin` in a write of the settings. */
export function migrateTimeZone(write: Write): Write {
  const { operation } = write;
  if (!('fields' in operation && 'utcOffsetMin' in operation.fields)) return write;
  const fields = { ...omit(operation.fields, ['utcOffsetMin']), ...getLocaleSettings() };
  const change = { ...operation, fields };
  return { ...write, operation: change, optimisticUpdates: [change] };
}
