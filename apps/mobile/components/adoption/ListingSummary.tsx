import type { Listing } from '@crosspaws/domain/adoption/listing';
import { formatListingTraits } from '../../lib/adoption/listing-text';
import { sizes } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface ListingSummaryProps {
  listing: Listing;
}

export function ListingSummary({ listing }: ListingSummaryProps) {
  const { name, photoUrls } = listing;

  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={formatListingTraits(listing)}
        leading={<DogPortrait dog={{ name, photoUrl: photoUrls[0] }} size={sizes.avatarLarge} />}
      />
    </ListGroup>
  );
}
