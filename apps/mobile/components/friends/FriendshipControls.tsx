import type { Profile } from '@crosspaws/domain/account/profile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenDirectChat } from '../../hooks/chat/use-open-direct-chat';
import { useFriendshipActions } from '../../hooks/friends/use-friendship-actions';
import { useFriendship } from '../../hooks/friends/use-friendships';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { SubscriptionRow } from './SubscriptionRow';

interface FriendshipControlsProps {
  profile: Profile;
}

/** Message, and the next step of the user's friendship with the owner of `profile`. */
export function FriendshipControls({ profile }: FriendshipControlsProps) {
  const { t } = useTranslation(['friends', 'common']);
  const openDirectChat = useOpenDirectChat();
  const actions = useFriendshipActions(profile.id, profile.displayName);
  const { friendship, state, isLoading } = useFriendship(profile.id);

  return (
    <>
      <ButtonRow>
        <Button
          variant={state === 'accepted' ? 'primary' : 'secondary'}
          icon="chat"
          label={t('common:actions.message')}
          onPress={() => openDirectChat(profile.id)}
        />
        {state === 'none' && (
          <Button
            icon="account-plus"
            label={t('actions.add')}
            isLoading={isLoading}
            onPress={actions.sendRequest}
          />
        )}
        {state === 'sent' && (
          <Button
            variant="secondary"
            icon="account-clock"
            label={t('actions.requested')}
            onPress={actions.confirmCancellation}
          />
        )}
        {state === 'accepted' && (
          <Button
            variant="secondary"
            icon="account-check"
            label={t('actions.friends')}
            onPress={actions.confirmRemoval}
          />
        )}
      </ButtonRow>
      {friendship?.writeStatus && (
        <View style={styles.writeStatus}>
          <WriteStatusLabel status={friendship.writeStatus} />
        </View>
      )}
      {friendship && state === 'accepted' && (
        <SubscriptionRow profile={profile} friendship={friendship} />
      )}
      {state === 'incoming' && (
        <Card>
          <View>
            <AppText variant="headline">
              {t('profile.incomingTitle', { name: profile.displayName })}
            </AppText>
            <AppText variant="secondary">{t('profile.friendAccess')}</AppText>
          </View>
          <ButtonRow>
            <Button
              variant="secondary"
              size="small"
              label={t('actions.decline')}
              onPress={actions.confirmDecline}
            />
            <Button size="small" label={t('actions.accept')} onPress={actions.acceptRequest} />
          </ButtonRow>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  writeStatus: { alignSelf: 'center' },
});
