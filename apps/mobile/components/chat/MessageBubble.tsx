import type { Message } from '@crosspaws/domain/chat/message';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, spacing } from '../../theme/tokens';
import { LinkedText } from '../ui/LinkedText';
import { StoredImage } from '../ui/StoredImage';
import { Touchable } from '../ui/Touchable';

const PHOTO_WIDTH = 220;
const PHOTO_HEIGHT = 200;

interface MessageBubbleProps {
  message: Message;
  /** Absent for the user's own message. */
  senderName?: string;
  onOpenPhoto: () => void;
  onOpenMenu: () => void;
}

export function MessageBubble({
  message: { text, photoUrl },
  senderName,
  onOpenPhoto,
  onOpenMenu,
}: MessageBubbleProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const isOwn = senderName === undefined;

  return (
    <>
      {photoUrl !== null && (
        <Touchable
          aria-label={isOwn ? t('message.ownPhoto') : t('message.otherPhoto', { name: senderName })}
          onPress={onOpenPhoto}
          onLongPress={onOpenMenu}
        >
          <StoredImage url={photoUrl} size="medium" style={styles.photo} />
        </Touchable>
      )}
      {text !== '' && (
        <Touchable
          aria-label={
            isOwn
              ? t('list.ownPreview', { text })
              : t('list.groupPreview', { name: senderName, text })
          }
          onPress={onOpenMenu}
          onLongPress={onOpenMenu}
          style={[styles.bubble, { backgroundColor: isOwn ? colors.ownBubble : colors.card }]}
        >
          <LinkedText text={text} color={isOwn ? 'onOwnBubble' : undefined} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
  },
  photo: { width: PHOTO_WIDTH, height: PHOTO_HEIGHT, borderRadius: radii.bubble },
});
