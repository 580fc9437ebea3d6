import { sitRequestCollection, type SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { getOwnSitOfferQuery } from '../../lib/sit-requests/sit-queries';
import { getHelperState } from '../../lib/sit-requests/sit-state';
import { useAppNavigation } from '../core/use-app-navigation';
import { useLiveDocument } from '../core/use-live-document';
import { useSession } from '../core/use-session';
import { useDogById } from '../dogs/use-dogs';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';

export function useHelperViewModel(request: SitRequest) {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const { id: requestId, ownerId } = request;
  const { document: offer, status: loadStatus } = useLiveDocument(
    getOwnSitOfferQuery(requestId, uid),
  );
  const dog = useDogById(request.dog.id).document;
  const menuItems = useSafetyMenuItems({
    ownerId,
    collectionPath: sitRequestCollection.path,
    documentId: requestId,
  });

  return {
    state: loadStatus === 'loading' ? null : getHelperState(request.status, offer?.status),
    offer,
    dog,
    menuItems,
    openOfferEditor: () => navigation.navigate('SitOfferEditor', { requestId }),
  };
}
