import type { Listing } from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { getListingApplicationsQuery } from '../../lib/adoption/adoption-queries';
import { buildListingDeletion, buildListingStatusChange } from '../../lib/adoption/adoption-writes';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

export function useListerActions(listing: Listing) {
  const { t } = useTranslation(['adoption', 'common']);
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const { runAction } = useAction();
  const { id: listingId, name } = listing;
  const applications = useLiveList(
    listing.status === 'pending'
      ? { ...getListingApplicationsQuery(listingId, uid), includesHidden: true }
      : null,
  );
  const acceptedApplication = applications.items.find(({ status }) => status === 'accepted');

  function confirmStatusChange(status: 'available' | 'adopted') {
    const write = buildListingStatusChange(listing, status, acceptedApplication?.applicantId);
    return runAction(() => outbox.submitWrite(write), {
      title: t(`listing.${status}.title`, { name }),
      message: t(`listing.${status}.message`),
      confirmLabel: t(`listing.${status}.action`),
      isDestructive: status === 'available',
    });
  }

  function deleteListing() {
    navigation.goBack();
    return outbox.submitWrite(buildListingDeletion(listing));
  }

  function confirmDeletion() {
    return runAction(deleteListing, {
      title: t('listing.deleteTitle', { name }),
      message: t('listing.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
    });
  }

  const editItem = {
    label: t('listing.edit'),
    icon: 'pencil',
    onPress: () => navigation.navigate('ListingEditor', { listingId }),
  } as const;
  const deleteItem = {
    label: t('listing.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmDeletion,
  } as const;

  return {
    menuItems: listing.status === 'adopted' ? [deleteItem] : [editItem, deleteItem],
    confirmStatusChange,
    openApplications: () => navigation.navigate('ListingApplications', { listingId }),
  };
}
