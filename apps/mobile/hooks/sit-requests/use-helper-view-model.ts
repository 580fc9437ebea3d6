import { sitRequestCollection, type SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { getOwnerDogsQuery } from '../../lib/dogs/dog-queries';
import { getOwnSitOfferQuery } from '../../lib/sit-requests/sit-queries';
import { getHelperState } from '../../lib/sit-requests/sit-state';
import { useAppNavigation } from '../core/use-app-navigation';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';

export function useHelperViewModel(request: SitRequest) {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const { id: requestId, ownerId } = request;
  const { document: offer, status: loadStatus } = useLiveDocument(
    getOwnSitOfferQuery(requestId, uid),
  );
  const ownerDogs = useLiveList(getOwnerDogsQuery(ownerId)).items;
  const menuItems = useSafetyMenuItems({
    ownerId,
    collectionPath: sitRequestCollection.path,
    documentId: requestId,
  });

  return {
    state: loadStatus === 'loading' ? null : getHelperState(request.status, offer?.status),
    offer,
    dogs: ownerDogs.filter(({ id }) => request.dogIds.includes(id)),
    menuItems,
    openOfferEditor: () => navigation.navigate('SitOfferEditor', { requestId }),
  };
}
