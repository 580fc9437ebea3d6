import type { Listing } from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { formatListingTraits } from '../../lib/adoption/listing-text';
import { getCountOptions, type CountedList } from '../../lib/i18n/list-count';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { ListingStatusTag } from './ListingStatusTag';

interface OwnListingRowProps {
  listing: Synced<Listing>;
  unanswered: CountedList;
  onPress: () => void;
}

export function OwnListingRow({ listing, unanswered, onPress }: OwnListingRowProps) {
  const { t } = useTranslation('adoption');
  const { name, photoUrls, status, writeStatus } = listing;

  return (
    <ListRow
      title={name}
      titleAccessory={<ListingStatusTag status={status} />}
      subtitle={formatListingTraits(listing)}
      leading={<DogPortrait dog={{ name, photoUrl: photoUrls[0] }} size={sizes.avatarLarge} />}
      onPress={onPress}
    >
      {unanswered.items.length > 0 && (
        <AppText variant="caption" color="accent" isStrong>
          {t('applications.unanswered', getCountOptions(unanswered))}
        </AppText>
      )}
      <WriteStatusLabel status={writeStatus} />
    </ListRow>
  );
}
