import { listingCollection, type Listing } from '@crosspaws/domain/adoption/listing';
import { getOwnApplicationQuery } from '../../lib/adoption/adoption-queries';
import { useOpenDirectChat } from '../chat/use-open-direct-chat';
import { useAppNavigation } from '../core/use-app-navigation';
import { useLiveDocument } from '../core/use-live-document';
import { useSession } from '../core/use-session';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';

/** Another owner's listing, as the user sees it. */
export function useVisitorViewModel({ id: listingId, listerId, status }: Listing) {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const openDirectChat = useOpenDirectChat();
  const ownApplication = useLiveDocument(getOwnApplicationQuery(listingId, uid));
  const menuItems = useSafetyMenuItems({
    ownerId: listerId,
    collectionPath: listingCollection.path,
    documentId: listingId,
  });
  const application = ownApplication.document;
  const applicationStatus = application?.writeStatus === 'failed' ? undefined : application?.status;
  const noticeKind = status === 'adopted' ? status : (applicationStatus ?? status);

  return {
    application,
    noticeKind: noticeKind === 'available' ? null : noticeKind,
    canApply: noticeKind === 'available' && ownApplication.status !== 'loading',
    menuItems,
    openApplicationEditor: () => navigation.navigate('ApplicationEditor', { listingId }),
    openChat: () => openDirectChat(listerId),
  };
}
