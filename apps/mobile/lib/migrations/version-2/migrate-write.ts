import { z } from 'zod';
import { writeSchema, type Write } from '../../offline/write';
import { addListingAttributes } from './adoption';
import { migratePrivateFiles } from './media';
import { splitSave } from './saves';
import { migrateSitRequestDogs } from './sit-requests';
import { migrateTimeZone } from './settings';

const version1WriteSchema = z.looseObject({ previews: z.array(z.unknown()) });

/** Each step converts the writes of one feature, and returns any other write unchanged. */
const WRITE_MIGRATIONS: ((write: Write) => Write)[] = [
  migrateTimeZone,
  migratePrivateFiles,
  splitSave,
  addListingAttributes,
  migrateSitRequestDogs,
];

/** Converts the write of a version 1 outbox entry to the current contracts and documents. */
export function migrateWrite(version1Write: unknown): Write {
  const { previews, ...fields } = version1WriteSchema.parse(version1Write);
  const write = writeSchema.parse({ ...fields, optimisticUpdates: previews });
  return WRITE_MIGRATIONS.reduce((migratedWrite, migrate) => migrate(migratedWrite), write);
}
