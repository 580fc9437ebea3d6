import { sitOfferCollection, type SitOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useJoinedCircleIds } from '../../hooks/circles/use-circles';
import { useLiveList } from '../../hooks/core/use-live-list';
import { useFriendIds } from '../../hooks/friends/use-friend-ids';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { useSafetyMenuItems } from '../../hooks/moderation/use-safety-menu-items';
import { useSitActions } from '../../hooks/sit-requests/use-sit-actions';
import { getCircleMemberQuery } from '../../lib/circles/circle-queries';
import { spacing } from '../../theme/tokens';
import { CircleTag } from '../circles/CircleTag';
import { OwnerRow } from '../friends/OwnerRow';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { LinkedText } from '../ui/LinkedText';
import { OverflowMenu } from '../ui/OverflowMenu';
import { Tag } from '../ui/Tag';
import { TagRow } from '../ui/TagRow';

interface SharedCircleTagProps {
  /** One of the user's own circles. */
  circleId: string;
  helperId: string;
}

/** Renders nothing unless the helper is a member too. */
function SharedCircleTag({ circleId, helperId }: SharedCircleTagProps) {
  const isShared = useLiveList(getCircleMemberQuery(circleId, helperId)).items.length > 0;
  return isShared && <CircleTag circleId={circleId} />;
}

interface SitOfferCardProps {
  request: SitRequest;
  offer: SitOffer;
}

export function SitOfferCard({ request, offer }: SitOfferCardProps) {
  const { t } = useTranslation(['sit-requests', 'common']);
  const { id, helperId, message } = offer;
  const { name } = useOwnerIdentity(helperId);
  const { openChat, confirmAcceptance } = useSitActions(request);
  const menuItems = useSafetyMenuItems({
    ownerId: helperId,
    collectionPath: sitOfferCollection.path,
    documentId: id,
  });
  const isFriend = useFriendIds().includes(helperId);
  const circleIds = useJoinedCircleIds();
  const isAccepted = offer.status === 'accepted';

  return (
    <Card style={styles.card}>
      <OwnerRow
        isFlush
        ownerId={helperId}
        trailing={<OverflowMenu variant="plain" items={menuItems} />}
      />
      {message ? <LinkedText text={message} selectable /> : null}
      <TagRow>
        {isAccepted && <Tag tone="green" icon="check-circle" label={t('offers.sitter')} />}
        {offer.status === 'unconfirmed' && (
          <Tag tone="amber" icon="clock-outline" label={t('offers.unconfirmed')} />
        )}
        {isFriend && <Tag tone="teal" icon="account-heart" label={t('offers.friend')} />}
        {circleIds.map((circleId) => (
          <SharedCircleTag key={circleId} circleId={circleId} helperId={helperId} />
        ))}
      </TagRow>
      <ButtonRow>
        <Button
          size="small"
          variant={isAccepted ? 'primary' : 'secondary'}
          label={t('common:actions.message')}
          onPress={() => openChat(helperId)}
        />
        {request.status === 'open' && offer.status === 'offered' && (
          <Button
            size="small"
            variant="success"
            label={t('accept.action')}
            accessibleLabel={t('accept.label', { name })}
            onPress={() => confirmAcceptance(offer, name)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});
