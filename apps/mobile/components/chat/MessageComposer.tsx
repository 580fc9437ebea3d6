import { MAX_MESSAGE_LENGTH } from '@crosspaws/domain/chat/message';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageComposer } from '../../hooks/chat/use-message-composer';
import { PhotoSourceSheet } from '../media/PhotoSourceSheet';
import { Composer } from '../ui/Composer';
import { IconButton } from '../ui/IconButton';

interface MessageComposerProps {
  conversationId: string;
}

export function MessageComposer({ conversationId }: MessageComposerProps) {
  const { t } = useTranslation('chat');
  const { draft, setDraft, sendDraft, sendPhotos, isProcessingPhotos } =
    useMessageComposer(conversationId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Composer
        value={draft}
        onChangeText={setDraft}
        onSend={sendDraft}
        placeholder={t('composer.placeholder')}
        maxLength={MAX_MESSAGE_LENGTH}
        leading={
          <IconButton
            icon="camera"
            label={t('composer.addPhoto')}
            isDisabled={isProcessingPhotos}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={sendPhotos}
      />
    </>
  );
}
