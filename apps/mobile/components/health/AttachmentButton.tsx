import { CallableError } from '@crosspaws/domain/core/errors';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { isLocalUri } from '../../lib/media/local-uri';
import { IconButton } from '../ui/IconButton';

interface AttachmentButtonProps {
  url: string;
  onOpenImage: (url: string) => void;
}

/** Opens a PDF in the system's viewer, and passes an image to `onOpenImage`. */
export function AttachmentButton({ url, onOpenImage }: AttachmentButtonProps) {
  const { t } = useTranslation(['health', 'common']);
  const { dialogs, mediaStore, system } = useServices();
  const { runAction } = useAction();

  async function openPdf() {
    if (isLocalUri(url)) {
      dialogs.showMessage({
        title: t('attachment.notUploaded'),
        dismissLabel: t('common:actions.ok'),
      });
      return;
    }
    if (!mediaStore.isStoredUrl(url)) throw new CallableError('not-found');
    await system.openUrl(url);
  }

  function openAttachment() {
    if (url.endsWith('.jpg')) onOpenImage(url);
    else void runAction(openPdf);
  }

  return (
    <IconButton
      icon="paperclip"
      variant="filled"
      label={t('attachment.open')}
      onPress={openAttachment}
    />
  );
}
