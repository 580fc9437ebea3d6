import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { isLocalUri } from '../../lib/media/local-uri';
import { detectContentType } from '../../services/files/content-type';
import { sizes } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';

interface AttachmentButtonProps {
  url: string;
  onOpenImage: (uri: string) => void;
}

/** Opens the phone's copy: a PDF in the system's viewer, and an image through `onOpenImage`. */
export function AttachmentButton({ url, onOpenImage }: AttachmentButtonProps) {
  const { t } = useTranslation('health');
  const { files, mediaStore, system } = useServices();
  const { runAction, isRunning } = useAction();

  async function openAttachment() {
    const uri = isLocalUri(url)
      ? await files.resolveUri(url)
      : await mediaStore.fetchLocalCopy(url, 'full');
    const isPdf = (await detectContentType(files, uri)) === 'application/pdf';
    if (isPdf) await system.openPdf(uri, t('attachment.title'));
    else onOpenImage(uri);
  }

  if (isRunning) {
    return <ActivityIndicator aria-label={t('attachment.opening')} style={styles.indicator} />;
  }
  return (
    <IconButton
      icon="paperclip"
      variant="filled"
      label={t('attachment.open')}
      onPress={() => runAction(openAttachment)}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { width: sizes.touchTarget, height: sizes.touchTarget },
});
