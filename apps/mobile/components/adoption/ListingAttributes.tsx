import { ATTRIBUTE_FIELDS, type Listing } from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

const TONE_BY_VALUE = { yes: 'green', no: 'amber', unknown: 'neutral' } as const;

interface ListingAttributesProps {
  listing: Listing;
}

export function ListingAttributes({ listing }: ListingAttributesProps) {
  const { t } = useTranslation('adoption');
  const { breed } = listing;

  return (
    <ListGroup>
      <ListRow
        title={t('attributes.breed')}
        trailing={
          <Tag tone={breed ? 'blue' : 'neutral'} label={breed || t('attributeValues.unknown')} />
        }
      />
      {ATTRIBUTE_FIELDS.map((field) => (
        <ListRow
          key={field}
          title={t(`attributes.${field}`)}
          trailing={
            <Tag
              tone={TONE_BY_VALUE[listing[field]]}
              label={t(`attributeValues.${listing[field]}`)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
