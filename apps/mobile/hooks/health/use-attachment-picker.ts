import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getSizeErrorMessage,
  prepareAttachment,
  toNewAttachment,
  type Attachment,
} from '../../lib/health/attachment';
import { useAction } from '../core/use-action';
import { useServices } from '../core/use-services';
import { usePhotoPicker, type PhotoSource } from '../media/use-photo-picker';

/**
 * `onPick` is not called for a cancelled or rejected choice, so the field keeps its value.
 * `pickPhoto` and `pickFile` resolve to false when the choice was rejected.
 */
export function useAttachmentPicker(onPick: (attachment: Attachment) => void) {
  const { t } = useTranslation('health');
  const { files } = useServices();
  const { runAction, isRunning } = useAction();
  const { preparePhotos, isProcessing } = usePhotoPicker('attachment');
  const [sizeErrorMessage, setSizeErrorMessage] = useState<string>();

  function pickPhoto(source: PhotoSource): Promise<boolean> {
    return preparePhotos(source, 1, ([uri]) => {
      setSizeErrorMessage(undefined);
      onPick(toNewAttachment(uri, t('attachment.photo')));
    });
  }

  async function pickFile(): Promise<boolean> {
    let errorMessage: string | undefined;
    const hasSucceeded = await runAction(async () => {
      const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'] });
      if (!assets) return;
      const [asset] = assets;
      errorMessage = getSizeErrorMessage(await files.getSizeBytes(asset.uri));
      setSizeErrorMessage(errorMessage);
      if (!errorMessage) onPick(await prepareAttachment(files, asset));
    });
    return hasSucceeded && !errorMessage;
  }

  return { pickPhoto, pickFile, sizeErrorMessage, isPreparing: isRunning || isProcessing };
}
