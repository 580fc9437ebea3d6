import { CallableError } from '@crosspaws/domain/core/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { isLocalUri } from '../../lib/media/local-uri';
import { IconButton } from '../ui/IconButton';
import { PhotoViewer } from '../ui/PhotoViewer';

interface AttachmentButtonProps {
  url: string;
}

/** Opens an image in the app's viewer, and a PDF in the system's. */
export function AttachmentButton({ url }: AttachmentButtonProps) {
  const { t } = useTranslation(['health', 'common']);
  const { dialogs, mediaStore, system } = useServices();
  const { runAction } = useAction();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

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
    if (url.endsWith('.jpg')) setIsViewerOpen(true);
    else void runAction(openPdf);
  }

  return (
    <>
      <IconButton
        icon="paperclip"
        variant="filled"
        label={t('attachment.open')}
        onPress={openAttachment}
      />
      {isViewerOpen && (
        <PhotoViewer urls={[url]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
