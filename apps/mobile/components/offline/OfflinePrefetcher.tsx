import { uniq } from 'es-toolkit/array/uniq';
import { without } from 'es-toolkit/array/without';
import { useProfile } from '../../hooks/account/use-profile';
import { useOwnListings } from '../../hooks/adoption/use-listing';
import { useOwnApplications } from '../../hooks/adoption/use-own-applications';
import { useConversations } from '../../hooks/chat/use-conversations';
import { useThread } from '../../hooks/chat/use-thread';
import { useLiveList } from '../../hooks/core/use-live-list';
import { useSession } from '../../hooks/core/use-session';
import { useDeletedDogCleanup } from '../../hooks/dogs/use-deleted-dog-cleanup';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useHealthRecords, useVaccinations } from '../../hooks/health/use-health-data';
import { useOfflineAttachments } from '../../hooks/health/use-offline-attachments';
import { useHiddenContentFeed } from '../../hooks/moderation/use-hidden-content-feed';
import { useWalkHistorySync } from '../../hooks/walk-history/use-walk-history-sync';
import { getListingApplicationsQuery } from '../../lib/adoption/adoption-queries';
import { CareListeners } from '../care/CareListeners';

const MAX_THREAD_COUNT = 5;
const MAX_LISTING_COUNT = 5;
const MAX_PROFILES_PER_LIST = 30;

interface IdProps {
  id: string;
}

function ProfileListener({ id }: IdProps) {
  useProfile(id);
  return null;
}

function ProfileListeners({ uids }: { uids: string[] }) {
  const otherUids = without(uniq(uids), useSession().uid).slice(0, MAX_PROFILES_PER_LIST);
  return otherUids.map((uid) => <ProfileListener key={uid} id={uid} />);
}

function ThreadListener({ id }: IdProps) {
  useThread(id);
  return null;
}

function ChatListeners() {
  const { items } = useConversations();
  return (
    <>
      {items.slice(0, MAX_THREAD_COUNT).map(({ id }) => (
        <ThreadListener key={id} id={id} />
      ))}
      <ProfileListeners uids={items.flatMap(({ memberIds }) => memberIds)} />
    </>
  );
}

function ListingApplicationsListener({ id }: IdProps) {
  const { items } = useLiveList(getListingApplicationsQuery(id, useSession().uid));
  return <ProfileListeners uids={items.map(({ applicantId }) => applicantId)} />;
}

function AdoptionListeners() {
  useOwnApplications();
  return useOwnListings()
    .items.filter(({ status }) => status !== 'adopted')
    .slice(0, MAX_LISTING_COUNT)
    .map(({ id }) => <ListingApplicationsListener key={id} id={id} />);
}

function DogHealthListener({ id }: IdProps) {
  // Each also listens to the list of all kinds.
  useHealthRecords(id, 'visit');
  useHealthRecords(id, 'weight');
  useVaccinations(id);
  return null;
}

function DogListeners() {
  const dogs = useMyDogs();
  useDeletedDogCleanup(dogs);
  useOfflineAttachments();
  return dogs.items.map(({ id }) => <DogHealthListener key={id} id={id} />);
}

function WalkHistoryListener() {
  useWalkHistorySync();
  return null;
}

function HiddenContentListener() {
  useHiddenContentFeed();
  return null;
}

/** Keeps what the user needs offline in the persisted cache, also while no screen shows it. */
export function OfflinePrefetcher() {
  return (
    <>
      <HiddenContentListener />
      <DogListeners />
      <WalkHistoryListener />
      <CareListeners />
      <ChatListeners />
      <AdoptionListeners />
    </>
  );
}
