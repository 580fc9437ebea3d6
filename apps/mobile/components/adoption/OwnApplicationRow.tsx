import type { Application } from '@crosspaws/domain/adoption/application';
import { useTranslation } from 'react-i18next';
import { useListing } from '../../hooks/adoption/use-listing';
import { formatTimeAgo } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { ListRow } from '../ui/ListRow';
import { ApplicationStatusTag } from './ApplicationStatusTag';

interface OwnApplicationRowProps {
  application: Synced<Application>;
  now: number;
  onPress: () => void;
}

export function OwnApplicationRow({ application, now, onPress }: OwnApplicationRowProps) {
  const { t } = useTranslation('adoption');
  const listing = useListing(application.listingId).document;
  const dog = {
    name: listing?.name ?? application.dogName,
    photoUrl: listing?.photoUrls[0] ?? null,
  };

  return (
    <ListRow
      title={dog.name}
      titleAccessory={
        !application.writeStatus && <ApplicationStatusTag status={application.status} />
      }
      subtitle={t('myApplications.sent', { time: formatTimeAgo(application.createdAt, now) })}
      leading={<DogPortrait dog={dog} size={sizes.avatarLarge} />}
      onPress={onPress}
    >
      <WriteStatusLabel status={application.writeStatus} />
    </ListRow>
  );
}
