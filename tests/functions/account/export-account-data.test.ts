import { requireHome } from '@crosspaws/functions/account/account-queries';
import { exportAccountData } from '@crosspaws/functions/account/export-account-data';
import { sharingPeriodCollection } from '@crosspaws/functions/presence/sharing-record';
import { omit, union } from 'es-toolkit';
import { getAdminDb, readDocument } from '../../support/admin';
import { listDefinedCollectionPaths } from '../../support/defined-collections';
import { createFullAccount, type FullAccount } from '../../support/fixtures/full-account';
import {
  dumpDatabase,
  findFileUrls,
  findMentions,
  isolateDatabase,
  type DumpedDocument,
} from '../../support/isolated-database';
import { createCallerContext } from '../../support/server-context';

/** `ownerField` equals or lists the uid. Omitted fields are derived, secret or about other users. */
const EXPORTED_COLLECTIONS = [
  {
    path: 'abuseReports',
    ownerField: 'reporterId',
    omittedFields: ['evidence', 'referencedIds', 'isMailPending'],
  },
  { path: 'adoptionListings', ownerField: 'listerId' },
  { path: 'applications', ownerField: 'applicantId' },
  { path: 'blocks', ownerField: 'blockerId' },
  { path: 'careCards', ownerField: 'ownerId' },
  { path: 'careGrants', ownerField: 'sitterId' },
  { path: 'circleMemberships', ownerField: 'userId' },
  { path: 'circles', ownerField: 'adminId' },
  { path: 'comments', ownerField: 'authorId' },
  {
    path: 'conversations',
    ownerField: 'memberIds',
    omittedFields: ['lastMessage', 'lastSequence', 'readStates', 'updatedAt'],
  },
  { path: 'dogs', ownerField: 'ownerId' },
  { path: 'events', ownerField: 'hostId', omittedFields: ['memberIds', 'unnamedGuestCount'] },
  { path: 'foundDogs', ownerField: 'finderId' },
  { path: 'friendships', ownerField: 'memberIds' },
  { path: 'healthRecords', ownerField: 'ownerId' },
  { path: 'lostReports', ownerField: 'ownerId' },
  { path: 'medications', ownerField: 'ownerId' },
  { path: 'messages', ownerField: 'senderId' },
  { path: 'notifications', ownerField: 'recipientId', omittedFields: ['deleteAt'] },
  { path: 'photos', ownerField: 'ownerId' },
  {
    path: 'plannedWalks',
    ownerField: 'hostId',
    omittedFields: ['dogIdsByGuestId', 'remindAt', 'unnamedGuestCount'],
  },
  { path: 'walkInvitations', ownerField: 'inviteeId' },
  { path: 'posts', ownerField: 'authorId' },
  { path: 'presence', ownerField: 'ownerId' },
  { path: 'profiles', ownerField: 'id' },
  { path: 'pushTokens', ownerField: 'ownerId', omittedFields: ['ownerId', 'value'] },
  { path: 'savedPlaces', ownerField: 'ownerId' },
  { path: 'settings', ownerField: 'id' },
  { path: 'sitOffers', ownerField: 'helperId' },
  { path: 'sitRequests', ownerField: 'ownerId' },
  { path: 'vaccinations', ownerField: 'ownerId' },
  { path: 'walkRecords', ownerField: 'ownerId' },
];

/** These hold the uid of an active account nowhere. */
const ANONYMOUS_PATHS = [
  'accountDeletions',
  'openReportLocks',
  'migrations',
  'rateLimits',
  'sessionRevocations',
  'sightings',
  'signInCodes',
  'withdrawnTexts',
];

/** Location secrets and the server's own bookkeeping. */
const SERVER_ONLY_PATHS = [
  'agendaRevisions',
  'eventSummaries',
  'homes',
  'notificationJobs',
  'pushDeliveries',
  'reportReceipts',
  'sharingPeriods',
  'sightingReporters',
  'uploads',
  'vaccinationReminders',
  'walkSummaries',
  'writeReceipts',
];

isolateDatabase();

let account: FullAccount;
let documents: DumpedDocument[];
let download: Awaited<ReturnType<typeof exportAccountData>>;

beforeAll(async () => {
  account = await createFullAccount();
  documents = await dumpDatabase();
  download = await exportAccountData(createCallerContext(account.owner.uid));
});

describe('every collection that the source defines', () => {
  test('has data in the fixture of the download and deletion tests', () => {
    const populatedPaths = findMentions(documents, account.owner.uid).map(
      ({ collectionPath }) => collectionPath,
    );

    expect(union(populatedPaths, ANONYMOUS_PATHS).sort()).toEqual(listDefinedCollectionPaths());
  });

  test('is either exported or deliberately withheld', () => {
    const exportedPaths = EXPORTED_COLLECTIONS.map(({ path }) => path);

    expect([...exportedPaths, ...ANONYMOUS_PATHS, ...SERVER_ONLY_PATHS].sort()).toEqual(
      listDefinedCollectionPaths(),
    );
  });
});

describe('the download', () => {
  test.each(EXPORTED_COLLECTIONS)(
    "holds exactly the user's $path",
    ({ path, ownerField, omittedFields = [] }) => {
      const expectedRecords = documents
        .filter(({ collectionPath }) => collectionPath === path)
        .filter(({ data }) => [data[ownerField]].flat().includes(account.owner.uid))
        .map(({ data }) => omit(data, ['tileIds', ...omittedFields]));

      expect(expectedRecords).not.toEqual([]);
      expect(download.records[path]).toMatchObject(expectedRecords);
    },
  );

  test("holds the user's sightings with their private photos", () => {
    const { id, note, photoUrl } = account.lostDogs.ownSighting;

    expect(download.records.sightings).toMatchObject([{ id, note, photoUrl }]);
  });

  test('holds the walks that the user joined', () => {
    expect(download.records.joinedWalks).toMatchObject([{ id: account.walks.joinedWalk.id }]);
  });

  test('holds the events that the user joined', () => {
    expect(download.records.joinedEvents).toMatchObject([{ id: account.events.joinedEvent.id }]);
  });

  test('holds the email address', () => {
    expect(download.email).toBe(account.owner.email);
  });

  test("links every one of the user's files", () => {
    const fileUrls = findFileUrls(documents, account.owner.uid);

    expect(fileUrls).not.toEqual([]);
    for (const url of fileUrls) expect(JSON.stringify(download)).toContain(url);
  });

  test('holds nothing that locates the home', async () => {
    const { uid, home } = account.owner;
    const { privacyZoneCenter } = await requireHome(getAdminDb(), uid);
    // The fixture puts public places due north of the home, so only latitudes are secret.
    const secretValues = [privacyZoneCenter.lat, privacyZoneCenter.lng, home.lat];
    // The user saved a place of their own at the home.
    const json = JSON.stringify(omit(download.records, ['savedPlaces']));

    for (const value of secretValues) expect(json).not.toContain(String(value));
  });

  test('holds no offset of the shared position', async () => {
    const { offsetBearingDeg } = await requireHome(getAdminDb(), account.owner.uid);
    const sharing = await readDocument(sharingPeriodCollection, account.owner.uid);
    const secretValues = [offsetBearingDeg, ...Object.values(sharing?.period?.offset ?? {})];

    expect(secretValues).toHaveLength(3);
    for (const value of secretValues) expect(JSON.stringify(download)).not.toContain(String(value));
  });
});
