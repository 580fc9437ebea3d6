import {
  getCurrentAgeMonths,
  type Listing,
  type ListingDetails,
} from '@crosspaws/domain/adoption/listing';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { buildListingCreation, buildListingUpdate } from '../../lib/adoption/adoption-writes';
import {
  NEW_LISTING_VALUES,
  listingFormSchema,
  toListingFormValues,
} from '../../lib/adoption/listing-form';
import { getServerNow } from '../../lib/clock/server-clock';
import { useOptimisticLocation } from '../circles/use-community-location';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useListingEditorViewModel(savedListing: Listing | null) {
  // The form shows today's age, which is therefore what an edit is compared with.
  const [listing] = useState(
    () =>
      savedListing && {
        ...savedListing,
        ageMonths: getCurrentAgeMonths(savedListing, getServerNow()),
      },
  );
  const { uid, outbox } = useSession();
  const location = useOptimisticLocation();
  const navigation = useAppNavigation();

  async function saveListing(details: ListingDetails) {
    const write = listing
      ? buildListingUpdate(listing, details)
      : buildListingCreation(details, {
          ...location,
          id: randomUUID(),
          listerId: uid,
          status: 'available',
          ageEditedAt: null,
          createdAt: getServerNow(),
        });
    await outbox.submitWrite(write);
    navigation.goBack();
  }

  return useZodForm({
    schema: listingFormSchema,
    defaultValues: listing ? toListingFormValues(listing) : NEW_LISTING_VALUES,
    onSubmit: saveListing,
  });
}
