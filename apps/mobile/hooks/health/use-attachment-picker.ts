import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getSizeErrorMessage,
  prepareAttachment,
  toImageAttachment,
  type Attachment,
} from '../../lib/health/attachment';
import { useAction } from '../core/use-action';
import { useServices } from '../core/use-services';
import { usePhotoPicker, type PhotoSource } from '../media/use-photo-picker';

/** `onPick` is not called for a cancelled or rejected choice, so the field keeps its value. */
export function useAttachmentPicker(onPick: (attachment: Attachment) => void) {
  const { t } = useTranslation('health');
  const { files } = useServices();
  const { runAction, isRunning } = useAction();
  const { pickPhotos, isProcessing } = usePhotoPicker();
  const [sizeErrorMessage, setSizeErrorMessage] = useState<string>();

  async function pickPhoto(source: PhotoSource) {
    const [uri] = await pickPhotos(source, 1);
    if (!uri) return;
    setSizeErrorMessage(undefined);
    onPick(toImageAttachment(uri, t('attachment.photo')));
  }

  async function pickFile() {
    const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'] });
    if (!assets) return;
    const [asset] = assets;
    const errorMessage = getSizeErrorMessage(await files.getSizeBytes(asset.uri));
    setSizeErrorMessage(errorMessage);
    if (!errorMessage) onPick(await prepareAttachment(files, asset));
  }

  return {
    pickPhoto,
    pickFile: () => runAction(pickFile),
    sizeErrorMessage,
    isPreparing: isRunning || isProcessing,
  };
}
