import { getPairId } from '@crosspaws/domain/core/fields';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import { useDogById } from '../../hooks/dogs/use-dogs';
import { formatTimeAgo } from '../../lib/i18n/format';
import { formatDogDistance } from '../../lib/presence/distance-text';
import { useSessionStore } from '../../stores/session-store';
import { sizes, spacing } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { TemperamentTag } from '../dogs/TemperamentTag';
import { AddFriendButton } from '../friends/AddFriendButton';
import { OwnerRow } from '../friends/OwnerRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ModalSheet } from '../ui/ModalSheet';
import { Separator } from '../ui/Separator';
import { TagRow } from '../ui/TagRow';

interface DogCardSheetProps {
  dog: ActiveDog;
  onClose: () => void;
  /** Further rows, under the owner's. */
  children?: ReactNode;
}

export function DogCardSheet({ dog, onClose, children }: DogCardSheetProps) {
  const { t } = useTranslation('presence');
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const fix = useSessionStore((state) => state.fix);
  const breed = useDogById(dog.id).document?.breed;
  const now = useNow();

  return (
    <ModalSheet onClose={onClose}>
      <View style={styles.header}>
        <DogPortrait dog={dog} size={sizes.avatarHuge} />
        <View style={styles.identity}>
          <AppText variant="title" role="heading">
            {dog.name}
          </AppText>
          <View>
            {breed ? <AppText variant="secondary">{breed}</AppText> : null}
            {fix && <AppText variant="secondary">{formatDogDistance(fix, dog)}</AppText>}
          </View>
          <TagRow>
            {dog.temperament.map((temperament) => (
              <TemperamentTag key={temperament} temperament={temperament} />
            ))}
          </TagRow>
        </View>
      </View>
      <View>
        <Separator />
        <OwnerRow
          isFlush
          ownerId={dog.ownerId}
          subtitle={t('card.updated', { timeAgo: formatTimeAgo(dog.updatedAt, now) })}
          trailing={<AddFriendButton ownerId={dog.ownerId} />}
        />
        {children}
      </View>
      <ButtonRow>
        <Button
          icon="chat"
          label={t('card.message')}
          onPress={() =>
            navigation.navigate('Conversation', { conversationId: getPairId(uid, dog.ownerId) })
          }
        />
        <Button
          variant="secondary"
          label={t('card.viewProfile')}
          onPress={() => navigation.navigate('DogProfile', { dogId: dog.id })}
        />
      </ButtonRow>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  identity: { flex: 1, gap: spacing.xs },
});
