import type { Listing } from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui/Tag';

const TONE_BY_STATUS = { available: 'green', pending: 'amber', adopted: 'blue' } as const;

export function ListingStatusTag({ status }: Pick<Listing, 'status'>) {
  const { t } = useTranslation('adoption');
  return <Tag tone={TONE_BY_STATUS[status]} label={t(`status.${status}`)} />;
}
