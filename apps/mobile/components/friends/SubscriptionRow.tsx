import type { Profile } from '@crosspaws/domain/account/profile';
import type { Friendship } from '@crosspaws/domain/friends/friendship';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useSession } from '../../hooks/core/use-session';
import { buildSubscriptionChange } from '../../lib/friends/friend-writes';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

interface SubscriptionRowProps {
  profile: Profile;
  friendship: Friendship;
}

/** Opts in to a notification when this friend's dog is out nearby. */
export function SubscriptionRow({ profile, friendship }: SubscriptionRowProps) {
  const { t } = useTranslation('friends');
  const { uid, outbox } = useSession();
  const { runAction } = useAction();

  function setIsSubscribed(isSubscribed: boolean) {
    const change = { ownerId: profile.id, isSubscribed };
    return runAction(() =>
      outbox.submitWrite(buildSubscriptionChange(uid, change, profile.displayName)),
    );
  }

  return (
    <ListGroup>
      <SwitchRow
        title={t('subscription.title')}
        subtitle={t('subscription.hint')}
        leading={<IconTile icon="bell-ring" tone="blue" />}
        value={friendship.subscriberIds.includes(uid)}
        onChange={setIsSubscribed}
      />
    </ListGroup>
  );
}
