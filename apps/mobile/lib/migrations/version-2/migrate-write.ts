import { z } from 'zod';
import { writeSchema, type Change, type Write } from '../../offline/write';
import type { Fields } from '../../offline/write-scope';
import { addListingAttributes } from './adoption';
import { getBaseDocument } from './base-documents';
import { migrateRequestCancellation } from './friends';
import { migratePrivateFiles } from './media';
import { splitSave } from './saves';
import { migrateSitRequestDogs } from './sit-requests';
import { migrateTimeZone } from './settings';

const version1WriteSchema = z.looseObject({ previews: z.array(z.unknown()) });

/** Each step converts the writes of one feature, and returns any other write unchanged. */
const WRITE_MIGRATIONS: ((write: Write, baseDocument: Fields) => Write)[] = [
  migrateTimeZone,
  migratePrivateFiles,
  splitSave,
  addListingAttributes,
  migrateSitRequestDogs,
  migrateRequestCancellation,
];

/**
 * Converts the write of a version 1 outbox entry to the current contracts and documents. Version 1
 * did not record the document that a write was based on, so it is rebuilt from `earlierChanges`.
 */
export function migrateWrite(version1Write: unknown, earlierChanges: Change[] = []): Write {
  const { previews, ...fields } = version1WriteSchema.parse(version1Write);
  const write = writeSchema.parse({ ...fields, optimisticUpdates: previews });
  const baseDocument = getBaseDocument(write, earlierChanges);
  return WRITE_MIGRATIONS.reduce(
    (migratedWrite, migrate) => migrate(migratedWrite, baseDocument),
    write,
  );
}
