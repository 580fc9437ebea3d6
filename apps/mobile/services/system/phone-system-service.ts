import { CallableError } from '@crosspaws/domain/core/errors';
import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import type { SystemService } from './system-service';

export const phoneSystemService: SystemService = {
  openSettings,

  async openUrl(url) {
    await openURL(url);
  },

  async copyText(text) {
    await setStringAsync(text);
  },

  async openPdf(uri, headerTitle) {
    try {
      await viewDocument({ uri, headerTitle, mimeType: 'application/pdf' });
    } catch (cause) {
      const hasNoViewer =
        isErrorWithCode(cause) && cause.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
      throw hasNoViewer ? new CallableError('no-pdf-viewer', { cause }) : cause;
    }
  },

  playWarningVibration() {
    return notificationAsync(NotificationFeedbackType.Warning);
  },
};
