import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFriendshipActions } from '../../hooks/friends/use-friendship-actions';
import { useFriendship } from '../../hooks/friends/use-friendships';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { sizes } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

interface AddFriendButtonProps {
  ownerId: string;
}

/** For the end of a row: sends or accepts a request, and then says where the friendship stands. */
export function AddFriendButton({ ownerId }: AddFriendButtonProps) {
  const { t } = useTranslation('friends');
  const { name } = useOwnerIdentity(ownerId);
  const { state, isLoading } = useFriendship(ownerId);
  const { sendRequest, acceptRequest } = useFriendshipActions(ownerId, name);

  if (isLoading) return null;
  if (state === 'accepted') return <Tag tone="blue" icon="account-heart" label={t('friendMark')} />;
  if (state === 'sent') return <AppText variant="secondary">{t('actions.requested')}</AppText>;
  return (
    <Touchable onPress={state === 'incoming' ? acceptRequest : sendRequest} style={styles.button}>
      <AppText variant="secondary" color="accent" isStrong>
        {t('actions.add')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
