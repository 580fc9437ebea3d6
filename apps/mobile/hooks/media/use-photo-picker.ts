import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { compressPhoto, type ImagePurpose } from '../../lib/media/compress-photo';
import { useAction } from '../core/use-action';
import { useServices } from '../core/use-services';

export type PhotoSource = 'camera' | 'library';

/** The system's picker needs no permission. */
async function chooseFromLibrary(maxCount: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  // Android's fallback picker ignores `selectionLimit`.
  return assets?.slice(0, maxCount) ?? [];
}

export function usePhotoPicker(purpose: ImagePurpose = 'photo') {
  const { t } = useTranslation(['media', 'common']);
  const { dialogs, files, system } = useServices();
  const { runAction, isRunning } = useAction();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('cameraDenied.title'),
      message: t('cameraDenied.message'),
      confirmLabel: t('common:actions.openSettings'),
      cancelLabel: t('common:actions.cancel'),
    });
    if (isConfirmed) await system.openSettings();
  }

  async function takePhoto(): Promise<ImagePickerAsset[]> {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      await offerSettings();
      return [];
    }
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    return assets ?? [];
  }

  /**
   * Passes the compressed local images, if there are any, to `onPrepared`. Never rejects: a failure
   * is shown in a dialog and resolves to false.
   */
  function preparePhotos(
    source: PhotoSource,
    maxCount: number,
    onPrepared: (uris: string[]) => void,
  ): Promise<boolean> {
    return runAction(async () => {
      const assets = source === 'camera' ? await takePhoto() : await chooseFromLibrary(maxCount);
      const photoUris: string[] = [];
      const errors: unknown[] = [];
      // Sequential, to hold one decoded image in memory. A failure does not discard the others.
      for (const asset of assets) {
        await compressPhoto(files, asset.uri, purpose).then(
          (uri) => photoUris.push(uri),
          (error: unknown) => errors.push(error),
        );
      }
      if (photoUris.length > 0) onPrepared(photoUris);
      if (errors.length > 0) throw errors[0];
    });
  }

  /** Like `preparePhotos`, but resolves to the images. */
  async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
    const photoUris: string[] = [];
    await preparePhotos(source, maxCount, (uris) => photoUris.push(...uris));
    return photoUris;
  }

  return { preparePhotos, pickPhotos, isProcessing: isRunning };
}
