import type { SavedPlace } from '@crosspaws/domain/saved-places/saved-place';
import { useTranslation } from 'react-i18next';
import { formatLength } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface SavedPlaceRowProps {
  place: Synced<SavedPlace>;
  distanceM: number;
  onEdit: () => void;
  onWalk: () => void;
}

export function SavedPlaceRow({ place, distanceM, onEdit, onWalk }: SavedPlaceRowProps) {
  const { t } = useTranslation('saved-places');
  const { name } = place;

  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={t('away', { distance: formatLength(distanceM) })}
        label={t('edit', { name })}
        leading={<IconTile icon="star" tone="amber" />}
        trailing={
          <Button
            size="small"
            variant="secondary"
            label={t('walkThere')}
            accessibleLabel={t('walkTo', { name })}
            onPress={onWalk}
          />
        }
        onPress={onEdit}
      >
        <WriteStatusLabel status={place.writeStatus} />
      </ListRow>
    </ListGroup>
  );
}
