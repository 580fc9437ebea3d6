import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { writeStoredFile } from '@crosspaws/functions/media/stored-files';
import { MIGRATIONS } from '@crosspaws/functions/migrations/migration-list';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getMediaBaseUrl } from '../../../dev/backend/addresses';
import { getAdminAuth, getAdminDb } from '../admin';
import { backendAddresses } from '../backend-addresses';
import { createId } from '../ids';
import { createTestContext } from '../server-context';

const PASSWORD = 'version-1-password';
const UUID_PATTERN = /([\da-f]{8}(?:-[\da-f]{4}){3}-)[\da-f]{12}/g;
/** The epoch milliseconds and the calendar dates of the weeks around the capture. */
const TIME_PATTERN = /(?<![\w.])(?:179|180)\d{10}(?!\w)/g;
const DATE_PATTERN = /2027-01-\d\d/g;

const base64ByNameSchema = z.record(
  z.string(),
  z.string().transform((base64) => new Uint8Array(Buffer.from(base64, 'base64'))),
);

const fixtureSchema = z.object({
  capturedAt: z.number(),
  mediaBaseUrl: z.string(),
  ownerId: z.string(),
  friendId: z.string(),
  users: z.array(
    z.object({
      uid: z.string(),
      email: z.string(),
      emailVerified: z.boolean(),
      disabled: z.boolean(),
    }),
  ),
  documents: z.record(z.string(), z.looseObject({ deleteAt: z.number().optional() })),
  mediaFiles: base64ByNameSchema,
  phoneStorage: z.record(z.string(), z.string()),
  phoneFiles: base64ByNameSchema,
});

type Version1Fixture = z.infer<typeof fixtureSchema>;

/** The fixture as if it had been captured now. Its ids end with a new `idSuffix`. */
export function readVersion1Fixture() {
  const json = readFileSync(join(__dirname, 'version-1.json'), 'utf8');
  const { capturedAt, mediaBaseUrl } = fixtureSchema.parse(JSON.parse(json));
  const ageMs = Date.now() - capturedAt;
  const wholeDaysMs = Math.round(ageMs / DAY_MS) * DAY_MS;
  // Only the end of an id changes, because the id of a pair depends on the order of its uids.
  const idSuffix = createId().slice(-12);
  const currentJson = json
    .replaceAll(mediaBaseUrl, getMediaBaseUrl(backendAddresses))
    .replace(UUID_PATTERN, (_id, prefix: string) => prefix + idSuffix)
    .replace(TIME_PATTERN, (time) => String(Number(time) + ageMs))
    .replace(DATE_PATTERN, (date) =>
      new Date(Date.parse(date) + wholeDaysMs).toISOString().slice(0, date.length),
    );
  return { ...fixtureSchema.parse(JSON.parse(currentJson)), idSuffix };
}

export function getVersion1Credentials({ users }: Version1Fixture, uid: string) {
  const { email } = z.object({ email: z.string() }).parse(users.find((user) => user.uid === uid));
  return { email, password: PASSWORD };
}

/** Stores the fixture's users, documents and files, without migrating them. */
export async function restoreVersion1Server({
  users,
  documents,
  mediaFiles,
}: Version1Fixture): Promise<void> {
  for (const user of users) await getAdminAuth().createUser({ ...user, password: PASSWORD });

  const { mediaStorage } = createTestContext();
  for (const [url, content] of Object.entries(mediaFiles)) {
    await writeStoredFile(mediaStorage, url, content);
  }

  const batch = getAdminDb().batch();
  for (const [path, { deleteAt, ...fields }] of Object.entries(documents)) {
    const document = deleteAt ? { ...fields, deleteAt: Timestamp.fromMillis(deleteAt) } : fields;
    batch.set(getAdminDb().doc(path), document);
  }
  await batch.commit();
}

/** Runs every migration on the fixture's data alone, because other tests share the backend. */
export async function migrateVersion1Server({
  documents,
  mediaFiles,
}: Version1Fixture): Promise<void> {
  const context = createTestContext();
  for (const migration of MIGRATIONS) {
    if ('migrateFile' in migration) {
      for (const url of Object.keys(mediaFiles)) await migration.migrateFile(context, url);
      continue;
    }
    const { docs } = await context.db.collection(migration.collectionPath).get();
    for (const snapshot of docs.filter(({ ref }) => ref.path in documents)) {
      await migration.migrateDocument(context, snapshot);
    }
  }
}
