import { useTranslation } from 'react-i18next';
import { useFriendshipActions } from '../../hooks/friends/use-friendship-actions';
import type { FriendshipRowItem } from '../../hooks/friends/use-friendship-rows';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListGroupItem } from '../ui/ListGroupItem';
import { ListGroupLabel } from '../ui/ListGroupLabel';
import { OwnerRow } from './OwnerRow';

interface FriendshipRowProps {
  item: FriendshipRowItem;
}

function RequestButtons({ item: { ownerId, section } }: FriendshipRowProps) {
  const { t } = useTranslation('friends');
  const { name } = useOwnerIdentity(ownerId);
  const actions = useFriendshipActions(ownerId, name);

  if (section === 'sent') {
    return (
      <Button
        variant="secondary"
        size="small"
        label={t('actions.cancel')}
        accessibleLabel={t('actions.cancelNamed', { name })}
        onPress={actions.confirmCancellation}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="close"
        variant="plain"
        color="secondaryText"
        label={t('actions.declineNamed', { name })}
        onPress={actions.confirmDecline}
      />
      <IconButton
        icon="check"
        variant="filled"
        label={t('actions.acceptNamed', { name })}
        onPress={actions.acceptRequest}
      />
    </>
  );
}

/** One friendship, under its section's label when it is the section's first. */
export function FriendshipRow({ item }: FriendshipRowProps) {
  const { t } = useTranslation('friends');
  const { ownerId, writeStatus, section, rowIndex, rowCount } = item;

  return (
    <>
      {rowIndex === 0 && <ListGroupLabel title={t(`sections.${section}`, { count: rowCount })} />}
      <ListGroupItem index={rowIndex} count={rowCount}>
        <OwnerRow
          ownerId={ownerId}
          trailing={section !== 'accepted' && <RequestButtons item={item} />}
        >
          <WriteStatusLabel status={writeStatus} />
        </OwnerRow>
      </ListGroupItem>
    </>
  );
}
